import type { Unsubscribe } from 'src/utils/signal';

export interface Notice {
    title: string;
    body: string;
}

/** What lets a training session go on, and reach the patient, with the phone in a pocket. */
export interface WorkoutRuntime {
    keepScreenOn(): Unsubscribe;
    /** Keeps a monitor's packets coming while the phone is locked. Android shows the notice. */
    keepRunning(notice: Notice): Unsubscribe;
    /** Vibrates, or notifies when the app is out of sight. */
    cue(notice: Notice): void;
    /** Notifications that the system delivers even if the app is asleep. Replaces earlier ones. */
    planCues(cues: (Notice & { at: Date })[]): void;
}
