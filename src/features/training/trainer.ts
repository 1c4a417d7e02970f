import { sessionWrites, summariseSession } from 'domain/training/finish';
import type { Training } from 'domain/training/machine';
import { taskCompletion } from 'src/features/agenda/taskCompletion';
import type { Device } from 'src/services/device';
import type { Store } from 'src/store/store';
import { createObservable, type Observable, type Unsubscribe } from 'src/utils/signal';

import { openCheckpoints } from './checkpoints';
import { followLink } from './followLink';
import { driveWorkoutRuntime } from './driveWorkoutRuntime';
import { createPairing, type Pairing } from './pairing';
import { createMachine, keepTicking, type Machine } from './runMachine';

/** The training machine, joined to this device's radio, storage and notifications. */
export interface Trainer extends Machine {
    pairing: Pairing;
    /** Whatever the last run of the app left behind has been picked up. */
    ready: Observable<boolean>;
    /** The last checkpoint could not be written, so closing the app now would lose the session. */
    atRisk: Observable<boolean>;
    run: () => Unsubscribe;
    /** Stops the session and saves it. If that fails, the session is held for another try. */
    finish: (ending: { timeZone: string; feltUnwell: boolean }) => Promise<void>;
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

    async function recover(): Promise<void> {
        const left = await checkpoints.read();
        if (!left) return;
        // The app can be killed between saving a session and removing its checkpoint.
        if (await records.get('training-sessions', left.session.id)) {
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
                ...driveWorkoutRuntime(state, workoutRuntime),
            ];
            void Promise.allSettled([pairing.recall(), recover()]).then(() => ready.set(true));
            return () => running.forEach((stop) => stop());
        },
        finish: async ({ timeZone, feltUnwell }) => {
            send({ type: 'stop', feltUnwell });
            const { session } = state.current();
            if (!session) return;

            const summary = summariseSession(session);
            const completion = await taskCompletion(
                { records, zone: timeZone },
                { recordId: session.id, at: summary.startedAt, what: 'training', ...session.task },
            );
            await records.save(...sessionWrites(session.id, summary), ...completion);
            send({ type: 'clear' });
        },
    };
}
