import type { Reading } from 'domain/measurements/readings';
import type { TrainingConcern } from 'domain/training/concerns';

/** Gravest first. */
export const SEVERITIES = ['urgent', 'warning', 'notice'] as const;

export type Severity = (typeof SEVERITIES)[number];

export type MedicineFinding =
    /** `clashesWith` names the patient's other medicines that it should not simply join. */
    | { kind: 'medicine-added'; medicineId: string; name: string; clashesWith: string[] }
    | {
          kind:
              | 'medicine-stopped'
              | 'medicine-paused'
              | 'medicine-changed'
              | 'medicine-deleted'
              | 'medicine-conflict';
          medicineId: string;
          name: string;
      };

/** What one record gives the care team to look at. */
export type Finding =
    | { kind: 'urgent-reading' | 'low-reading'; reading: Reading }
    | { kind: 'urgent-answer'; title: string }
    | TrainingConcern
    | MedicineFinding;

/** These are counted when asked for. Reviewing one covers all that it counted up to its `at`. */
type Tally = { kind: 'missed-doses'; date: string } | { kind: 'unread-messages' };

export type Alert = ((Finding & { recordId: string }) | Tally) & {
    id: string;
    severity: Severity;
    at: string;
    /** How many of this kind are waiting for the professional who asked. */
    count: number;
};

export type AlertKind = Alert['kind'];

export type TallyKind = Tally['kind'];

/** Among equally grave alerts, the latest comes first. */
export function gravestFirst(a: Alert, b: Alert): number {
    const graver = SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity);
    return graver || Number(b.at > a.at) - Number(b.at < a.at);
}
