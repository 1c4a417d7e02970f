import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';
import { createSignal } from 'src/utils/signal';
import { openTestStore } from 'test/support/store';

import { startSync } from '../sync/scheduler';

afterEach(() => jest.useRealTimers());

it('sends the first write with no wait, and those made meanwhile in one request', async () => {
    jest.useFakeTimers();
    const store = await openTestStore({ id: randomUUID(), role: 'patient' });
    const serverTime = new Date().toISOString();
    const reply = { changes: [], rejected: [], until: 1, more: false, epoch: 'first', serverTime };
    const requests = createSignal();
    const nextRequest = () => new Promise(requests.subscribe);
    const weigh = (kg) =>
        store.folder(store.owner.id).save(
            put('measurements', randomUUID(), {
                kind: 'weight',
                values: { kg },
                takenAt: serverTime,
            }),
        );

    const sync = startSync(store, { onFrame: createSignal().subscribe }, async (_, { changes }) => {
        const weights = changes.map(({ record }) => record.values.kg);
        if (weights.length) await new Promise((answer) => requests.emit({ weights, answer }));
        return reply;
    });
    await sync.now();

    const [first] = await Promise.all([nextRequest(), weigh(80)]);
    await weigh(81);
    await weigh(82);
    const [second] = await Promise.all([nextRequest(), first.answer()]);
    expect([first.weights, second.weights]).toEqual([[80], [81, 82]]);
    sync.stop();
});
