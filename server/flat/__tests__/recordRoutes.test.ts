import { randomUUID } from 'node:crypto';

import { newPatient } from 'test/support/accounts';
import { syncAs, weightChange } from 'test/support/changes';
import { startTestServer } from 'test/support/server';

let server, patient, folder;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
    patient = await newPatient(server);
    folder = `patients/${patient.user.id}`;
});

const list = async (params) => (await patient.api.get(`${folder}/measurements`, { params })).data;

test('a record is put with its own fields alone, listed, and deleted', async () => {
    const id = randomUUID();
    const reading = { kind: 'hr', values: { bpm: 64 }, takenAt: '2026-02-01T09:00:00+01:00' };
    const path = `${folder}/measurements/${id.toUpperCase()}`;

    const { data } = await patient.api.put(path, { ...reading, updatedAt: server.clock.now() });
    expect(data).toMatchObject({
        ...reading,
        id,
        takenAt: '2026-02-01T08:00:00.000Z',
        createdBy: patient.user.id,
    });
    expect(await list()).toEqual({ records: [data], next: null });

    expect((await patient.api.delete(path)).status).toBe(204);
    expect((await list()).records).toEqual([]);
});

test('a list is narrowed by time and topic, and paged without gaps where times are equal', async () => {
    const onDay = (day) => weightChange(patient, 80, { takenAt: `2026-02-0${day}T08:00:00.000Z` });
    const wanted = [2, 2, 2, 2, 3].map(onDay);
    const pulse = weightChange(patient, 0, { ...onDay(2).record, kind: 'hr', values: { bpm: 60 } });
    await syncAs(patient, patient, { changes: [onDay(1), ...wanted, onDay(4), pulse] });

    const params = {
        from: '2026-02-02T08:00:00Z',
        to: '2026-02-04T08:00:00Z',
        topic: 'weight',
        limit: 2,
    };
    const pages = [await list(params)];
    while (pages.at(-1).next) pages.push(await list({ ...params, after: pages.at(-1).next }));

    const ids = pages.flatMap(({ records }) => records.map(({ id }) => id));
    expect(pages).toHaveLength(3);
    expect(ids.sort()).toEqual(wanted.map(({ record }) => record.id).sort());
});

test('the name in a profile becomes the account’s name', async () => {
    const profile = { displayName: 'Sample Patient B', birthYear: 1950, eventDate: '2026-01-02' };
    await patient.api.put(`${folder}/profiles/${patient.user.id}`, {
        ...profile,
        updatedAt: server.clock.now(),
    });
    expect((await patient.api.get('me')).data.displayName).toBe('Sample Patient B');
});
