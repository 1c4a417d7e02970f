import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers';

import { conditionOf, currentBpm } from 'domain/training/link';
import { samplesSince } from 'domain/training/sampleLog';
import { bluetoothMonitors } from 'src/services/monitor/bluetoothMonitors.web';
import { createFakeWorkoutRuntime } from 'test/fakes/workoutRuntime';
import { createStrap } from 'test/fakes/strap';
import { fakeWebBluetooth } from 'test/fakes/webBluetooth';
import { openTestStore } from 'test/support/store';

import { createTrainer } from '../trainer';

export const NOW = new Date('2027-01-07T10:00:00Z');
export const ZONE = { low: 90, high: 120 };

export const wait = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** Time passes, and no timer runs. */
export const sleep = (seconds: number) => jest.setSystemTime(Date.now() + seconds * 1000);

/** The whole trainer on real SQLite and the real Web Bluetooth adapter, with three straps in range. */
export async function enterGym() {
    jest.useFakeTimers({ now: NOW });
    const [strap, ...others] = ['ours', 'left', 'right'].map((id) => createStrap(id));
    const bluetooth = fakeWebBluetooth({ straps: [strap, ...others], powered: true });
    Object.defineProperty(globalThis, 'navigator', { value: { bluetooth }, configurable: true });
    const store = await openTestStore({ id: randomUUID(), role: 'patient' });
    const records = store.folder(store.owner.id);
    const workoutRuntime = createFakeWorkoutRuntime();
    let trainer, kill;

    const gym = {
        ...{ strap, others, store, records, workoutRuntime },
        trainer: () => trainer,
        link: () => trainer.state.current().link,
        session: () => trainer.state.current().session,
        shown: () => currentBpm(gym.link()),
        condition: () => conditionOf(gym.link()),
        samples: () => samplesSince(gym.session().log, 0),
        async launch(secondsLater = 0) {
            kill?.();
            await wait(secondsLater);
            trainer = createTrainer({ monitors: [bluetoothMonitors], workoutRuntime }, store);
            kill = trainer.run();
            await wait(0);
        },
        async send(event) {
            trainer.send(event);
            await wait(0);
        },
        async choose() {
            bluetoothMonitors.search(({ monitor }) => trainer.pairing.choose(monitor));
            await wait(0);
        },
        async pair() {
            await gym.choose();
            await trainer.pairing.confirm();
        },
        start(setup = {}) {
            const phaseSeconds = { warmUp: 300, main: 1200, coolDown: 300 };
            const usual = { id: randomUUID(), activity: 'walk', zone: ZONE, phaseSeconds };
            return gym.send({ type: 'start', setup: { ...usual, ...setup } });
        },
        async beat(bpm: number, seconds = 1) {
            for (let second = 0; second < seconds; second += 1) {
                strap.beat(bpm);
                jest.advanceTimersByTime(1000);
                // Lets promises run, as a real second would.
                await new Promise(setImmediate);
            }
        },
        async finish(feltUnwell = false, ending = {}) {
            const { id } = gym.session();
            await trainer.finish({ timeZone: 'Europe/Madrid', feltUnwell, ...ending });
            return records.get('training-sessions', id);
        },
    };
    await gym.launch();
    return gym;
}

export async function startWithStrap(setup = {}) {
    const gym = await enterGym();
    await gym.pair();
    await gym.start(setup);
    return gym;
}
