import { SECOND } from 'domain/time/units';
import { type Cue, cueBetween, cuesAhead } from 'domain/training/cues';
import { isUnderWay, type Training } from 'domain/training/machine';
import { i18n } from 'src/locales/i18n';
import type { Notice, WorkoutRuntime } from 'src/services/workout/workoutRuntime';
import type { Observable, Unsubscribe } from 'src/utils/signal';

/** A planned cue comes this late, so that an app that is awake has withdrawn it and given its own. */
const GRACE = 3 * SECOND;

function noticeOf(cue: Cue | 'running'): Notice {
    return i18n.t(`training:cues.${cue}`, { returnObjects: true });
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
    let before = state.current().session;
    const unsubscribe = state.subscribe(({ session, now }) => {
        const cue = before && session && cueBetween(before, session);
        if (cue) workoutRuntime.cue(noticeOf(cue));
        if (cue || session?.status !== before?.status) {
            const ahead = session?.status === 'running' ? cuesAhead(session) : [];
            workoutRuntime.planCues(
                ahead.map((next) => ({
                    ...noticeOf(next.cue),
                    at: new Date(now + next.inMs + GRACE),
                })),
            );
        }
        before = session;
    });
    return () => {
        unsubscribe();
        if (before) workoutRuntime.planCues([]);
    };
}

function needsRadio(training: Training): boolean {
    const { link } = training;
    return isUnderWay(training) && link !== null && link.confirmed && link.fault !== 'denied';
}

/** Keeps a session going, and the patient told, while they are not looking at the phone. */
export function driveWorkoutRuntime(
    state: Observable<Training>,
    workoutRuntime: WorkoutRuntime,
): Unsubscribe[] {
    return [
        holdWhile(state, isUnderWay, () => workoutRuntime.keepScreenOn()),
        holdWhile(state, needsRadio, () => workoutRuntime.keepRunning(noticeOf('running'))),
        giveCues(state, workoutRuntime),
    ];
}
