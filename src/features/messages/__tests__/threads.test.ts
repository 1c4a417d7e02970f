import { randomUUID } from 'node:crypto';

import { messageWrite } from 'test/support/messages';
import { openTestStore } from 'test/support/store';

import { bubblesOf } from '../bubbles';
import { readThread, THREAD_PAGE } from '../threads';

const [patientId, nurseId] = [randomUUID(), randomUUID()];
let store, records;

beforeEach(async () => {
    store = await openTestStore({ id: patientId, role: 'patient' });
    records = store.folder(patientId);
});
afterEach(() => store.close());

async function receive(count, readAt) {
    for (let sent = 0; sent < count; sent += 1) {
        const { id, fields } = messageWrite(patientId, nurseId, patientId, `Note ${sent}`);
        // A server whose clock is far ahead of this device's.
        const sentAt = new Date(Date.UTC(2090, 0, 1, 0, sent)).toISOString();
        await store.messageQueue.receive({ ...fields, id, patientId, sentAt, readAt });
    }
}

test('a long thread opens on its latest page', async () => {
    await receive(THREAD_PAGE + 1, '2090-02-01T00:00:00.000Z');
    const { messages, hasEarlier } = await readThread(records, nurseId, patientId);
    expect([messages.length, messages[0].body, hasEarlier]).toEqual([
        THREAD_PAGE,
        `Note ${THREAD_PAGE}`,
        true,
    ]);
});

test('it reaches back to the first unread message, however many there are', async () => {
    await receive(2 * THREAD_PAGE + 5, null);
    const { messages, hasEarlier } = await readThread(records, nurseId, patientId);
    expect([messages.length, hasEarlier]).toEqual([2 * THREAD_PAGE + 5, false]);
});

test('unsent messages come last whatever the clocks say, and a refused one keeps its text', async () => {
    await receive(1, null);
    await records.save(
        ...['First', 'Second'].map((body) => messageWrite(patientId, patientId, nurseId, body)),
    );
    await store.outbox.refuse((await store.outbox.ofType('messages'))[0], 'No longer linked');

    const { messages } = await readThread(records, nurseId, patientId);
    const bubbles = bubblesOf(messages, await store.outbox.ofType('messages'), patientId);
    expect(bubbles.map(({ state, message }) => [state, message.body])).toEqual([
        ['received', 'Note 0'],
        ['undeliverable', 'First'],
        ['pending', 'Second'],
    ]);
});
