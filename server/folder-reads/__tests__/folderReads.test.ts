import { randomUUID } from 'node:crypto';

import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { at, day } from 'test/support/agenda';
import { syncAs } from 'test/support/changes';
import { messageWrite } from 'test/support/messages';
import { startTestServer } from 'test/support/server';
import { runScript } from 'test/support/serverProcess';
import { connect } from 'test/support/socket';

import { recordRead } from '../folderReads';

let server, patient, nurse, patientId, folder;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
    server.clock.set(at('12:00'));
    [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server, 'Ana Ruiz')]);
    await link(patient, nurse);
    patientId = patient.user.id;
    folder = `patients/${patientId}`;
});

const listed = async (params) =>
    bodyOf(await patient.api.get(`${folder}/folder-reads`, { params }));
const byNurse = (date) => ({
    day: date,
    professionalId: nurse.user.id,
    professionalName: 'Ana Ruiz',
});

async function readOnSocket() {
    const { id, fields } = messageWrite(patientId, patientId, nurse.user.id, 'Hello');
    await patient.api.put(`${folder}/messages/${id}`, { ...fields, updatedAt: server.clock.now() });
    const socket = await connect(server, nurse);
    socket.send({ type: 'message.read', patientId, messageId: id });
    await socket.next('message.read');
    socket.close();
}

test.each([
    ['a sync', () => syncAs(nurse, patient)],
    ['a list', () => nurse.api.get(`${folder}/measurements`)],
    ['the overview', () => nurse.api.get(`${folder}/overview`)],
    [
        'a write',
        () =>
            nurse.api.put(`${folder}/medicines/${randomUUID()}`, {
                name: 'Aspirin',
                updatedAt: at('12:00'),
            }),
    ],
    ['a message read on the socket', readOnSocket],
])('%s is recorded', async (_, read) => {
    await read();
    expect(await listed()).toEqual({ reads: [byNurse(day())], next: null });
});

test('the patient, the Patient List and someone who is turned away are not', async () => {
    await syncAs(patient, patient);
    await nurse.api.get('patients');
    await (await newProfessional(server)).api.get(`${folder}/measurements`);
    expect((await listed()).reads).toEqual([]);
});

test('each of the patient’s days is listed once, and outlasts the professional’s account', async () => {
    for (const time of [at('12:00'), at('23:50'), at('00:00', 1), at('00:05', 1)]) {
        server.clock.set(time);
        await syncAs(nurse, patient);
    }
    bodyOf(await nurse.api.delete('me', { data: { password: nurse.password } }));
    expect((await listed()).reads).toEqual([byNurse(day(1)), byNurse(day())]);
});

test('a long history comes in pages', async () => {
    const daysAgo = Array.from({ length: 150 }, (_, count) => -count);
    for (const count of daysAgo) {
        await recordRead({ ...server, patientId, now: at('12:00', count) }, nurse.user.id);
    }
    const first = await listed();
    const second = await listed({ before: first.next });
    expect([...first.reads, ...second.reads]).toEqual(daysAgo.map((count) => byNurse(day(count))));
    expect(second.next).toBeNull();
});

test('the clinic’s command lists them by patient or by professional', async () => {
    await syncAs(nurse, patient);
    const admin = (email) =>
        runScript('server/admin/main.ts', ['folder-reads', email], {
            DATABASE_URL: server.databaseUrl,
        });
    const output = `day,patient,professionalName,professional\n${day()},${patient.email},Ana Ruiz,${nurse.email}`;
    expect(
        await Promise.all(
            [patient.email, nurse.email.toUpperCase(), 'nobody@example.org'].map(admin),
        ),
    ).toEqual([
        { failed: false, output },
        { failed: false, output },
        { failed: true, output: 'No account has the address nobody@example.org.' },
    ]);
});
