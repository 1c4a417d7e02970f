import { summariseSession } from 'domain/training/finish';
import type { LiveSession } from 'domain/training/liveSession';
import type { Training } from 'domain/training/machine';
import type { Device } from 'src/services/device';
import type { Store } from 'src/store/store';
import { createObservable, type Observable, type Unsubscribe } from 'src/utils/signal';

import { openCheckpoints } from './checkpoints';
import { driveWorkoutRuntime } from './driveWorkoutRuntime';
import { followLink } from './followLink';
import { createPairing, type Pairing } from './pairing';
import { createMachine, keepTicking, type Machine } from './runMachine';
import { saveRecovery } from './saveRecovery';
import { addSession, addSymptom, saveUnfinished } from './sessionStore';

export interface Ending {
    feltUnwell: boolean;
    /** Keeps the strap on for a minute more, and adds that reading to the saved session. */
    measureRecovery?: boolean;
    /** For a session that was left running. */
    realMinutes?: number;
}

/** The training machine, joined to this device's radio, storage and notifications. */
export interface Trainer extends Machine {
    pairing: Pairing;
    /** Whatever the last run of the app left behind has been picked up. */
    ready: Observable<boolean>;
    /** The last checkpoint could not be written, so closing the app now would lose the session. */
    atRisk: Observable<boolean>;
    run: () => Unsubscribe;
    /** Stops the session and saves it. If that fails, the session is held for another try. */
    finish: (ending: Ending & { timeZone: string }) => Promise<void>;
    /** For a patient who feels unwell in the minute after Stop, when the session is saved already. */
    reportUnwell: (sessionId: string) => Promise<void>;
    /** Drops a session that was started by mistake, unless an episode has begun meanwhile. */
    discard: () => void;
}

export function createTrainer(
    { monitors, workoutRuntime }: Pick<Device, 'monitors' | 'workoutRuntime'>,
    store: Store,
): Trainer {
    const records = store.folder(store.owner.id);
    const machine = createMachine();
    const { state, send } = machine;
    const pairing = createPairing(machine, monitors, store.values);
    const checkpoints = openCheckpoints(store.values);
    const ready = createObservable(false);
    const atRisk = createObservable(false);

    function checkpoint({ session, now }: Training): void {
        if (!checkpoints.isDue(session)) return;
        checkpoints.write(session, now).then(
            () => atRisk.set(false),
            () => atRisk.set(true),
        );
    }

    /** Someone who is taken ill may never tap Stop, and the care team must still hear of it. */
    function saveAtEachEpisode(): Unsubscribe {
        let saved: LiveSession['watch']['alarm'] = null;
        return state.subscribe(({ session }) => {
            if (
                !session?.unanswered ||
                session.status === 'stopped' ||
                session.watch.alarm === saved
            )
                return;
            saved = session.watch.alarm;
            saveUnfinished(records, session.id, summariseSession(session)).catch(() =>
                atRisk.set(true),
            );
        });
    }

    async function recover(): Promise<void> {
        const left = await checkpoints.read();
        if (!left) return;
        // The app can be killed between saving a session and removing its checkpoint.
        const stored = await records.get('training-sessions', left.session.id);
        if (stored?.state === 'saved') {
            await checkpoints.write(null, Date.now());
        } else {
            send({ type: 'recover', ...left });
        }
    }

    return {
        ...machine,
        pairing,
        ready,
        atRisk,
        run: () => {
            const running = [
                keepTicking(machine),
                followLink(machine, monitors),
                state.subscribe(checkpoint),
                saveAtEachEpisode(),
                saveRecovery(machine, records),
                ...driveWorkoutRuntime(state, workoutRuntime),
            ];
            void Promise.allSettled([pairing.recall(), recover()]).then(() => ready.set(true));
            return () => running.forEach((stop) => stop());
        },
        finish: async ({ timeZone, feltUnwell, measureRecovery, realMinutes }) => {
            send({ type: 'stop', feltUnwell, measureRecovery });
            const { session } = state.current();
            if (!session) return;
            await addSession(
                { records, zone: timeZone },
                session,
                summariseSession(session, realMinutes),
            );
            send({ type: 'clear' });
        },
        reportUnwell: (sessionId) => {
            send({ type: 'skipRecovery' });
            return addSymptom(records, sessionId, 'unwell');
        },
        discard: () => {
            if (!state.current().session?.watch.episodes.length) send({ type: 'clear' });
        },
    };
}
