import type { AddedMedicineFinding } from 'domain/safety/addedMedicines';
import { SEVERITIES, type Severity } from 'domain/safety/detection';
import type { MedicineChangeFinding } from 'domain/safety/medicineChanges';
import type { MissedDosesFinding } from 'domain/safety/missedDoses';
import type { NitrateClashFinding, NitrateUseFinding } from 'domain/safety/nitrates';
import type { OtherAmountFinding } from 'domain/safety/otherAmounts';
import type { TrendFinding } from 'domain/safety/readingTrends';
import type { TrainingConcern } from 'domain/safety/training';
import type { TrainingPlanFinding } from 'domain/safety/trainingPlan';

import type { QuestionnaireFinding, ReadingFinding } from './findings';

export type MedicineFinding =
    | AddedMedicineFinding
    | MedicineChangeFinding
    | MissedDosesFinding
    | OtherAmountFinding
    | NitrateUseFinding
    | NitrateClashFinding;

/** All that the rules in `domain/safety` can find. */
export type Finding =
    | ReadingFinding
    | TrendFinding
    | QuestionnaireFinding
    | TrainingConcern
    | TrainingPlanFinding
    | MedicineFinding;

/** What has since become of the record behind an urgent alert. */
export type Retraction = 'corrected' | 'deleted';

export interface Review {
    professionalId: string;
    /** `null` for one from before the time of a review was kept. */
    at: string | null;
}

/** This one is counted when asked for. Reviewing it covers the messages up to its `at`. */
export const UNREAD_MESSAGES = 'unread-messages';

export type Alert = ((Finding & { recordId: string }) | { kind: typeof UNREAD_MESSAGES }) & {
    id: string;
    severity: Severity;
    since: string;
    at: string;
    /** Rises each time that it comes back with something new. */
    revision: number;
    /** How many doses or messages it is about. Otherwise, how many of its kind are waiting. */
    count: number;
    /** How many others of its kind are waiting for the professional who asked. */
    more: number;
    retracted: Retraction | null;
    /** Of the whole care team. */
    reviews: Review[];
};

export type AlertKind = Alert['kind'];

function latestFirst(a: Alert, b: Alert): number {
    return Number(b.at > a.at) - Number(b.at < a.at);
}

export function gravestFirst(a: Alert, b: Alert): number {
    return SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity) || latestFirst(a, b);
}
