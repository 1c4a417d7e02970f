import { and, eq, gt, sql } from 'drizzle-orm';

import type { Actor } from 'domain/records/recordType';
import { clinic } from 'server/clinic/tables';
import type { DataContext } from 'server/context';
import { prepared } from 'server/db/database';
import { folders } from 'server/records/tables';

import { digest } from './secrets';
import { tokens, users } from './tables';

/** Whose request this is, with all that a sync needs to answer "nothing new" from one query. */
export interface Caller extends Actor {
    signInId: string;
    epoch: string;
    restoredAt: Date | null;
    /** The folder that the request names. */
    folder: typeof folders.$inferSelect | null;
}

const callerQuery = prepared((database) =>
    database
        .select({
            id: users.id,
            role: users.role,
            signInId: tokens.signInId,
            epoch: clinic.epoch,
            restoredAt: clinic.restoredAt,
            folder: folders,
        })
        .from(tokens)
        .innerJoin(users, eq(users.id, tokens.userId))
        .innerJoin(clinic, sql`${clinic.onlyRow}`)
        .leftJoin(folders, eq(folders.patientId, sql.placeholder('patientId')))
        .where(
            and(
                eq(tokens.accessHash, sql.placeholder('accessHash')),
                gt(tokens.accessExpiresAt, sql.placeholder('now')),
                sql`${users.disabledAt} IS NULL`,
            ),
        )
        .prepare('find_caller'),
);

export async function findCaller(
    { database, clock }: DataContext,
    accessToken: string,
    patientId: string | null = null,
): Promise<Caller | undefined> {
    const values = { accessHash: digest(accessToken), now: clock.now(), patientId };
    return (await callerQuery(database).execute(values))[0];
}
