import type { Database } from './database';

/** JSON values that belong to this account on this device, and are never synced. */
export interface DeviceValues {
    get: <Value>(name: string) => Promise<Value | null>;
    /** `null` removes it. */
    set: (name: string, value: unknown) => Promise<void>;
}

export function deviceValues({ run }: Database): DeviceValues {
    return {
        get: async <Value>(name: string) => {
            const query = 'SELECT body FROM device_values WHERE name = ?';
            const [row] = await run<{ body: string }>(query, [name]);
            return row ? (JSON.parse(row.body) as Value) : null;
        },
        set: async (name, value) => {
            await (value === null
                ? run('DELETE FROM device_values WHERE name = ?', [name])
                : run('REPLACE INTO device_values VALUES (?, ?)', [name, JSON.stringify(value)]));
        },
    };
}
