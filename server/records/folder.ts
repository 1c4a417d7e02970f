import { setTimeout as sleep } from 'node:timers/promises';

import { eq, sql } from 'drizzle-orm';

import type { Actor, Version } from 'domain/records/recordType';
import type { Change } from 'domain/records/registry';
import { type Database, inTransaction, prepared, type Queries } from 'server/db/database';
import { noAccess } from 'server/http/refusal';
import { PACE } from 'server/limits';
import { createPacer } from 'server/pacer';
import { createQueues } from 'server/queues';

import { folders } from './tables';

/** One patient's records, to read. */
export interface Folder {
    database: Queries;
    patientId: string;
    now: Date;
    /** In a write: notes that it went through so many records or doses. See `PACE.work`. */
    countWork?: (items: number) => void;
}

/** A folder inside a transaction that holds its lock, to write. */
export interface LockedFolder extends Folder {
    modules: WriteHooks[];
    afterCommit: string[];
    /** These three follow the transaction's own writes. */
    careTeam: string[];
    stamp: number;
    bytes: number;
}

/** A change as it is stored, with the version that it replaces. */
export interface StoredChange extends Change {
    existing: Version | undefined;
}

/** How an area takes part in the transaction of every folder write. */
export interface WriteHooks {
    /** Sets what only the server knows on a person's valid change, or throws a `Refusal`. */
    beforeWrite?(folder: LockedFolder, change: StoredChange): Version;
    /** Runs once the rows are stored and the hooks of the modules before it have finished. */
    afterWrite?(folder: LockedFolder, changes: StoredChange[]): Promise<void>;
    /** Runs after the transaction, when a patient's sync has moved the folder's `lastSyncAt` on. */
    afterSync?(context: FolderContext, patientId: string): Promise<void>;
}

interface FolderContext {
    database: Database;
    clock: { now: () => Date };
    modules: WriteHooks[];
}

export function mayOpen(
    { id }: Actor,
    folder: Pick<LockedFolder, 'patientId' | 'careTeam'>,
): boolean {
    return id === folder.patientId || folder.careTeam.includes(id);
}

const lockQuery = prepared((database) =>
    database
        .select({ careTeam: folders.careTeam, stamp: folders.stamp, bytes: folders.bytes })
        .from(folders)
        .where(eq(folders.patientId, sql.placeholder('patientId')))
        .for('no key update')
        .prepare('lock_folder'),
);

/** Writers wait here without a connection, so that a busy folder takes only one from the pool. */
const inTurn = createQueues(1);

const pacer = createPacer(PACE.work);

/**
 * Writers of one folder take turns, so its stamps are committed in rising order and a reader that
 * has seen one has missed none before it. `work` must query through `folder.database` alone.
 */
export function withFolder<Result>(
    { database: pool, clock, modules }: FolderContext,
    patientId: string,
    work: (folder: LockedFolder) => Promise<Result>,
): Promise<Result> {
    const countWork = (items: number): void => pacer.charge(patientId, items);

    return inTurn(patientId, async () => {
        const delay = pacer.delayOf(patientId);
        if (delay) await sleep(delay);
        return inTransaction(pool, async (database, afterCommit) => {
            const [locked] = await lockQuery(database).execute({ patientId });
            if (!locked) throw noAccess();
            const now = clock.now();
            return work({ ...locked, database, patientId, modules, afterCommit, now, countWork });
        });
    });
}
