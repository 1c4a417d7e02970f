import { randomUUID } from 'node:crypto';

import { FormatMismatch } from 'domain/records/format';
import { TYPE_NAMES } from 'domain/records/registry';
import { isEditable } from 'domain/records/unknownParts';
import { put } from 'domain/records/writes';
import { withFolder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';
import { storeChanges } from 'server/records/storeRows';
import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { seedHistory } from 'test/support/seed';
import { startTestServer } from 'test/support/server';
import { openSqlite, openTestStore } from 'test/support/store';

import { openStore } from '../store';

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

async function syncedPhone() {
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    const patientId = patient.user.id;
    await link(patient, nurse);
    await seedHistory(server, patient, nurse, 14);
    const store = await openTestStore(patient.user);
    const sync = (alter = (reply) => reply) =>
        store.replica.sync(patientId, async (_, request) =>
            alter(bodyOf(await patient.api.post(`patients/${patientId}/sync`, request))),
        );
    await sync();
    return {
        store,
        sync,
        records: store.folder(patientId),
        onServer: async (type, id) =>
            (await readRecords({ ...server, patientId }, type, { ids: [id] }))[0],
        storeOnServer: (type, record) =>
            withFolder(server, patientId, (folder) => storeChanges(folder, [{ type, record }])),
        isFlagged: async () => {
            const query = 'SELECT app_outdated FROM folders WHERE patient_id = $1';
            return (await server.database.$client.query(query, [patientId])).rows[0].app_outdated;
        },
    };
}

const monthly = ({ regimen, ...change }) => ({
    ...change,
    regimen: { ...regimen, dosing: { ...regimen.dosing, repeat: { kind: 'monthly', every: 1 } } },
});

it.each([
    ['repeat', 'regimens', (record) => ({ type: 'regimens', record: monthly(record) })],
    [
        'reading',
        'measurements',
        (record) => ({ type: 'measurements', record: { ...record, kind: 'ecg' } }),
    ],
    ['record', 'tasks', (record) => ({ type: 'vaccinations', record })],
])(
    'takes in nothing from an unknown kind of %s on, and keeps its writes',
    async (_, like, later) => {
        const { store, records, sync, onServer, isFlagged } = await syncedPhone();
        const [known] = await records.list(like);
        const withUnknown = (reply) => ({ ...reply, changes: [...reply.changes, later(known)] });
        await expect(sync(withUnknown)).rejects.toMatchObject({ outdated: 'app-outdated' });

        const takenAt = new Date().toISOString();
        const weight = put('measurements', randomUUID(), {
            kind: 'weight',
            values: { kg: 80 },
            takenAt,
        });
        await records.save(weight);
        await expect(sync(withUnknown)).rejects.toThrow(FormatMismatch);
        expect(await records.get(like, known.id)).toEqual(known);
        expect(await store.outbox.count()).toEqual({ waiting: 1, refused: 0 });
        expect([await onServer('measurements', weight.id), await isFlagged()]).toEqual([
            undefined,
            true,
        ]);

        await sync();
        expect(await onServer('measurements', weight.id)).toMatchObject({ values: { kg: 80 } });
        expect(await isFlagged()).toBe(false);
    },
);

it('shows a medicine with an unknown field, and does not erase the field by renaming it', async () => {
    const { records, sync, storeOnServer, onServer } = await syncedPhone();
    const medicine = { ...(await records.list('medicines'))[0], storeCold: true };
    await storeOnServer('medicines', medicine);
    await sync();

    const renamed = put('medicines', medicine.id, { ...medicine, name: 'Renamed' });
    await expect(records.save(renamed)).rejects.toThrow(FormatMismatch);
    await sync();
    expect(await records.get('medicines', medicine.id)).toEqual(medicine);
    expect(await onServer('medicines', medicine.id)).toEqual(medicine);
});

it('finds nothing unknown in what this release stores', async () => {
    const entries = await (await syncedPhone()).records.entries(TYPE_NAMES);
    expect(entries.length).toBeGreaterThan(100);
    expect(entries.filter((entry) => !isEditable(entry))).toEqual([]);
});

it('does not open a database that a later release has migrated', async () => {
    const sqlite = openSqlite();
    await sqlite.script('PRAGMA user_version = 999');
    const owner = { id: randomUUID(), role: 'patient' };
    await expect(openStore(sqlite, owner, Date.now)).rejects.toThrow(FormatMismatch);
});
