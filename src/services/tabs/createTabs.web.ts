import * as stored from 'idb-keyval';

import { createSignal } from 'src/utils/signal';

import { createFileLock } from './fileLock';
import type { SharedValues, TabChannel, Tabs } from './tabs';

function valuesOf(accountId: string): SharedValues {
    const keyOf = (name: string): string => `${accountId}/${name}`;
    const keysFrom = async (prefix: string): Promise<string[]> =>
        (await stored.keys<string>()).filter((key) => key.startsWith(keyOf(prefix)));
    return {
        get: async <Value>(name: string) => (await stored.get<Value>(keyOf(name))) ?? null,
        set: (name, value) =>
            value === null ? stored.del(keyOf(name)) : stored.set(keyOf(name), value),
        namesFrom: async (prefix) =>
            (await keysFrom(prefix)).map((key) => key.slice(keyOf('').length)),
        erase: async () => stored.delMany(await keysFrom('')),
    };
}

export function createTabs(): Tabs | undefined {
    const broadcast = new BroadcastChannel('mendbeat-tabs');
    const heard = createSignal<{ name: string; message: unknown }>();
    broadcast.onmessage = ({ data }) => heard.emit(data as { name: string; message: unknown });

    return {
        channel: <Message>(name: string): TabChannel<Message> => ({
            send: (message) => broadcast.postMessage({ name, message }),
            subscribe: (listener) =>
                heard.subscribe((sent) => sent.name === name && listener(sent.message as Message)),
        }),
        withLock: async (name, job) => await navigator.locks.request(name, job),
        holdNewLock: (prefix) =>
            new Promise((held) => {
                const name = prefix + crypto.randomUUID();
                void navigator.locks.request(
                    name,
                    () => new Promise<void>((release) => held({ name, release })),
                );
            }),
        openSqlite: async () => {
            // Otherwise a browser that is short of space may drop writes that are not sent yet.
            void navigator.storage.persist();
            // Fetched only now, so that a patient never has to.
            return (await import('../sqlite/memorySqlite')).openMemorySqlite();
        },
        valuesOf,
        fileLock: createFileLock(),
    };
}
