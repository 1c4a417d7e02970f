import { patientsModule } from 'server/patients/module';
import { newPatient } from 'test/support/accounts';
import { syncAs, weightChange } from 'test/support/changes';
import { startTestServer } from 'test/support/server';

let server, patient;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => (patient = await newPatient(server)));
afterEach(() => jest.restoreAllMocks());

function failOn(ids, fail) {
    jest.spyOn(patientsModule, 'afterWrite').mockImplementation(async (folder, changes) => {
        if (changes.some(({ record }) => ids.includes(record.id))) await fail(folder);
    });
}

test.each([
    ['throws', () => Promise.reject(new TypeError('A fault'))],
    ['breaks the transaction', ({ database }) => database.$client.query('SELECT 1 / 0')],
])('a hook that %s on some records refuses only those, until it is mended', async (_, fail) => {
    const { until: since } = await syncAs(patient, patient);
    const changes = [80, 81, 82, 83, 84, 85, 86].map((kg) => weightChange(patient, kg));
    const faulty = [changes[1], changes[6]];
    const ids = faulty.map(({ record }) => record.id);
    failOn(ids, fail);

    const { rejected, until } = await syncAs(patient, patient, { since, changes });
    expect(rejected.map(({ id }) => id)).toEqual(ids);
    expect(await syncAs(patient, patient, { since })).toMatchObject({
        changes: changes.filter((change) => !faulty.includes(change)),
        until,
    });

    jest.restoreAllMocks();
    await syncAs(patient, patient, { since: until, changes: faulty });
    expect((await syncAs(patient, patient, { since: until })).changes).toEqual(faulty);
});

test('an outage refuses nothing, so that the device sends it all again by itself', async () => {
    const change = weightChange(patient, 80);
    failOn([change.record.id], () => Promise.reject(new Error('Connection terminated')));
    const request = { since: 0, changes: [change] };
    expect((await patient.api.post(`patients/${patient.user.id}/sync`, request)).status).toBe(503);
});
