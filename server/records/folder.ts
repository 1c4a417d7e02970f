import { eq, sql } from 'drizzle-orm';

import type { Actor } from 'domain/records/recordType';
import type { ServerModule } from 'server/module';
import type { DataContext } from 'server/context';
import { inTransaction, prepared, type Queries } from 'server/db/database';
import { noAccess } from 'server/http/refusal';

import { folders } from './tables';

/** One patient's records, to read. */
export interface Folder {
    database: Queries;
    patientId: string;
    now: Date;
}

/** A folder inside a transaction that holds its lock, to write. */
export interface LockedFolder extends Folder {
    modules: ServerModule[];
    afterCommit: string[];
    /** These two follow the transaction's own writes. */
    careTeam: string[];
    stamp: number;
}

export function mayOpen(
    { id }: Actor,
    folder: Pick<LockedFolder, 'patientId' | 'careTeam'>,
): boolean {
    return id === folder.patientId || folder.careTeam.includes(id);
}

const lockQuery = prepared((database) =>
    database
        .select({ careTeam: folders.careTeam, stamp: folders.stamp })
        .from(folders)
        .where(eq(folders.patientId, sql.placeholder('patientId')))
        .for('no key update')
        .prepare('lock_folder'),
);

/**
 * Writers of one folder take turns, so its stamps are committed in rising order and a reader that
 * has seen one has missed none before it. `work` must query through `folder.database` alone.
 */
export function withFolder<Result>(
    { database: pool, clock, modules }: DataContext,
    patientId: string,
    work: (folder: LockedFolder) => Promise<Result>,
): Promise<Result> {
    return inTransaction(pool, async (database, afterCommit) => {
        const [locked] = await lockQuery(database).execute({ patientId });
        if (!locked) throw noAccess();
        return work({ ...locked, database, patientId, modules, afterCommit, now: clock.now() });
    });
}
