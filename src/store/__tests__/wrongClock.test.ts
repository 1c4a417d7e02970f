import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';
import { DAY, HOUR, MINUTE } from 'domain/time/units';
import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { syncAs } from 'test/support/changes';
import { startTestServer } from 'test/support/server';
import { openTestStore } from 'test/support/store';

let server, patient, nurse, store, clockError;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
    [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    clockError = 3 * DAY;
    store = await openTestStore(patient.user, () => onPhone().getTime());
});

const onPhone = (ago = 0) => new Date(server.clock.now().getTime() + clockError - ago);
const hoursAgo = (at) => Math.round((server.clock.now() - Date.parse(at) + MINUTE) / HOUR);
const sync = () =>
    store.replica.sync(patient.user.id, (_, request) => syncAs(patient, patient, request));
const save = (type, fields) => store.folder(patient.user.id).save(put(type, randomUUID(), fields));
const read = async (path) => bodyOf(await nurse.api.get(`patients/${patient.user.id}/${path}`));

test.each([
    ['is still ahead', 3 * DAY, 2],
    ['has been put right', 0, 0],
])('an urgent reading reaches the care team from a phone whose date %s', async (_, left, ago) => {
    const values = { systolic: 230, diastolic: 130 };
    await save('measurements', { kind: 'bp', values, takenAt: onPhone(2 * HOUR).toISOString() });
    clockError = left;
    await sync();

    expect((await read('overview')).alerts).toMatchObject([{ severity: 'urgent' }]);
    const { records } = await read('measurements');
    expect(records.map(({ takenAt }) => hoursAgo(takenAt))).toEqual([ago]);
    expect(records).toMatchObject(await store.folder(patient.user.id).list('measurements'));
    expect(await store.outbox.count()).toEqual({ waiting: 0, refused: 0 });
});

test('so does a session with chest pain, which keeps its length', async () => {
    await sync();
    const [startedAt, endedAt] = [onPhone(HOUR).toISOString(), onPhone().toISOString()];
    await save('training-sessions', { startedAt, endedAt, symptoms: ['chestPain'] });
    await sync();

    expect((await read('overview')).alerts).toMatchObject([{ severity: 'urgent' }]);
    const [session] = (await read('training-sessions')).records;
    expect([session.startedAt, session.endedAt].map(hoursAgo)).toEqual([1, 0]);
});
