import type { Database } from './database';

/** Begins the name of a value that holds text which someone has typed and not sent. */
export const DRAFT = 'draft/';

/** JSON values that belong to this account on this device, and are never synced. */
export interface DeviceValues {
    get: <Value>(name: string) => Promise<Value | null>;
    /** `null` removes it. */
    set: (name: string, value: unknown) => Promise<void>;
    namesFrom: (prefix: string) => Promise<string[]>;
}

export function deviceValues({ run, transaction }: Database): DeviceValues {
    const unwritten = new Map<string, unknown>();
    return {
        get: async <Value>(name: string) => {
            const query = 'SELECT body FROM device_values WHERE name = ?';
            const [row] = await run<{ body: string }>(query, [name]);
            return row ? (JSON.parse(row.body) as Value) : null;
        },
        // Typing can outrun the disk, so a write takes the newest value and leaves the next nothing to do.
        set: (name, value) => {
            unwritten.set(name, value);
            return transaction(async (run) => {
                if (!unwritten.has(name)) return undefined;
                const newest = unwritten.get(name);
                await (newest === null
                    ? run('DELETE FROM device_values WHERE name = ?', [name])
                    : run('REPLACE INTO device_values VALUES (?, ?)', [
                          name,
                          JSON.stringify(newest),
                      ]));
                return newest;
            }).then((written) => {
                if (unwritten.get(name) === written) unwritten.delete(name);
            });
        },
        namesFrom: async (prefix) => {
            const query = 'SELECT name FROM device_values WHERE name GLOB ?';
            return (await run<{ name: string }>(query, [`${prefix}*`])).map(({ name }) => name);
        },
    };
}
