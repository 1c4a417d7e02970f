import { newPatient } from 'test/support/accounts';
import { startTestServer } from 'test/support/server';

let server;
let patient;

beforeAll(async () => {
    server = await startTestServer();
    patient = await newPatient(server);
});
afterAll(() => server.stop());

function send(kind, values) {
    const now = server.clock.now();
    const path = `patients/${patient.user.id}/measurements/${crypto.randomUUID()}`;
    return patient.api.put(path, {
        kind,
        values,
        takenAt: now,
        source: 'manual',
        synced: false,
        updatedAt: now,
    });
}

test.each([
    ['weight', 'kg', 30, 29.9, {}],
    ['weight', 'kg', 250, 250.1, {}],
    ['bp', 'systolic', 70, 69, { diastolic: 50 }],
    ['bp', 'systolic', 250, 251, { diastolic: 50 }],
    ['bp', 'systolic', 91, 90, { diastolic: 90 }],
    ['bp', 'diastolic', 40, 39, { systolic: 200 }],
    ['bp', 'diastolic', 150, 151, { systolic: 200 }],
    ['hr', 'bpm', 30, 29, {}],
    ['hr', 'bpm', 220, 221, {}],
    ['smoking', 'cigarettes', 0, -1, {}],
    ['smoking', 'cigarettes', 100, 101, {}],
    ['smoking', 'cigarettes', 0, null, {}],
])('for %s the server takes a %s of %s and refuses %s', async (kind, name, good, bad, rest) => {
    expect(await send(kind, { ...rest, [name]: good })).toMatchObject({
        status: 200,
        data: { values: { [name]: good }, synced: true },
    });
    expect(await send(kind, { ...rest, [name]: bad })).toMatchObject({
        status: 422,
        data: { field: `values.${name}` },
    });
});
