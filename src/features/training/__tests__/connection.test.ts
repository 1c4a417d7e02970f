import { enterGym, sleep, startWithStrap, wait } from './gym';

test('a silent strap blanks after 5 s, and counts as lost after 10', async () => {
    const gym = await startWithStrap();
    gym.strap.beat(110);
    await wait(4);
    expect(gym.shown()).toBe(110);
    await wait(1);
    expect(gym.shown()).toBeNull();
    await wait(4);
    expect(gym.session().status).toBe('running');
    await wait(1);
    expect(gym.session().status).toBe('reconnecting');
    expect(gym.samples()).toHaveLength(1);

    await wait(30);
    expect(gym.session().status).toBe('stranded');
});

test('a strap that is back after 15 s resumes the same session, without the pause', async () => {
    const gym = await startWithStrap();
    const { id } = gym.session();
    await gym.beat(100, 60);
    gym.strap.switchOff();
    await wait(14.5);
    expect(gym.session().status).toBe('reconnecting');
    gym.strap.switchOn();
    await wait(0.5);
    await gym.beat(100, 60);

    expect(gym.session()).toMatchObject({
        id,
        status: 'running',
        activeMs: 120_000,
        pausedMs: 15_000,
    });
    expect(gym.samples()).toHaveLength(120);
    expect(gym.workoutRuntime.cues).toEqual([
        'Monitor lost — reconnecting',
        'Your monitor is back',
    ]);
});

async function strand() {
    const gym = await startWithStrap();
    await gym.beat(100, 60);
    gym.strap.switchOff();
    await wait(29);
    expect(gym.session().status).toBe('reconnecting');
    await wait(1);
    expect(gym.session().status).toBe('stranded');
    return gym;
}

test('a strap that is back after 45 s finds the choices showing, and trying again works', async () => {
    const gym = await strand();
    await wait(15);
    gym.strap.switchOn();
    await gym.beat(100, 5);
    expect(gym.session().status).toBe('stranded');

    await gym.send({ type: 'connect' });
    await gym.beat(100, 5);
    expect(gym.session()).toMatchObject({ status: 'running', activeMs: 65_000 });
});

test('the patient can go on without heart rate', async () => {
    const gym = await strand();
    await gym.send({ type: 'continueWithout' });
    await wait(120);
    expect(await gym.finish()).toMatchObject({
        phaseSeconds: { warmUp: 180 },
        secondsInZone: 60,
        timeInZonePct: 100,
    });
});

test('the patient can save instead, and the session ends where the strap was lost', async () => {
    const gym = await strand();
    expect(await gym.finish()).toMatchObject({ endedAt: '2027-01-07T10:01:00.000Z', avgBpm: 100 });
});

test('a returning strap does not end a pause that the patient chose', async () => {
    const gym = await startWithStrap();
    await gym.beat(100, 10);
    await gym.send({ type: 'pause' });
    gym.strap.switchOff();
    await wait(60);
    gym.strap.switchOn();
    await gym.beat(100, 5);
    expect([gym.session().status, gym.shown()]).toEqual(['paused', 100]);
});

test('a strap paired a minute after the start is recorded from then on', async () => {
    const gym = await enterGym();
    await gym.start();
    await wait(60);
    await gym.pair();
    await gym.beat(100, 3);
    expect(gym.samples().map(({ t }) => t)).toEqual([60, 61, 62]);
});

test('so is a remembered strap that is put on a minute late', async () => {
    const gym = await enterGym();
    await gym.pair();
    gym.strap.switchOff();
    await gym.start();
    await wait(59);
    gym.strap.switchOn();
    await gym.beat(100, 4);
    expect(gym.samples().map(({ t }) => t)).toEqual([60, 61, 62]);
});

test('a strap that never sends brings a hint, and a session with no heart rate', async () => {
    const gym = await startWithStrap();
    await wait(90);
    expect([gym.condition(), gym.session().status]).toEqual(['noBeat', 'running']);
    expect(await gym.finish()).toMatchObject({
        avgBpm: null,
        maxBpm: null,
        timeInZonePct: null,
        samples: [],
    });
});

test('a strap with only the Heart Rate service works, with no battery figure', async () => {
    const gym = await enterGym();
    gym.strap.battery = null;
    await gym.pair();
    await gym.beat(72);
    expect([gym.shown(), gym.link().battery]).toEqual([72, null]);
});

test('among three straps, only ours is tried again', async () => {
    const gym = await strand();
    expect(gym.strap.attempts).toBeGreaterThan(3);
    expect(gym.others.map(({ attempts }) => attempts)).toEqual([0, 0]);
});

test('the first attempt after a drop needs no timer', async () => {
    const gym = await startWithStrap();
    await gym.beat(100, 20);
    sleep(1);
    gym.strap.connection.drop();
    await wait(0);
    gym.strap.beat(100);
    expect(gym.session().status).toBe('running');
});

test('a monitor is remembered, connected only while it is watched, and can be forgotten', async () => {
    const gym = await enterGym();
    await gym.pair();
    await gym.launch();
    expect([gym.link().monitor.name, gym.strap.connection]).toEqual(['Strap ours', null]);

    const leave = gym.trainer().pairing.watch();
    await wait(0);
    expect(gym.link()).toMatchObject({ status: 'connected', battery: 80 });
    leave();
    expect(gym.strap.connection).toBeNull();

    await gym.trainer().pairing.forget();
    await gym.launch();
    expect(gym.link()).toBeNull();
});
