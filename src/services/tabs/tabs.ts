import type { Subscribe } from 'src/utils/signal';

import type { Sqlite } from '../sqlite/sqlite';
import type { FileLock } from './fileLock';

/** Reaches every tab but the one that sends. */
export interface TabChannel<Message> {
    send: (message: Message) => void;
    subscribe: Subscribe<Message>;
}

/** One account's values on disk, the same for every tab. */
export interface SharedValues {
    get: <Value>(name: string) => Promise<Value | null>;
    /** `null` removes it. */
    set: (name: string, value: unknown) => Promise<void>;
    namesFrom: (prefix: string) => Promise<string[]>;
    erase: () => Promise<void>;
}

/** What lets several tabs of one browser work side by side. */
export interface Tabs {
    channel: <Message>(name: string) => TabChannel<Message>;
    /** Waits until no tab holds the lock of this name, and holds it during `job`. */
    withLock: <Result>(name: string, job: () => Promise<Result>) => Promise<Result>;
    /** Takes a lock with a new name, until it is released or the tab closes. */
    holdNewLock: (prefix: string) => Promise<{ name: string; release: () => void }>;
    /** A database in this tab's memory. */
    openSqlite: () => Promise<Sqlite>;
    valuesOf: (accountId: string) => SharedValues;
    fileLock: FileLock;
}
