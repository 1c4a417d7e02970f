import { enterGym, NOW, startWithStrap, wait } from './gym';

const SHORT = { phaseSeconds: { warmUp: 60, main: 120, coolDown: 60 } };

test('each change of phase is cued once, and being below the zone never is', async () => {
    const gym = await startWithStrap(SHORT);
    await gym.beat(60, 300);
    expect(gym.workoutRuntime.cues).toEqual([
        'Warm-up done',
        'Time to cool down',
        'Cool-down done',
    ]);
});

test('15 s above the zone says to slow down, and then each minute', async () => {
    const gym = await startWithStrap();
    await gym.beat(121, 14);
    await gym.beat(120, 4);
    await gym.beat(121, 14);
    expect(gym.workoutRuntime.cues).toEqual([]);
    await gym.beat(121);
    expect(gym.workoutRuntime.cues).toEqual(['Slow down']);
    await gym.beat(121, 60);
    expect(gym.workoutRuntime.cues).toEqual(['Slow down', 'Slow down']);
});

test('the system holds the phases to come, for an app that is asleep by then', async () => {
    const gym = await enterGym();
    const planned = () => gym.workoutRuntime.planned.map(({ at }) => (at - NOW) / 1000);
    await gym.start(SHORT);
    expect(planned()).toEqual([63, 183, 243]);
    await wait(60);
    expect(planned()).toEqual([183, 243]);
    await gym.send({ type: 'pause' });
    expect(planned()).toEqual([]);
    await wait(100);
    await gym.send({ type: 'resume' });
    expect(planned()).toEqual([283, 343]);
    await gym.send({ type: 'skip', to: 'coolDown' });
    expect(planned()).toEqual([223]);
});

test('the screen, the service and the strap are held for the session, and no longer', async () => {
    const gym = await startWithStrap();
    expect(gym.workoutRuntime).toMatchObject({ screenOn: true, running: true });
    await gym.finish();
    expect(gym.workoutRuntime).toMatchObject({ screenOn: false, running: false, planned: [] });
    expect(gym.strap.connection).toBeNull();
});
