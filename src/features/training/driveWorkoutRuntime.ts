import { SECOND } from 'domain/time/units';
import {
    type Cue,
    CUE_SIGNALS,
    cueBetween,
    cuesAhead,
    followsMilestones,
} from 'domain/training/cues';
import { isRecording, type Training } from 'domain/training/machine';
import { i18n } from 'src/locales/i18n';
import type { CueNotice, Notice, WorkoutRuntime } from 'src/services/workout/workoutRuntime';
import type { Observable, Unsubscribe } from 'src/utils/signal';

/** A planned cue comes this late, so that an app that is awake has withdrawn it and given its own. */
const GRACE = 3 * SECOND;

function noticeOf(cue: Cue | 'running'): Notice {
    return i18n.t(`training:cues.${cue}`, { returnObjects: true });
}

function cueNotice(cue: Cue): CueNotice {
    return { ...noticeOf(cue), signal: CUE_SIGNALS[cue] };
}

function holdWhile(
    state: Observable<Training>,
    isNeeded: (training: Training) => boolean,
    hold: () => Unsubscribe,
): Unsubscribe {
    let release: Unsubscribe | undefined;
    function letGo(): void {
        release?.();
        release = undefined;
    }
    const unsubscribe = state.subscribe((training) => {
        if (isNeeded(training)) release ??= hold();
        else letGo();
    });
    return () => {
        unsubscribe();
        letGo();
    };
}

function giveCues(state: Observable<Training>, workoutRuntime: WorkoutRuntime): Unsubscribe {
    let before = state.current();
    const unsubscribe = state.subscribe((training) => {
        const { session, now } = training;
        const cue = cueBetween(before, training);
        if (cue) workoutRuntime.cue(cueNotice(cue));
        if (cue || session?.status !== before.session?.status) {
            const ahead = followsMilestones(session) ? cuesAhead(session) : [];
            workoutRuntime.planCues(
                ahead.map((next) => ({
                    ...cueNotice(next.cue),
                    at: new Date(now + next.inMs + GRACE),
                })),
            );
        }
        before = training;
    });
    return () => {
        unsubscribe();
        if (before.session) workoutRuntime.planCues([]);
    };
}

function needsRadio(training: Training): boolean {
    const { link } = training;
    return isRecording(training) && link !== null && link.confirmed && link.fault !== 'denied';
}

/** Keeps a session going, and the patient told, while they are not looking at the phone. */
export function driveWorkoutRuntime(
    state: Observable<Training>,
    workoutRuntime: WorkoutRuntime,
): Unsubscribe[] {
    return [
        holdWhile(state, isRecording, () => workoutRuntime.keepScreenOn()),
        holdWhile(state, needsRadio, () => workoutRuntime.keepRunning(noticeOf('running'))),
        giveCues(state, workoutRuntime),
    ];
}
