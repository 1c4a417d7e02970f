import { sessionConcerns } from 'domain/safety/training';
import { restingBpm } from 'domain/training/link';
import { isTalkTestDue } from 'domain/training/liveSession';

import { enterGym, NOW, sleep, startWithStrap, wait } from './gym';

const INTERVALS = {
    phaseSeconds: { warmUp: 60, main: 480, coolDown: 60 },
    intervals: { count: 2, work: 3, rest: 1 },
};

test('each change of interval is cued, and left with the system for a sleeping app', async () => {
    const gym = await enterGym();
    await gym.start(INTERVALS);
    const titles = [
        'Warm-up done',
        'Time to rest',
        'Carry on',
        'Time to rest',
        'Time to cool down',
        'Cool-down done',
    ];
    const { planned } = gym.workoutRuntime;
    expect(planned.map(({ title }) => title)).toEqual(titles);
    expect(planned.map(({ at }) => (at - NOW) / 1000)).toEqual([63, 243, 303, 483, 543, 603]);
    await wait(600);
    expect(gym.workoutRuntime.cues).toEqual(titles);
});

test('skipping to the cool-down drops the intervals that are left', async () => {
    const gym = await enterGym();
    await gym.start(INTERVALS);
    await wait(100);
    await gym.send({ type: 'skip', to: 'coolDown' });
    await wait(600);
    expect(gym.workoutRuntime.cues).toEqual([
        'Warm-up done',
        'Time to cool down',
        'Cool-down done',
    ]);
});

describe('a session guided by effort', () => {
    const BY_EFFORT = { stopBpm: 150, phaseSeconds: { warmUp: 60, main: 120, coolDown: 60 } };

    test('has no zone, and asks the talk test once, midway', async () => {
        const gym = await startWithStrap(BY_EFFORT);
        await gym.beat(145, 119);
        expect(isTalkTestDue(gym.session())).toBe(false);
        await gym.beat(145);
        expect(isTalkTestDue(gym.session())).toBe(true);
        await gym.send({ type: 'talkTest', answer: 'none' });
        await gym.send({ type: 'resume' });
        await gym.beat(145, 30);

        expect(isTalkTestDue(gym.session())).toBe(false);
        expect(gym.workoutRuntime.cues).toEqual(['Warm-up done', 'Can you still talk?']);
        const saved = await gym.finish();
        expect(saved).toMatchObject({
            zone: null,
            timeInZonePct: null,
            avgBpm: 145,
            measuredSeconds: 150,
        });
        expect(sessionConcerns(saved)).toEqual([{ kind: 'training-effort', effort: null }]);
    });

    test('waits for someone who is too breathless to talk', async () => {
        const gym = await startWithStrap(BY_EFFORT);
        await gym.beat(145, 120);
        await gym.send({ type: 'talkTest', answer: 'none' });
        expect([gym.session().status, gym.workoutRuntime.planned]).toEqual(['paused', []]);
    });

    test('says to stop at its rate', async () => {
        const gym = await startWithStrap(BY_EFFORT);
        await gym.beat(150, 15);
        expect(gym.workoutRuntime.cues).toEqual(['Stop and rest']);
    });
});

test('the resting rate takes a few readings, ignores a stray one, and follows a rest', async () => {
    const gym = await enterGym();
    await gym.pair();
    await gym.beat(104, 4);
    expect(restingBpm(gym.link())).toBeNull();
    await gym.beat(180);
    expect(restingBpm(gym.link())).toBe(104);
    await gym.beat(72, 12);
    expect(restingBpm(gym.link())).toBe(72);
    await gym.beat(0, 6);
    expect(restingBpm(gym.link())).toBeNull();
});

describe('the recovery reading', () => {
    async function stop() {
        const gym = await startWithStrap();
        const leaveScreen = gym.trainer().pairing.watch();
        await gym.beat(112, 60);
        const { id } = await gym.finish(false, { measureRecovery: true });
        leaveScreen();
        return { gym, saved: () => gym.records.get('training-sessions', id) };
    }

    test('is added a minute after Stop, and only then is the strap let go', async () => {
        const { gym, saved } = await stop();
        await gym.beat(98, 59);
        expect(gym.workoutRuntime).toMatchObject({ screenOn: true, running: true });
        await gym.beat(94, 2);
        expect(await saved()).toMatchObject({ recovery: { atStop: 112, after: 94 }, avgBpm: 112 });
        expect([gym.strap.connection, gym.workoutRuntime.screenOn]).toEqual([null, false]);
    });

    test.each([
        [228, 'very-fast'],
        [34, 'slow'],
    ])('goes on watching: %i is cued, and stored at once', async (bpm, kind) => {
        const { gym, saved } = await stop();
        await gym.beat(bpm, 30);
        expect(gym.workoutRuntime.cues).toEqual(['Stop and sit down']);
        expect(gym.trainer().state.current().recovery.unanswered).toBe(kind);
        expect((await saved()).episodes).toMatchObject([{ kind, bpm, from: 60, to: 60 }]);

        await gym.trainer().reportUnwell((await saved()).id);
        expect(await saved()).toMatchObject({ episodes: [{ seconds: 30 }], symptoms: ['unwell'] });
    });

    test('does not tell someone who has stopped to slow down', async () => {
        const { gym } = await stop();
        await gym.beat(125, 61);
        expect(gym.workoutRuntime.cues).toEqual([]);
    });

    test.each([
        ['it is skipped', (gym) => gym.send({ type: 'skipRecovery' })],
        ['the strap is taken off', (gym) => gym.strap.switchOff()],
        ['the phone slept through the minute', () => sleep(90)],
    ])('is left out when %s', async (_, happen) => {
        const { gym, saved } = await stop();
        await happen(gym);
        await gym.beat(90, 70);
        expect([(await saved()).recovery, gym.link().status]).toEqual([undefined, 'off']);
    });
});
