import type { Subscribe } from 'src/utils/signal';

import type { Credentials } from './credentials/credentials';
import type { SqliteFiles } from './sqlite/sqlite';
import type { TabLock } from './tab-lock/tabLock';

/** What the app needs from the phone or browser. An entry point hands it in. */
export interface Device {
    serverUrl: string;
    sqlite: SqliteFiles;
    credentials: Credentials;
    onWake: Subscribe;
    /** Only in a browser. */
    tabLock?: TabLock;
}
