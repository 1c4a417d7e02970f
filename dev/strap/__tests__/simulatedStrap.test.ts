import { randomUUID } from 'node:crypto';

import { createTrainer } from 'src/features/training/trainer';
import { createFakeWorkoutRuntime } from 'test/fakes/workoutRuntime';
import { openTestStore } from 'test/support/store';

import { createSimulatedStrap } from '../simulatedStrap';

afterEach(() => jest.useRealTimers());

test.each([
    ['workout', null, undefined],
    ['fast', 'fast', 'Stop and rest'],
    ['veryFast', 'very-fast', 'Stop and sit down'],
    ['slow', 'slow', 'Stop and sit down'],
    ['loose', null, 'Check your strap'],
])("a minute of %s in the sample patient's zone", async (mode, episode, lastCue) => {
    jest.useFakeTimers();
    const strap = createSimulatedStrap();
    const workoutRuntime = createFakeWorkoutRuntime();
    const store = await openTestStore({ id: randomUUID(), role: 'patient' });
    const trainer = createTrainer({ monitors: [strap.source], workoutRuntime }, store);
    const stop = trainer.run();
    await jest.advanceTimersByTimeAsync(0);
    trainer.pairing.choose({ sourceId: strap.source.id, id: 'simulated', name: null });
    await trainer.pairing.confirm();

    const phaseSeconds = { warmUp: 600, main: 600, coolDown: 600 };
    const setup = {
        id: randomUUID(),
        activity: 'walk',
        zone: { low: 90, high: 120 },
        phaseSeconds,
    };
    trainer.send({ type: 'start', setup });
    strap.adjust({ mode });
    await jest.advanceTimersByTimeAsync(60_000);
    stop();
    expect(trainer.state.current().session.unanswered).toBe(episode);
    expect(workoutRuntime.cues.at(-1)).toBe(lastCue);
});
