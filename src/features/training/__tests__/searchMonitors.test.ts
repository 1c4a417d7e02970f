import { createSimulatedStrap } from 'dev/strap/simulatedStrap';

import { NO_SEARCH, searchMonitors } from '../searchMonitors';

jest.useFakeTimers();

async function searchFor(seconds, source, asked = false) {
    let latest = NO_SEARCH;
    const stop = searchMonitors([source], asked, {
        onChange: (search) => (latest = search),
        onPick: jest.fn(),
    });
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    stop();
    expect(jest.getTimerCount()).toBe(0);
    return latest;
}

test('a strap that keeps advertising is listed once', async () => {
    expect(await searchFor(5, createSimulatedStrap().source)).toMatchObject({
        nearby: [{ rssi: -55 }],
        looking: 1,
        fault: null,
    });
});

test('a search that finds nothing ends, and says so', async () => {
    const strap = createSimulatedStrap();
    strap.adjust({ mode: 'off' });
    expect(await searchFor(15, strap.source)).toEqual({
        nearby: [],
        looking: 0,
        fault: 'unreachable',
    });
});

test('permission is requested only after a tap, and a refusal is told', async () => {
    const requestPermission = jest.fn().mockResolvedValue('denied');
    const source = {
        ...createSimulatedStrap().source,
        permission: async () => 'undecided',
        requestPermission,
    };
    expect(await searchFor(5, source)).toEqual(NO_SEARCH);
    expect(requestPermission).not.toHaveBeenCalled();
    expect(await searchFor(5, source, true)).toEqual({ nearby: [], looking: 0, fault: 'denied' });
});
