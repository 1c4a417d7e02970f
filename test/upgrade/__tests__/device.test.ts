import { isEditable } from 'domain/records/unknownParts';
import { createTrainer } from 'src/features/training/trainer';
import { adoptDatabaseFile } from 'src/store/tabs/tabStore';
import { createFakeDevice } from 'test/fakes/device';
import { openSqlite, openTestStore } from 'test/support/store';

import { agendaOn, dumpOf, expected, NOW, upgradeDevice } from '../released';

afterEach(() => jest.useRealTimers());

test('a phone keeps every record and every unsent write', async () => {
    const { before, changesIn, store } = await upgradeDevice('phone');
    expect(await changesIn('records')).toMatchObject(before.records);
    expect(await changesIn('outbox')).toMatchObject(before.outbox);
    expect(await store.outbox.count()).toEqual({ waiting: 6, refused: 0 });
});

test('nothing that 1.0.0 stored is taken for the work of a later release', async () => {
    const { changesIn } = await upgradeDevice('phone');
    expect((await changesIn('records')).filter((change) => !isEditable(change))).toEqual([]);
});

test('a phone derives the same doses, under the same ids', async () => {
    const { store } = await upgradeDevice('phone');
    expect(await agendaOn(store)).toEqual(expected.agendaOnPhone);
});

test('a professional’s tab takes over the unsent write and the draft in the browser’s old file', async () => {
    const file = openSqlite();
    await file.script(dumpOf('portal'));
    const files = { open: async () => file, erase: jest.fn() };
    const fileLock = { hasFiles: async () => true, acquire: async () => true };
    const { patient, nurse } = expected;
    const store = await openTestStore(nurse);
    await adoptDatabaseFile(store, { fileLock }, files);

    const { before } = await upgradeDevice('portal');
    expect(await store.outbox.ofType('regimens')).toMatchObject(before.outbox);
    expect(await store.values.get(`draft/${patient.id}/${nurse.id}`)).toBe('Half a sentence');
    expect(files.erase).toHaveBeenCalledWith(nurse.id);
});

test('a training session that was cut off is offered again, and can be saved', async () => {
    jest.useFakeTimers({ now: NOW });
    const { store } = await upgradeDevice('phone');
    const { id, activeMs, samples, maxBpm } = expected.checkpoint;
    const trainer = createTrainer(createFakeDevice(''), store);
    const stop = trainer.run();
    await jest.advanceTimersByTimeAsync(0);
    expect(trainer.state.current().session).toMatchObject({ id, activeMs, status: 'interrupted' });

    await trainer.finish({ timeZone: 'Europe/London', feltUnwell: false });
    stop();
    expect(await store.folder(expected.patient.id).get('training-sessions', id)).toMatchObject({
        maxBpm,
        secondsAbove: 1,
        secondsInZone: samples - 1,
    });
});
