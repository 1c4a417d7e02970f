import { hash, randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { derivedId } from 'domain/records/derivedId';
import type { Queries } from 'server/db/database';

import { idSeeds, type UserRow } from './tables';

/*
 * A device files its records under the account's id. Someone whose account is missing from a
 * restored backup must get the same id when they register again, or those records would be
 * stranded; someone who deleted theirs must not. So an id derives from the address and a secret
 * seed, and a deletion replaces that seed. Many addresses share each one, so it points to nobody.
 */

const BUCKETS = 256;

const seedOf = (email: string) => eq(idSeeds.bucket, hash('sha256', email, 'buffer').readUInt8());

export async function ensureIdSeeds(database: Queries): Promise<void> {
    const buckets = Array.from({ length: BUCKETS }, (_, bucket) => ({ bucket }));
    await database.insert(idSeeds).values(buckets).onConflictDoNothing();
}

export async function userIdFor(
    database: Queries,
    { email, role }: Pick<UserRow, 'email' | 'role'>,
): Promise<string> {
    const [row] = await database.select().from(idSeeds).where(seedOf(email));
    return derivedId(row!.seed, role, email);
}

export async function retireUserId(database: Queries, email: string): Promise<void> {
    await database.update(idSeeds).set({ seed: randomUUID() }).where(seedOf(email));
}
