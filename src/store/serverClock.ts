import { SECOND } from 'domain/time/units';

import type { DeviceValues } from './deviceValues';

/** The server's time, as well as the device can tell. Writes from two devices are ranked by it. */
export interface ServerClock {
    now: () => number;
    /** How many milliseconds the device's own clock was ahead at the last sync. */
    error: () => number;
    setTo: (serverTime: string) => Promise<void>;
}

const ERROR = 'clock-error';

export async function openServerClock(
    values: DeviceValues,
    deviceTime: () => number,
): Promise<ServerClock> {
    let saved = (await values.get<number>(ERROR)) ?? 0;
    let error = saved;
    return {
        now: () => deviceTime() - error,
        error: () => error,
        setTo: async (serverTime) => {
            error = deviceTime() - Date.parse(serverTime);
            // A smaller difference is the network's delay, and not worth a write to disk.
            if (Math.abs(error - saved) < 2 * SECOND) return;
            await values.set(ERROR, error);
            saved = error;
        },
    };
}
