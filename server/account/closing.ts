import { eq } from 'drizzle-orm';

import { announceRevoked, reviseLinksOf } from 'server/care-links/links';
import type { DataContext } from 'server/context';
import { inTransaction, type Queries } from 'server/db/database';
import { withFolder } from 'server/records/folder';

import { forgetAttempts } from './attempts';
import { digest } from './secrets';
import { endSignIns } from './signIns';
import {
    deletedAccounts,
    orphanedTokens,
    registrations,
    tokens,
    type UserRow,
    users,
} from './tables';
import { retireUserId } from './userIds';

/** For someone who has left the clinic. What they wrote stays in their patients' folders. */
export async function disableProfessional(context: DataContext, id: string): Promise<void> {
    await inTransaction(context.database, async (database) => {
        await database
            .update(users)
            .set({ disabledAt: context.clock.now() })
            .where(eq(users.id, id));
        await endSignIns(database, id);
    });
    await reviseLinksOf(context, id, { status: 'revoked' });
}

/** Removes what is kept by address. Everything else cascades from the user's row. */
async function erase(database: Queries, { id, email }: UserRow): Promise<void> {
    await database.select().from(users).where(eq(users.id, id)).for('update');
    const theirTokens = database
        .select({ refreshHash: tokens.refreshHash })
        .from(tokens)
        .where(eq(tokens.userId, id));
    await database.insert(orphanedTokens).select(theirTokens);
    await database
        .insert(deletedAccounts)
        .values({ idHash: digest(id) })
        .onConflictDoNothing();
    await endSignIns(database, id);
    await database.delete(registrations).where(eq(registrations.email, email));
    await forgetAttempts(database, email);
    await forgetAttempts(database, id);
    await retireUserId(database, email);
    await database.delete(users).where(eq(users.id, id));
}

/** An account that is merely missing, as after a restore, does not count. */
export async function wasDeleted(database: Queries, id: string): Promise<boolean> {
    return (await database.$count(deletedAccounts, eq(deletedAccounts.idHash, digest(id)))) > 0;
}

export async function deleteAccount(context: DataContext, user: UserRow): Promise<void> {
    if (user.role === 'professional') {
        await reviseLinksOf(context, user.id, { status: 'revoked' });
        return inTransaction(context.database, (database) => erase(database, user));
    }
    await withFolder(context, user.id, async (folder) => {
        for (const professionalId of folder.careTeam) await announceRevoked(folder, professionalId);
        await erase(folder.database, user);
    });
}
