import { eq } from 'drizzle-orm';

import { accountError } from 'domain/account/errors';
import type { User } from 'domain/account/user';
import { CARE_CODE_LENGTH } from 'domain/care-links/requests';
import type { Actor } from 'domain/records/recordType';
import type { Queries } from 'server/db/database';
import { invalid, signedOut } from 'server/http/refusal';
import { folders } from 'server/records/tables';

import { inFours, randomCode } from './secrets';
import { type UserRow, users } from './tables';
import { userIdFor } from './userIds';

/** A verified account, with an empty folder for a patient and a care code for a professional. */
export async function createUser(
    database: Queries,
    person: Pick<UserRow, 'email' | 'role' | 'displayName' | 'passwordHash'>,
    createdAt: Date,
): Promise<UserRow> {
    const { email, role, displayName, passwordHash } = person;
    const id = await userIdFor(database, person);
    const careCode = role === 'professional' ? randomCode(CARE_CODE_LENGTH) : null;
    const [user] = await database
        .insert(users)
        .values({ id, role, email, displayName, passwordHash, careCode, createdAt })
        .onConflictDoNothing()
        .returning();
    if (!user) throw invalid('email', accountError('emailTaken'));
    if (role === 'patient') await database.insert(folders).values({ patientId: id });
    return user;
}

export async function findUser(database: Queries, email: string): Promise<UserRow | undefined> {
    const [user] = await database.select().from(users).where(eq(users.email, email));
    return user;
}

export async function userOf(database: Queries, { id }: Actor): Promise<UserRow> {
    const [user] = await database.select().from(users).where(eq(users.id, id));
    if (!user) throw signedOut();
    return user;
}

/** What a person is told about their own account. */
export function shownUser({ id, role, email, displayName, createdAt, careCode }: UserRow): User {
    const user = { id, role, email, displayName, createdAt: createdAt.toISOString() };
    return careCode ? { ...user, careCode: inFours(careCode) } : user;
}
