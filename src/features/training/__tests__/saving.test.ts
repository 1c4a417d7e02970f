import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';
import { sessionConcerns } from 'domain/safety/training';

import { enterGym, NOW, sleep, startWithStrap, wait } from './gym';

test('an app killed at minute 25 offers the session again, less than 5 s short', async () => {
    const gym = await startWithStrap();
    await gym.beat(151);
    await gym.beat(100, 1501);
    await gym.launch(90);
    expect(gym.session().status).toBe('interrupted');
    const kept = gym.samples().length;
    expect(kept).toBeGreaterThan(1497);
    expect(gym.session().activeMs).toBeGreaterThan(1_497_000);

    await gym.send({ type: 'connect' });
    await gym.send({ type: 'resume' });
    await gym.beat(100, 60);
    const saved = await gym.finish();
    expect(saved).toMatchObject({ maxBpm: 151, secondsInZone: kept - 1 + 60 });
});

test('a checkpoint late in a session writes no more than an early one', async () => {
    const gym = await startWithStrap();
    const set = jest.spyOn(gym.store.values, 'set');
    const writtenIn = async (seconds) => {
        set.mockClear();
        await gym.beat(100, seconds);
        return JSON.stringify(set.mock.calls).length;
    };
    const early = await writtenIn(240);
    await writtenIn(3600);
    expect(await writtenIn(240)).toBeLessThan(early * 1.2);
});

test('saving completes the training task and records one exercise reading', async () => {
    const gym = await startWithStrap();
    const task = { type: 'training', title: 'Walk', startAt: NOW.toISOString() };
    await gym.records.save(put('tasks', randomUUID(), task), put('tasks', randomUUID(), task));
    await gym.beat(100, 130);
    const [{ id }] = await Promise.all([gym.finish(), gym.finish()]);

    expect(await gym.records.list('occurrences')).toMatchObject([{ status: 'done', recordId: id }]);
    expect(await gym.records.list('measurements')).toMatchObject([
        { kind: 'exercise', values: { minutes: 2, type: 'walking' } },
    ]);
    await gym.launch();
    expect(gym.session()).toBeNull();
    expect(await gym.store.values.get('training-samples-0')).toBeNull();
});

test('a session that was saved just before a kill is not offered again', async () => {
    const gym = await startWithStrap();
    await gym.beat(100, 10);
    const set = jest.spyOn(gym.store.values, 'set').mockResolvedValue();
    await gym.finish();
    await wait(0);
    set.mockRestore();
    await gym.launch();
    expect(gym.session()).toBeNull();
});

test('a failed save keeps the session and its symptom, through a restart too', async () => {
    const gym = await enterGym();
    const full = jest
        .spyOn(gym.store, 'folder')
        .mockReturnValue({ ...gym.records, save: () => Promise.reject(new Error('Full')) });
    await gym.launch();
    await gym.start();
    await wait(100);
    await expect(gym.finish(true)).rejects.toThrow('Full');

    full.mockRestore();
    await gym.launch(600);
    expect(gym.session().status).toBe('stopped');
    const saved = await gym.finish();
    expect(saved.phaseSeconds.warmUp).toBe(100);
    expect(sessionConcerns(saved)).toEqual([{ kind: 'training-symptoms', symptoms: ['unwell'] }]);
});

test('failing checkpoints are shown, and caught up on once they work', async () => {
    const gym = await startWithStrap();
    const set = jest.spyOn(gym.store.values, 'set').mockRejectedValue(new Error('Full'));
    await gym.beat(100, 300);
    expect(gym.trainer().atRisk.current()).toBe(true);

    set.mockRestore();
    await gym.beat(100, 3);
    expect(gym.trainer().atRisk.current()).toBe(false);
    await gym.launch();
    expect(gym.samples()).toHaveLength(303);
});

test('a walk with no strap and the phone asleep counts in full', async () => {
    const gym = await enterGym();
    await gym.start();
    sleep(50 * 60);
    expect((await gym.finish()).phaseSeconds).toEqual({ warmUp: 300, main: 1200, coolDown: 1500 });
});

test('a session left on overnight counts only its plan', async () => {
    const gym = await enterGym();
    await gym.start();
    sleep(14 * 3600);
    await gym.send({ type: 'tick' });
    expect(gym.session().status).toBe('interrupted');
    expect(await gym.finish()).toMatchObject({ endedAt: '2027-01-07T10:30:00.000Z' });
});

test('a session stops by itself at six hours, and can be saved', async () => {
    const gym = await startWithStrap();
    for (let second = 0; second < 7 * 3600; second += 4) {
        gym.strap.beat(100);
        sleep(4);
    }
    expect(gym.session().status).toBe('stopped');
    expect(await gym.finish()).toMatchObject({ endedAt: '2027-01-07T16:00:00.000Z' });
});
