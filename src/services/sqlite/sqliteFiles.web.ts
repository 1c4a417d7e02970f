import { deleteDatabaseAsync } from 'expo-sqlite';

import { openExpoConnection } from './expoConnection';
import type { SqliteFiles } from './sqlite';

const JUST_RELOADED = 'mendbeat-reloaded';

/**
 * The page before this one may not have let go of the files yet. SQLite's worker never recovers
 * from that, so the only way to try again is a new page.
 */
function reloadOnce(error: unknown): Promise<never> {
    if (sessionStorage.getItem(JUST_RELOADED)) throw error;
    sessionStorage.setItem(JUST_RELOADED, 'yes');
    location.reload();
    return new Promise(() => undefined);
}

export const sqliteFiles: SqliteFiles = {
    open: (name) => {
        // Otherwise a browser that is short of space may drop records that are not sent yet.
        void navigator.storage.persist();
        return openExpoConnection(name)
            .catch(reloadOnce)
            .finally(() => sessionStorage.removeItem(JUST_RELOADED));
    },
    erase: (name) => deleteDatabaseAsync(name),
};
