import { type Airwaves, createStrap } from 'test/fakes/strap';

import type { MonitorSource } from '../monitorSource';

export const flush = (ms = 10) => jest.advanceTimersByTimeAsync(ms);

export async function searchOnce(source: MonitorSource) {
    const events = [];
    const stop = source.search((event) => events.push(event));
    await flush();
    stop();
    return events;
}

/** What the session counts on from every adapter. */
export function keepsTheContract(source: MonitorSource, tuneTo: (air: Airwaves) => void) {
    let air, strap, closers;

    function connect() {
        const events = [];
        const close = source.connect(strap.id, (event) => events.push(event));
        closers.push(close);
        return { events, close };
    }

    beforeEach(async () => {
        jest.useFakeTimers();
        strap = createStrap();
        air = { straps: [strap, createStrap('theirs')], powered: true };
        closers = [];
        tuneTo(air);
        await searchOnce(source);
    });

    afterEach(async () => {
        closers.forEach((close) => close());
        await flush(10_000);
        jest.useRealTimers();
    });

    test('a search finds a strap, with its name', async () => {
        const [first] = await searchOnce(source);
        expect(first).toMatchObject({
            type: 'found',
            monitor: { sourceId: source.id, id: 'ours', name: 'Strap ours' },
        });
    });

    test('a search and a connection each say when Bluetooth is off', async () => {
        air.powered = false;
        const { events } = connect();
        expect(await searchOnce(source)).toEqual([{ type: 'failed', fault: 'bluetoothOff' }]);
        expect(events).toEqual([{ type: 'failed', fault: 'bluetoothOff' }]);
    });

    test('a connection brings the battery level and each packet as it was sent', async () => {
        const { events } = connect();
        expect(events).toEqual([]);
        await flush();
        strap.send(0x16, 0x4e, 0x1b, 0x03, 0xff, 0x03);
        await flush();
        expect(events).toEqual([
            { type: 'connected' },
            { type: 'battery', percent: 80 },
            { type: 'packet', bytes: Uint8Array.of(0x16, 0x4e, 0x1b, 0x03, 0xff, 0x03) },
        ]);
        expect(air.straps[1].attempts).toBe(0);
    });

    test('a strap with only the Heart Rate service works', async () => {
        strap.battery = null;
        const { events } = connect();
        await flush();
        strap.beat(70);
        await flush();
        expect(events.map(({ type }) => type)).toEqual(['connected', 'packet']);
    });

    test('a drop is told once, and a new connection then brings packets again', async () => {
        const first = connect();
        await flush();
        strap.switchOff();
        await flush();
        strap.switchOn();
        const second = connect();
        await flush();
        strap.beat(70);
        await flush();
        expect(first.events.slice(2)).toEqual([{ type: 'failed', fault: 'unreachable' }]);
        expect(second.events.map(({ type }) => type)).toEqual(['connected', 'battery', 'packet']);
    });

    test('an attempt on a strap that is off fails once, and is not repeated', async () => {
        strap.switchOff();
        const { events } = connect();
        await flush(30_000);
        expect(events).toEqual([{ type: 'failed', fault: 'unreachable' }]);
        expect(strap.attempts).toBe(1);
    });

    test('our own stop is not taken for a drop, by that connection or the next', async () => {
        const first = connect();
        await flush();
        first.close();
        const second = connect();
        await flush(2000);
        expect([...first.events, ...second.events]).not.toContainEqual(
            expect.objectContaining({ type: 'failed' }),
        );
        expect(strap.connection?.notify).toBeDefined();
    });

    test('closing at any point of an attempt frees the strap and ends the events', async () => {
        for (let turns = 0; turns < 120; turns += 1) {
            const { events, close } = connect();
            for (let turn = 0; turn < turns; turn += 1) await Promise.resolve();
            close();
            const told = events.length;
            await flush(2000);
            expect({ turns, connection: strap.connection, told: events.length }).toEqual({
                turns,
                connection: null,
                told,
            });
        }
        expect(strap.attempts).toBeGreaterThan(0);
    });
}
