import { randomUUID } from 'node:crypto';

import { and, eq, gt, inArray, isNull, ne, sql } from 'drizzle-orm';

import { ACCOUNT_DELETED, type SignIn } from 'domain/account/user';
import { type Clock, type DataContext, fromNow } from 'server/context';
import { inTransaction, type Queries } from 'server/db/database';
import { forgetPhone } from 'server/delivery/progress';
import { Refusal, signedOut } from 'server/http/refusal';
import { LIFETIMES } from 'server/limits';
import { publish } from 'server/live/events';

import { digest, randomToken } from './secrets';
import { orphanedTokens, tokens, type UserRow, users } from './tables';
import { shownUser } from './users';

export type Issued = Required<Omit<SignIn, 'clinic'>>;

/** Starts a sign-in, or continues the one that `parent` belongs to. */
export async function issueTokens(
    { database, clock }: { database: Queries; clock: Clock },
    user: UserRow,
    parent?: typeof tokens.$inferSelect,
): Promise<Issued> {
    if (user.disabledAt) throw new Refusal(403, 'Your clinic has closed this account.');
    const [accessToken, refreshToken] = [randomToken(), randomToken()];
    await database.insert(tokens).values({
        userId: user.id,
        signInId: parent?.signInId ?? randomUUID(),
        parentHash: parent?.refreshHash,
        accessHash: digest(accessToken),
        refreshHash: digest(refreshToken),
        accessExpiresAt: fromNow(clock, LIFETIMES.accessToken),
        expiresAt: fromNow(clock, LIFETIMES.refreshToken),
    });
    return { accessToken, refreshToken, user: shownUser(user) };
}

/** Whatever ends sign-ins holds this lock too, so that no refresh can slip a new token past it. */
async function lockHolder(database: Queries, refreshHash: string): Promise<UserRow | undefined> {
    const holder = database
        .select({ id: tokens.userId })
        .from(tokens)
        .where(eq(tokens.refreshHash, refreshHash));
    const [user] = await database
        .select()
        .from(users)
        .where(and(inArray(users.id, holder), isNull(users.disabledAt)))
        .for('no key update');
    return user;
}

async function whyRefused(database: Queries, refreshHash: string): Promise<Refusal> {
    return (await database.$count(orphanedTokens, eq(orphanedTokens.refreshHash, refreshHash)))
        ? new Refusal(401, 'This account has been deleted.', { code: ACCOUNT_DELETED })
        : signedOut();
}

/**
 * A refresh token stays good until one that was issued for it is used. Only that shows that a
 * reply arrived, so a lost or overtaken reply signs nobody out.
 */
export function rotateTokens(context: DataContext, refreshToken: string): Promise<Issued> {
    const { clock } = context;
    const refreshHash = digest(refreshToken);
    return inTransaction(context.database, async (database) => {
        const user = await lockHolder(database, refreshHash);
        const [used] = await database
            .select()
            .from(tokens)
            .where(and(eq(tokens.refreshHash, refreshHash), gt(tokens.expiresAt, clock.now())));
        if (!user || !used) throw await whyRefused(database, refreshHash);

        const superseded = and(
            eq(tokens.signInId, used.signInId),
            ne(tokens.refreshHash, refreshHash),
            sql`${tokens.parentHash} IS DISTINCT FROM ${refreshHash}`,
        );
        await database.delete(tokens).where(superseded);
        return issueTokens({ database, clock }, user, used);
    });
}

export function endSignIn(context: DataContext, refreshToken: string): Promise<void> {
    const refreshHash = digest(refreshToken);
    return inTransaction(context.database, async (database) => {
        const user = await lockHolder(database, refreshHash);
        if (!user) return;
        const signIn = database
            .select({ id: tokens.signInId })
            .from(tokens)
            .where(eq(tokens.refreshHash, refreshHash));
        const [ended] = await database
            .delete(tokens)
            .where(inArray(tokens.signInId, signIn))
            .returning();
        if (ended) await forgetPhone(database, user.id, ended.signInId);
        await publish(database, { to: [user.id], type: 'sign-in.ended' });
    });
}

/** Call it in the transaction that has just changed the user's row. */
export async function endSignIns(database: Queries, userId: string, but?: string): Promise<void> {
    const others = but ? ne(tokens.signInId, but) : undefined;
    await database.delete(tokens).where(and(eq(tokens.userId, userId), others));
    await publish(database, { to: [userId], type: 'sign-in.ended' });
}
