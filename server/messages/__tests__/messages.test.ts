import { randomUUID } from 'node:crypto';

import { link, newPatient, newProfessional } from 'test/support/accounts';
import { startTestServer } from 'test/support/server';
import { connect } from 'test/support/socket';

let server, patient, nurse, careLink, phone, portal;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
    [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    careLink = await link(patient, nurse);
    [phone, portal] = await Promise.all([connect(server, patient), connect(server, nurse)]);
});

const messageTo = ({ user }, body, clientId = randomUUID()) => ({
    type: 'message.send',
    clientId,
    recipientId: user.id,
    body,
});
const thread = async () =>
    (await patient.api.get(`patients/${patient.user.id}/messages`)).data.records;

test('a message reaches both sides with the server’s time, and keeps when it was written', async () => {
    const frame = {
        ...messageTo(nurse, ' Is a walk all right? '),
        writtenAt: '2026-01-05T09:00:00.000Z',
    };
    const before = server.clock.now().getTime();
    phone.send(frame);

    const { message } = await portal.next('message.new');
    expect(message).toMatchObject({
        id: frame.clientId,
        threadPatientId: patient.user.id,
        senderId: patient.user.id,
        body: 'Is a walk all right?',
        createdAt: frame.writtenAt,
        readAt: null,
    });
    expect(Date.parse(message.sentAt)).toBeGreaterThanOrEqual(before);
    expect((await phone.next('message.new')).message).toEqual(message);
});

test.each([
    ['a UUID', randomUUID()],
    ['any other text', 'draft-1'],
])('a repeat is answered and stored once when its clientId is %s', async (_, clientId) => {
    portal.send(messageTo(patient, 'Good morning', clientId));
    const first = await portal.next('message.new');
    portal.send(messageTo(patient, 'Changed on the way', clientId));

    expect(await portal.next('message.new')).toEqual(first);
    expect(await thread()).toEqual([first.message]);
});

test('messages sent without waiting arrive in order, the longest too', async () => {
    const bodies = [...Array.from({ length: 30 }, (_, n) => `Message ${n}`), '心'.repeat(4000)];
    for (const body of bodies) phone.send(messageTo(nurse, body));

    for (const body of bodies) expect((await portal.next('message.new')).message.body).toBe(body);
    expect((await thread()).map(({ body }) => body)).toEqual(bodies);
});

test('only the recipient marks a message read, and the first time stays', async () => {
    phone.send(messageTo(nurse, 'Hello'));
    const { id: messageId } = (await portal.next('message.new')).message;
    const read = { type: 'message.read', patientId: patient.user.id, messageId };

    phone.send(read);
    expect(await phone.next('message.refused')).toMatchObject({ messageId });

    portal.send(read);
    portal.send(read);
    const { message } = await phone.next('message.read');
    expect(message.readAt).toEqual(expect.any(String));
    expect((await portal.next('message.read')).message).toEqual(message);
    expect((await portal.next('message.read')).message).toEqual(message);
});

test.each([
    ['   ', 'Type a message'],
    ['x'.repeat(4001), 'Use 4000 characters or fewer'],
])('a message that cannot be stored is refused with its reason (%#)', async (body, reason) => {
    const frame = messageTo(nurse, body);
    phone.send(frame);
    expect(await phone.next('message.refused')).toMatchObject({
        messageId: frame.clientId,
        reason,
    });
});

test('after a revocation neither side can write, but a delivered message is still confirmed', async () => {
    const delivered = messageTo(nurse, 'Thank you');
    phone.send(delivered);
    await phone.next('message.new');
    await patient.api.delete(`care-links/${careLink.id}`);

    phone.send(messageTo(nurse, 'Are you there?'));
    portal.send(messageTo(patient, 'Are you there?'));
    phone.send(delivered);

    expect((await phone.next('message.refused')).reason).toMatch(/no longer in your care team/);
    expect((await portal.next('message.refused')).reason).toMatch(/do not have access/);
    expect((await phone.next('message.new')).message.id).toBe(delivered.clientId);
    expect(await thread()).toHaveLength(1);
});

test('a stored message can be neither edited nor deleted', async () => {
    phone.send(messageTo(nurse, 'As first written'));
    const { message } = await phone.next('message.new');
    const path = `patients/${patient.user.id}/messages/${message.id}`;

    for (const { api } of [patient, nurse]) {
        await api.put(path, { ...message, body: 'Edited', updatedAt: server.clock.now() });
        expect((await api.delete(path)).status).toBe(403);
    }
    expect(await thread()).toEqual([message]);
});

test('a clientId that is no UUID comes back with its message', async () => {
    phone.send(messageTo(nurse, 'Hello', 'draft-2'));
    expect((await phone.next('message.new')).message.clientId).toBe('draft-2');
});

test('a frame that lacks an id is refused with the reason', async () => {
    phone.send(messageTo(nurse, 'Hello', null));
    phone.send({ type: 'message.read', messageId: randomUUID() });
    expect((await phone.next('message.refused')).reason).toContain('clientId');
    expect((await phone.next('message.refused')).reason).toContain('patientId');
});
