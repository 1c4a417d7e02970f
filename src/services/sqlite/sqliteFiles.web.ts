import { deleteDatabaseAsync } from 'expo-sqlite';

import { openExpoConnection } from './expoConnection';
import type { SqliteFiles } from './sqlite';

/**
 * After a reload, the last page's SQLite worker can hold its files for seconds more. A new worker
 * that meets them locked never recovers.
 */
async function waitForFiles(): Promise<void> {
    const watcher = new Worker(new URL('./filesFree.worker', window.location.href));
    await new Promise((resolve) => (watcher.onmessage = watcher.onerror = resolve));
    watcher.terminate();
}

let filesFree: Promise<void> | undefined;

export const sqliteFiles: SqliteFiles = {
    open: async (name) => {
        // Otherwise a browser that is short of space may drop records that are not sent yet.
        void navigator.storage.persist();
        await (filesFree ??= waitForFiles());
        return openExpoConnection(name);
    },
    erase: async (name) => {
        await (filesFree ??= waitForFiles());
        await deleteDatabaseAsync(name);
    },
};
