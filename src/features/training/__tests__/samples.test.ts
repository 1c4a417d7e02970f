import { currentPhase } from 'domain/training/liveSession';

import { enterGym, sleep, startWithStrap, wait } from './gym';

test('zero is no reading', async () => {
    const gym = await startWithStrap();
    for (const bpm of [84, 84, 0, 0]) await gym.beat(bpm);
    expect(gym.samples()).toHaveLength(2);
    expect(await gym.finish()).toMatchObject({ avgBpm: 84 });
});

test('a strap that sends only zeros brings a hint, and does not pause the session', async () => {
    const gym = await startWithStrap();
    await gym.beat(84);
    await gym.beat(0, 40);
    expect([gym.condition(), gym.shown(), gym.session().status]).toEqual([
        'noBeat',
        null,
        'running',
    ]);
});

test.each([
    [29, 'doubtful', 0],
    [30, 'connected', 1],
    [220, 'connected', 1],
    [221, 'doubtful', 0],
])('a value of %i leaves the monitor %s, with %i samples', async (bpm, condition, count) => {
    const gym = await startWithStrap();
    await gym.beat(bpm);
    expect([gym.condition(), gym.samples().length]).toEqual([condition, count]);
});

test('a rate that comes with "no contact" is counted, and a broken packet is not', async () => {
    const gym = await startWithStrap();
    for (const packet of [[0x14, 0x46, 0x59, 0x03, 0x58, 0x03], [0x01, 0x82], []]) {
        gym.strap.send(...packet);
        await wait(1);
    }
    expect(gym.samples()).toEqual([{ t: 0, bpm: 70 }]);
});

test('130 in a zone of 90 to 120 is shown, and is never in the zone', async () => {
    const gym = await startWithStrap();
    await gym.beat(130, 60);
    expect(gym.shown()).toBe(130);
    expect(await gym.finish()).toMatchObject({ maxBpm: 130, timeInZonePct: 0, secondsAbove: 60 });
});

test('the bounds of the zone are inside it', async () => {
    const gym = await startWithStrap();
    for (const bpm of [89, 90, 120, 121]) await gym.beat(bpm, 20);
    expect(await gym.finish()).toMatchObject({
        timeInZonePct: 50,
        avgBpm: 105,
        maxBpm: 121,
        secondsBelow: 20,
        secondsInZone: 40,
        secondsAbove: 20,
    });
});

test('a peak of one second between stored samples is the maximum', async () => {
    const gym = await startWithStrap();
    await gym.beat(100, 7);
    await gym.beat(151);
    await gym.beat(100, 7);
    const { maxBpm, samples } = await gym.finish();
    expect(maxBpm).toBe(151);
    expect(samples).toEqual([
        { t: 0, bpm: 100 },
        { t: 5, bpm: 151 },
        { t: 10, bpm: 100 },
    ]);
});

test('the main phase has a time in zone of its own', async () => {
    const gym = await startWithStrap();
    await gym.beat(70, 30);
    await gym.send({ type: 'skip', to: 'main' });
    await gym.beat(100, 30);
    await gym.beat(125, 10);
    await gym.send({ type: 'skip', to: 'coolDown' });
    await gym.beat(80, 30);
    expect(await gym.finish()).toMatchObject({
        timeInZonePct: 30,
        mainInZonePct: 75,
        phaseSeconds: { warmUp: 30, main: 40, coolDown: 30 },
    });
});

test.each(['packets', 'timer'])(
    'a backlog after unlocking is one sample, and the gap stays, with the %s first',
    async (first) => {
        const gym = await startWithStrap();
        await gym.beat(100, 2);
        sleep(120);
        if (first === 'timer') await gym.send({ type: 'tick' });
        for (let packet = 0; packet < 120; packet += 1) gym.strap.beat(105);
        expect(gym.samples().map(({ t }) => t)).toEqual([0, 1, 122]);
        expect(gym.workoutRuntime.cues).toEqual([]);
    },
);

test('time, phase and samples are right when timers stop for ten minutes', async () => {
    const gym = await startWithStrap();
    for (let second = 0; second < 600; second += 1) {
        sleep(1);
        gym.strap.beat(100);
    }
    expect([gym.session().activeMs, currentPhase(gym.session())]).toEqual([600_000, 'main']);
    expect(gym.samples()).toHaveLength(600);
    expect(gym.workoutRuntime.cues).toEqual(['Warm-up done']);
});

test('a clock that is set back takes nothing from the session', async () => {
    const gym = await startWithStrap();
    await gym.beat(100, 30);
    sleep(-3600);
    await gym.beat(100, 30);
    expect(await gym.finish()).toMatchObject({
        secondsInZone: 60,
        endedAt: '2027-01-07T10:01:00.000Z',
    });
});

test('nothing is recorded during a pause', async () => {
    const gym = await startWithStrap();
    await gym.beat(100, 10);
    await gym.send({ type: 'pause' });
    await gym.beat(150, 30);
    await gym.send({ type: 'resume' });
    await gym.beat(100, 10);
    expect(await gym.finish()).toMatchObject({ maxBpm: 100, phaseSeconds: { warmUp: 20 } });
});

test('a strap is not recorded until the patient says that it is theirs', async () => {
    const gym = await enterGym();
    await gym.start();
    await gym.choose();
    await gym.beat(170, 20);
    expect(gym.link().reading.bpm).toBe(170);
    gym.trainer().pairing.reject();
    expect([gym.link(), gym.strap.connection, gym.samples(), gym.workoutRuntime.cues]).toEqual([
        null,
        null,
        [],
        [],
    ]);
});
