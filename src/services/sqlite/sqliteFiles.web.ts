import { deleteDatabaseAsync } from 'expo-sqlite';

import { openExpoConnection } from './expoConnection';
import type { SqliteFiles } from './sqlite';

export const sqliteFiles: SqliteFiles = {
    open: (name) => {
        // Otherwise a browser that is short of space may drop records that are not sent yet.
        void navigator.storage.persist();
        return openExpoConnection(name);
    },
    erase: (name) => deleteDatabaseAsync(name),
};
