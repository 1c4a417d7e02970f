import { DAY } from 'domain/time/units';
import { bodyOf, link, newAccount } from 'test/support/accounts';
import { startTestServer } from 'test/support/server';
import { connect } from 'test/support/socket';

import { linkedPatient } from './linkedPatient';

let server;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const listOf = async ({ api }) => bodyOf(await api.get('patients')).patients;
const named = (letter) => ({ displayName: `Sample Patient ${letter}` });

test('the list holds linked patients only, gravest first, with one alert of each kind', async () => {
    const { nurse } = await linkedPatient(server, named('A'));
    const [wrote, low, urgent, left] = await Promise.all(
        [...'BCDE'].map((letter) => linkedPatient(server, named(letter), nurse)),
    );
    await linkedPatient(server, named('F'));
    await wrote.say('Hello');
    await low.measure('hr', { bpm: 42 });
    await low.measure('hr', { bpm: 41 });
    await urgent.measure('hr', { bpm: 121 });
    await left.patient.api.delete(`care-links/${left.careLink.id}`);

    expect(await listOf(nurse)).toMatchObject([
        { ...named('D'), alerts: [{ kind: 'urgent-reading' }] },
        { ...named('C'), alerts: [{ count: 2, reading: { values: { bpm: 41 } } }] },
        { ...named('B'), alerts: [{ kind: 'unread-messages' }] },
        { ...named('A'), alerts: [] },
    ]);
});

test('three urgent readings come before one old urgent alert with three warnings of its kind', async () => {
    const earlier = await linkedPatient(server, named('A'));
    const now = await linkedPatient(server, named('B'), earlier.nurse);
    const startedAt = new Date(server.clock.now() - 8 * DAY);
    for (const symptom of ['chestPain', 'dizzy', 'dizzy', 'dizzy']) {
        await earlier.save('training-sessions', { startedAt, symptoms: [symptom] });
    }
    for (const bpm of [130, 131, 132]) await now.measure('hr', { bpm });

    expect(await listOf(earlier.nurse)).toMatchObject([
        { ...named('B'), waiting: { urgent: 3, warning: 0, notice: 0 } },
        { ...named('A'), waiting: { urgent: 1, warning: 3, notice: 0 } },
    ]);
});

test('some of the list can be asked for, and never a patient who is not linked', async () => {
    const { nurse } = await linkedPatient(server, named('A'));
    const asked = [await linkedPatient(server, named('B'), nurse), await linkedPatient(server)];
    const read = (only) => nurse.api.get('patients', { params: { only } });
    const only = asked.map(({ patient }) => patient.user.id).join();
    expect(bodyOf(await read(only)).patients).toMatchObject([named('B')]);
    expect((await read('nobody')).status).toBe(422);
});

test('an open list is told of an alert, and not of an everyday write', async () => {
    const { nurse, measure, say } = await linkedPatient(server);
    const socket = await connect(server, nurse);
    // Frames keep their order, so all that a write caused has come once a later message has.
    async function isToldOf(bpm) {
        socket.frames.length = 0;
        await measure('hr', { bpm });
        await say('Done');
        await socket.next('message.new');
        return socket.frames.some(({ type }) => type === 'patient.changed');
    }
    expect([await isToldOf(130), await isToldOf(70)]).toEqual([true, false]);
    socket.close();
});

test('a patient who has not finished onboarding is listed without a week', async () => {
    const { nurse } = await linkedPatient(server);
    await link(await newAccount(server, 'patient'), nurse);
    expect((await listOf(nurse)).map(({ week }) => week)).toEqual([null, expect.any(Number)]);
});

test('a change is undelivered until the patient’s device shows that it holds it', async () => {
    const { patient, nurse, folder, save } = await linkedPatient(server);
    const sync = async (since) =>
        bodyOf(await patient.api.post(`${folder}/sync`, { since, changes: [] }));
    await save('tasks', { type: 'other', title: 'Walk', startAt: server.clock.now() }, nurse);
    expect(await listOf(nurse)).toMatchObject([{ changeUndelivered: true }]);

    const { until } = await sync(0);
    expect(await listOf(nurse)).toMatchObject([{ changeUndelivered: true }]);
    await sync(until);
    expect(await listOf(nurse)).toMatchObject([
        { changeUndelivered: false, lastSyncAt: expect.any(String) },
    ]);
});

test('the inbox holds the caller’s own threads with linked patients, unread first', async () => {
    const waiting = await linkedPatient(server, { ...named('A'), birthYear: 1948 });
    const { nurse } = waiting;
    const answered = await linkedPatient(server, named('B'), nurse);
    const left = await linkedPatient(server, named('C'), nurse);
    const shared = await linkedPatient(server, named('D'));
    await link(shared.patient, nurse);

    await waiting.say('Is a bath all right?');
    await answered.say('See you on Monday', nurse, answered.patient);
    await shared.say('For the other nurse');
    await left.say('Goodbye');
    await left.patient.api.delete(`care-links/${left.careLink.id}`);

    expect(bodyOf(await nurse.api.get('inbox')).threads).toMatchObject([
        {
            ...named('A'),
            birthYear: 1948,
            unread: 1,
            lastMessage: { body: 'Is a bath all right?' },
        },
        { ...named('B'), unread: 0, lastMessage: { senderId: nurse.user.id } },
    ]);
});
