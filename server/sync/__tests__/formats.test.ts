import { CLOSE_OTHER_FORMAT } from 'domain/messages/frames';
import { RECORD_FORMAT } from 'domain/records/format';
import { readRecords } from 'server/records/readRecords';
import { newPatient } from 'test/support/accounts';
import { syncAs, weightChange } from 'test/support/changes';
import { startTestServer } from 'test/support/server';
import { dial } from 'test/support/socket';

let server, patient;
beforeAll(async () => {
    server = await startTestServer();
    patient = await newPatient(server);
});
afterAll(() => server.stop());

test.each([
    ['release 1.0.0', true, 'app-outdated'],
    ['an older format', { format: RECORD_FORMAT - 1 }, 'app-outdated'],
    ['a newer format', { format: RECORD_FORMAT + 1 }, 'server-outdated'],
])('a sync from %s gets 426, and nothing is stored or pulled', async (_, asStored, code) => {
    const patientId = patient.user.id;
    const request = { since: 0, asStored, changes: [weightChange(patient, 80)] };
    const { status, data } = await patient.api.post(`patients/${patientId}/sync`, request);

    expect([status, data]).toEqual([426, { code, message: expect.stringMatching(/out of date/) }]);
    expect(await readRecords({ ...server, patientId }, 'measurements')).toEqual([]);
});

test('a plain API client names no format, and is told the server’s', async () => {
    expect(await syncAs(patient, patient, { asStored: undefined })).toMatchObject({
        format: RECORD_FORMAT,
        changes: [{ type: 'profiles' }],
    });
});

test('the socket answers with its format, and closes on any other', async () => {
    const [same, other] = [await dial(server), await dial(server)];
    same.send({ type: 'auth', token: patient.accessToken, format: RECORD_FORMAT });
    other.send({ type: 'auth', token: patient.accessToken, format: RECORD_FORMAT + 1 });

    expect(await same.next('ready')).toEqual({ type: 'ready', format: RECORD_FORMAT });
    expect(await other.closed).toBe(CLOSE_OTHER_FORMAT);
    expect(other.frames).toEqual([{ type: 'format.refused', format: RECORD_FORMAT }]);
    same.close();
});
