import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';
import { hasOverrun, isFalseStart } from 'domain/training/liveSession';

import { deleteSession, updateSession } from '../sessionStore';
import { NOW, sleep, startWithStrap } from './gym';

const exerciseMinutes = async (gym) =>
    (await gym.records.list('measurements')).map(({ values }) => values.minutes);

test('a false start can be discarded, and leaves nothing behind', async () => {
    const gym = await startWithStrap();
    await gym.beat(100, 2);
    expect(isFalseStart(gym.session())).toBe(true);
    gym.trainer().discard();
    await gym.launch();
    expect([gym.session(), gym.workoutRuntime.planned]).toEqual([null, []]);
    expect(await gym.records.list('training-sessions')).toEqual([]);
});

test('a short session with an episode is no false start', async () => {
    const gym = await startWithStrap();
    await gym.beat(185, 15);
    expect(isFalseStart(gym.session())).toBe(false);
});

test('deleting a session opens its task again, and takes its exercise reading', async () => {
    const gym = await startWithStrap();
    const task = { type: 'training', title: 'Walk', startAt: NOW.toISOString() };
    await gym.records.save(put('tasks', randomUUID(), task));
    await deleteSession(gym.records, await gym.finish());
    expect(await gym.records.list('occurrences')).toMatchObject([
        { status: 'scheduled', recordId: null },
    ]);
    expect(await exerciseMinutes(gym)).toEqual([]);
});

test('a session left running for four hours is cut to its real length, but keeps an episode', async () => {
    const gym = await startWithStrap();
    await gym.beat(100, 1800);
    expect(hasOverrun(gym.session())).toBe(false);
    for (let second = 0; second < 3.5 * 3600; second += 4) {
        gym.strap.beat(second < 60 ? 35 : 65);
        sleep(4);
    }
    expect(hasOverrun(gym.session())).toBe(true);
    expect(await gym.finish(false, { realMinutes: 30 })).toMatchObject({
        endedAt: '2027-01-07T10:30:00.000Z',
        avgBpm: 100,
        episodes: [{ kind: 'slow' }],
    });
    expect(await exerciseMinutes(gym)).toEqual([30]);
});

test('answers given at once are all kept, and a corrected length reaches the exercise reading', async () => {
    const gym = await startWithStrap();
    const { id } = await gym.finish();
    const changes = [{ symptoms: ['chestPain'] }, { effort: 6 }, { correctedMinutes: 25 }];
    await Promise.all(changes.map((change) => updateSession(gym.records, id, change)));
    expect(await gym.records.get('training-sessions', id)).toMatchObject(
        Object.assign({}, ...changes),
    );
    expect(await exerciseMinutes(gym)).toEqual([25]);
});
