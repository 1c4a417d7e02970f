import { and, eq, gt } from 'drizzle-orm';

import { type DataContext, fromNow } from 'server/context';
import type { Queries } from 'server/db/database';
import { LIFETIMES } from 'server/limits';

import { digest, inFours, randomCode } from './secrets';
import { invites } from './tables';

type Invite = typeof invites.$inferSelect;
type Context = Pick<DataContext, 'database' | 'clock'>;

/** Only a hash of the code is kept, so this is the one time that it can be shown. */
export async function createInvite(
    { database, clock }: Context,
    note = '',
): Promise<Invite & { code: string }> {
    const code = randomCode(16);
    const expiresAt = fromNow(clock, LIFETIMES.invite);
    const invite = { id: randomCode(6).toLowerCase(), codeHash: digest(code), note, expiresAt };
    await database.insert(invites).values(invite);
    return { ...invite, code: inFours(code) };
}

export function openInvites({ database, clock }: Context): Promise<Invite[]> {
    const open = gt(invites.expiresAt, clock.now());
    return database.select().from(invites).where(open).orderBy(invites.expiresAt);
}

export async function findInvite(
    { database, clock }: Context,
    code: string,
): Promise<Invite | undefined> {
    const open = and(eq(invites.codeHash, digest(code)), gt(invites.expiresAt, clock.now()));
    return (await database.select().from(invites).where(open))[0];
}

/** Uses an invite up, or withdraws it. False when it was no longer open. */
export async function closeInvite(database: Queries, id: string, now: Date): Promise<boolean> {
    const open = and(eq(invites.id, id), gt(invites.expiresAt, now));
    return Boolean((await database.delete(invites).where(open)).rowCount);
}
