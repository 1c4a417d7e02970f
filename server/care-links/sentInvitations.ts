import { and, desc, eq, lt } from 'drizzle-orm';

import type { SentInvitation } from 'domain/care-links/requests';
import { users } from 'server/account/tables';
import { type DataContext, fromNow } from 'server/context';
import type { Queries } from 'server/db/database';
import { LIFETIMES } from 'server/limits';

import { sentInvitations } from './tables';

const { professionalId: sender, email: address, sentAt: when } = sentInvitations;

export async function recordInvitation(
    { database, clock }: DataContext,
    professionalId: string,
    email: string,
): Promise<void> {
    const sentAt = clock.now();
    await database
        .insert(sentInvitations)
        .values({ professionalId, email, sentAt })
        .onConflictDoUpdate({ target: [sender, address], set: { sentAt } });
}

/** Those that have not been accepted, latest first. */
export async function listInvitations(
    database: Queries,
    professionalId: string,
): Promise<SentInvitation[]> {
    const rows = await database
        .select()
        .from(sentInvitations)
        .where(eq(sender, professionalId))
        .orderBy(desc(when));
    return rows.map(({ email, sentAt }) => ({ email, sentAt: sentAt.toISOString() }));
}

export async function closeInvitation(
    database: Queries,
    professionalId: string,
    patientId: string,
): Promise<void> {
    const email = database
        .select({ email: users.email })
        .from(users)
        .where(eq(users.id, patientId));
    await database
        .delete(sentInvitations)
        .where(and(eq(sender, professionalId), eq(address, email)));
}

export async function forgetOldInvitations({ database, clock }: DataContext): Promise<void> {
    await database
        .delete(sentInvitations)
        .where(lt(when, fromNow(clock, -LIFETIMES.sentInvitation)));
}
