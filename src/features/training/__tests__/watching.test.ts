import { concernSeverity, sessionConcerns } from 'domain/safety/training';

import { concernWords, sessionBrief, sessionCells, sessionDetail } from '../sessionWords';
import { sleep, startWithStrap, wait } from './gym';

const LONG_WARM_UP = { phaseSeconds: { warmUp: 3600, main: 60, coolDown: 60 } };

const flagsOf = (saved) =>
    sessionConcerns(saved).map(
        (concern) => `${concernSeverity(concern)}: ${concernWords(concern)}`,
    );

test.each([
    [185, 240, 'urgent: Very fast heart rate for 4 minutes, up to 185'],
    [34, 180, 'urgent: Slow heart rate for 3 minutes, down to 34'],
    [228, 180, 'urgent: Very fast heart rate for 3 minutes, up to 228'],
])(
    '%i for %i s says to stop at once and each minute, and is flagged',
    async (bpm, seconds, flag) => {
        const gym = await startWithStrap(LONG_WARM_UP);
        await gym.beat(102, 30);
        await gym.beat(bpm, 30);
        expect(gym.workoutRuntime).toMatchObject({
            cues: ['Stop and sit down'],
            signals: ['stop'],
        });
        await gym.beat(bpm, seconds - 30);
        expect(gym.workoutRuntime.cues).toEqual(Array(seconds / 60).fill('Stop and sit down'));
        expect(flagsOf(await gym.finish())).toEqual([flag]);
    },
);

test('a rate that stays 20 above the zone goes from "slow down" to "stop", and no phase is cued after it', async () => {
    const gym = await startWithStrap({ phaseSeconds: { warmUp: 90, main: 60, coolDown: 60 } });
    await gym.beat(142, 60);
    expect(gym.workoutRuntime.planned).toEqual([]);
    await gym.beat(100, 40);
    expect(gym.workoutRuntime.cues).toEqual(['Slow down', 'Stop and rest']);
    expect(gym.session().unanswered).toBe('fast');

    await gym.send({ type: 'feelFine' });
    expect(gym.session()).toMatchObject({ status: 'paused', unanswered: null });
    expect(flagsOf(await gym.finish())).toEqual([
        'warning: Fast heart rate for 1 minute, up to 142',
    ]);
});

test('an episode is cued with the phone locked, when no timer runs', async () => {
    const gym = await startWithStrap();
    for (let second = 0; second < 15; second += 1) {
        gym.strap.beat(185);
        sleep(1);
    }
    expect(gym.workoutRuntime.cues).toEqual(['Stop and sit down']);
});

test('an episode during a pause is cued and stored, but being above the zone is not', async () => {
    const gym = await startWithStrap();
    await gym.beat(100, 10);
    await gym.send({ type: 'pause' });
    await gym.beat(125, 30);
    await gym.beat(185, 40);
    expect(gym.workoutRuntime.cues).toEqual(['Stop and sit down']);
    expect(await gym.finish()).toMatchObject({
        maxBpm: 100,
        episodes: [{ kind: 'very-fast', from: 10, to: 10, seconds: 40 }],
    });
});

test('an episode outlives a killed app, and the patient is still asked how they feel', async () => {
    const gym = await startWithStrap();
    await gym.beat(228, 30);
    await gym.launch(60);
    expect(gym.session().unanswered).toBe('very-fast');
    expect((await gym.finish()).episodes).toMatchObject([{ kind: 'very-fast', bpm: 228 }]);
});

test('so does one that began during a pause', async () => {
    const gym = await startWithStrap();
    await gym.send({ type: 'pause' });
    await gym.beat(34, 40);
    await gym.launch();
    expect((await gym.finish()).episodes).toMatchObject([{ kind: 'slow' }]);
});

test('a strap that comes loose is cued once, and every figure says how little was measured', async () => {
    const gym = await startWithStrap(LONG_WARM_UP);
    await gym.beat(95, 20);
    await gym.beat(0, 15);
    expect(gym.workoutRuntime.cues).toEqual(['Check your strap']);
    await gym.beat(0, 2365);
    expect(gym.workoutRuntime.cues).toHaveLength(1);

    const saved = await gym.finish();
    for (const words of [
        sessionDetail(saved),
        sessionBrief(saved),
        sessionCells(saved, []).inZone,
    ]) {
        expect(words).toContain('Heart rate for 20 seconds of 40 minutes');
    }
});

test('113 without a change or skin contact is cued after two minutes, said, and still counted', async () => {
    const gym = await startWithStrap(LONG_WARM_UP);
    const repeat = async (seconds) => {
        for (let second = 0; second < seconds; second += 1) {
            gym.strap.send(0x04, 113);
            await wait(1);
        }
    };
    await repeat(119);
    expect(gym.workoutRuntime.cues).toEqual([]);
    await repeat(1081);
    expect([gym.workoutRuntime.cues, gym.condition()]).toEqual([['Check your strap'], 'stuck']);

    const saved = await gym.finish();
    expect(saved).toMatchObject({ avgBpm: 113, secondsInZone: 1200 });
    expect(sessionDetail(saved)).toContain('Strap may have been stuck for 20 minutes');
});

test('two seconds at 190 are the maximum, shown with their length, and no episode', async () => {
    const gym = await startWithStrap();
    for (const [bpm, seconds] of [
        [96, 60],
        [190, 2],
        [96, 60],
    ])
        await gym.beat(bpm, seconds);
    const saved = await gym.finish();
    expect(sessionDetail(saved)).toContain('Highest 190, for 2 seconds');
    expect([saved.episodes, gym.workoutRuntime.cues]).toEqual([[], []]);
});

test('128 that touches the top of the zone every 12 s is told to slow down within 30 s', async () => {
    const gym = await startWithStrap();
    for (let second = 1; second <= 30; second += 1) await gym.beat(second % 12 ? 128 : 120);
    expect(gym.workoutRuntime).toMatchObject({ cues: ['Slow down'], signals: ['slowDown'] });
});

test('a slow rate straight after a very fast one is cued too', async () => {
    const gym = await startWithStrap(LONG_WARM_UP);
    await gym.beat(185, 15);
    await gym.send({ type: 'feelFine' });
    await gym.beat(34, 30);
    expect([gym.workoutRuntime.signals, gym.session().unanswered]).toEqual([
        ['stop', 'stop'],
        'slow',
    ]);
});

test('an episode that begins behind the question at Stop outlasts any answer to it', async () => {
    const gym = await startWithStrap(LONG_WARM_UP);
    await gym.beat(185, 15);
    await gym.send({ type: 'resume' });
    gym.trainer().discard();
    expect(gym.session().unanswered).toBe('very-fast');
});

test('the highest rate that is shown never contradicts an episode', async () => {
    const gym = await startWithStrap(LONG_WARM_UP);
    await gym.beat(102, 3);
    await gym.beat(228, 20);
    expect(sessionDetail(await gym.finish())).toContain('Highest 228 ·');
});

test('an episode is in the folder before any tap, and its session can still be resumed and finished', async () => {
    const gym = await startWithStrap(LONG_WARM_UP);
    await gym.beat(100, 30);
    await gym.beat(34, 30);
    const [unfinished] = await gym.records.list('training-sessions');
    expect(flagsOf(unfinished)).toEqual(['urgent: Slow heart rate for 24 seconds, down to 34']);
    expect(sessionBrief(unfinished)).toContain('Session not finished');

    await gym.launch(600);
    expect(gym.session().status).toBe('interrupted');
    await gym.finish(true);
    expect(await gym.records.list('training-sessions')).toMatchObject([
        { id: unfinished.id, state: 'saved', symptoms: ['unwell'], episodes: [{ kind: 'slow' }] },
    ]);
});
