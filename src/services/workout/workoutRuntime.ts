import type { CueSignal } from 'domain/training/cues';
import type { Unsubscribe } from 'src/utils/signal';

export interface Notice {
    title: string;
    body: string;
}

export interface CueNotice extends Notice {
    signal: CueSignal;
}

/** What lets a training session go on, and reach the patient, with the phone in a pocket. */
export interface WorkoutRuntime {
    keepScreenOn(): Unsubscribe;
    /** Keeps a monitor's packets coming while the phone is locked. Android shows the notice. */
    keepRunning(notice: Notice): Unsubscribe;
    vibrate(signal: CueSignal): void;
    /** Vibrates, or notifies when the app is out of sight. */
    cue(cue: CueNotice): void;
    /** Notifications that the system delivers even if the app is asleep. Replaces earlier ones. */
    planCues(cues: (CueNotice & { at: Date })[]): void;
}
