import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { put } from 'domain/records/writes';
import { messageWrite } from 'test/support/messages';
import { openSqlite, openTestStore } from 'test/support/store';

import { StorageFailure } from '../database';
import { openStore } from '../store';

const patient = { id: randomUUID(), role: 'patient' };
const nurse = { id: randomUUID(), role: 'professional' };
const NOON = '2027-01-07T12:00:00.000Z';

const profile = (displayName) =>
    put('profiles', patient.id, { displayName, birthYear: 1955, eventDate: '2026-12-01' });
const nameIn = async (store) =>
    (await store.folder(patient.id).get('profiles', patient.id))?.displayName;

function pulledProfile(displayName, updatedAt) {
    const authors = { createdBy: patient.id, updatedBy: patient.id };
    const record = {
        id: patient.id,
        patientId: patient.id,
        createdAt: NOON,
        updatedAt,
        displayName,
    };
    return { type: 'profiles', record: { ...record, ...authors } };
}

/** Syncs against a server that gives this reply, or the one that this function works out. */
function sync(store, reply = {}) {
    return store.replica.sync(patient.id, async (_, request) => ({
        ...{ changes: [], rejected: [], more: false, epoch: 'first', serverTime: NOON },
        until: request.since + 1,
        ...(typeof reply === 'function' ? await reply(request) : reply),
    }));
}

const folder = mkdtempSync(join(tmpdir(), 'mendbeat-'));
afterAll(() => rmSync(folder, { recursive: true }));

it('saves none of the writes when one breaks its rules', async () => {
    const store = await openTestStore(patient);
    const empty = messageWrite(patient.id, patient.id, nurse.id, ' ');

    await expect(store.folder(patient.id).save(profile('Ana'), empty)).rejects.toThrow(
        'Type a message',
    );
    expect(await nameIn(store)).toBeUndefined();
    expect(await store.outbox.count()).toEqual({ waiting: 0, refused: 0 });
});

it('says when the device is full, keeps what it had, and saves again once there is room', async () => {
    const sqlite = openSqlite();
    const store = await openStore(sqlite, patient, Date.now);
    const records = store.folder(patient.id);
    const long = Array.from({ length: 9 }, () =>
        messageWrite(patient.id, patient.id, nurse.id, 'a'.repeat(4000)),
    );
    await records.save(profile('Ana'));

    await sqlite.script('PRAGMA max_page_count = 1');
    await expect(records.save(profile('Eva'), ...long)).rejects.toThrow(StorageFailure);
    expect(await nameIn(store)).toBe('Ana');

    await sqlite.script('PRAGMA max_page_count = 1000');
    await records.save(...long);
    expect(await records.list('messages')).toHaveLength(9);
});

it('keeps an edit made during a sync, over both the acknowledgement and an older pull', async () => {
    const store = await openTestStore(patient, () => Date.parse(NOON));
    await store.folder(patient.id).save(profile('first'));
    await sync(store, async () => {
        await store.folder(patient.id).save(profile('second'));
        return { changes: [pulledProfile('first', NOON)] };
    });

    expect(await nameIn(store)).toBe('second');
    expect(await store.outbox.count()).toEqual({ waiting: 1, refused: 0 });
});

it("stamps a write with the server's time, and later than the version it edits", async () => {
    const store = await openTestStore(patient, () => Date.parse('2020-01-01T00:00Z'));
    const records = store.folder(patient.id);
    await sync(store);

    await records.save(profile('first'));
    expect((await records.get('profiles', patient.id)).updatedAt).toBe(NOON);
    await records.save(profile('second'));
    expect((await records.get('profiles', patient.id)).updatedAt).toBe('2027-01-07T12:00:00.001Z');
});

it("holds a refused write with its reason, and shows the server's version", async () => {
    const store = await openTestStore(patient);
    await store.folder(patient.id).save(profile('mine'));
    await sync(store, {
        rejected: [{ type: 'profiles', id: patient.id, message: 'Not like this' }],
        changes: [pulledProfile('theirs', NOON)],
    });

    const [refused] = await store.outbox.refused();
    expect(refused).toMatchObject({ refusal: 'Not like this', record: { displayName: 'mine' } });
    await store.outbox.discard(refused);
    expect(await nameIn(store)).toBe('theirs');
    expect(await store.outbox.count()).toEqual({ waiting: 0, refused: 0 });
});

it('does not call a folder loaded until the last page of its first pull', async () => {
    const store = await openTestStore(patient);
    const onePage = ({ since }) => (since ? Promise.reject(new Error('lost')) : { more: true });

    await expect(sync(store, onePage)).rejects.toThrow('lost');
    expect(await store.replica.isLoaded(patient.id)).toBe(false);
    await sync(store);
    expect(await store.replica.isLoaded(patient.id)).toBe(true);
});

it("puts nothing on a professional's disk but their own unsent writes", async () => {
    const file = join(folder, 'nurse.db');
    const store = await openStore(openSqlite(file), nurse, Date.now);
    await sync(store, { changes: [pulledProfile('Sample Patient', NOON)] });
    await store.folder(patient.id).save(messageWrite(patient.id, nurse.id, patient.id, 'Hello'));
    expect(await nameIn(store)).toBe('Sample Patient');
    await store.close();

    expect(readFileSync(file, 'latin1')).not.toContain('Sample Patient');
    const reopened = await openStore(openSqlite(file), nurse, Date.now);
    expect(await nameIn(reopened)).toBeUndefined();
    expect(await reopened.folder(patient.id).list('messages')).toMatchObject([{ body: 'Hello' }]);
});

it('offers a restored server all that it holds, with the authors it had', async () => {
    const store = await openTestStore(patient);
    const { id, fields } = messageWrite(patient.id, nurse.id, patient.id, 'Hello');
    const message = {
        ...pulledProfile(undefined, NOON).record,
        ...fields,
        id,
        updatedBy: nurse.id,
    };
    await sync(store, {
        changes: [pulledProfile('Ana', NOON), { type: 'messages', record: message }],
    });
    await store.folder(patient.id).save(put('messages', id, { ...message, readAt: NOON }));

    const requests = [];
    await sync(store, (request) => requests.push(request) && { epoch: 'second' });

    expect(requests[1].since).toBe(0);
    expect(requests[1].changes).toMatchObject([
        { restored: true, record: { displayName: 'Ana' } },
        {
            restored: true,
            record: { body: 'Hello', readAt: NOON, updatedAt: NOON, updatedBy: nurse.id },
        },
    ]);
});

it('reads the folder afresh after a refused write is discarded, also during a sync', async () => {
    const store = await openTestStore(patient);
    await store.folder(patient.id).save(profile('mine'));
    await sync(store, { rejected: [{ type: 'profiles', id: patient.id, message: 'No' }] });
    await sync(store, async () => store.outbox.discard((await store.outbox.refused())[0]));

    await sync(store, ({ since }) => ({ changes: since ? [] : [pulledProfile('mine', NOON)] }));
    expect(await nameIn(store)).toBe('mine');
});
