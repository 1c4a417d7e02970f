import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { createQueue } from 'src/utils/queue';
import { createSignal } from 'src/utils/signal';
import { openSqlite } from 'test/support/store';

/** A browser whose tabs share locks, channels and one account's values on `disk`. */
export function createFakeBrowser() {
    const disk = new Map();
    const locks = new Map();
    const sent = createSignal();

    function withLock(name, job) {
        if (!locks.has(name)) locks.set(name, createQueue());
        return locks.get(name)(job);
    }

    /** The tab hears nothing from the others until `awake` resolves. */
    function openTab(awake = Promise.resolve()) {
        const tab = {
            channel: (name) => ({
                send: (message) => sent.emit({ from: tab, name, message }),
                subscribe: (listener) =>
                    sent.subscribe((one) => {
                        if (one.from !== tab && one.name === name)
                            void awake.then(() => listener(one.message));
                    }),
            }),
            withLock,
            holdNewLock: (prefix) =>
                new Promise((held) => {
                    const name = prefix + randomUUID();
                    withLock(name, () => new Promise((release) => held({ name, release })));
                }),
            openSqlite: async () => openSqlite(),
            valuesOf: () => ({
                get: async (name) => disk.get(name) ?? null,
                set: async (name, value) =>
                    void (value === null ? disk.delete(name) : disk.set(name, value)),
                // Other tabs go on working while this answer is on its way.
                namesFrom: (prefix) =>
                    nextTurn([...disk.keys()].filter((name) => name.startsWith(prefix))),
                erase: async () => disk.clear(),
            }),
            fileLock: { hasFiles: async () => false, onAcquired: () => undefined },
        };
        return tab;
    }

    return { disk, openTab };
}
