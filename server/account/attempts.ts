import { eq, inArray, sql } from 'drizzle-orm';

import { MINUTE } from 'domain/time/units';
import { type DataContext, fromNow } from 'server/context';
import type { Queries } from 'server/db/database';
import { Refusal } from 'server/http/refusal';
import { ATTEMPTS } from 'server/limits';

import { digest } from './secrets';
import { attempts } from './tables';

export interface Attempt {
    at: keyof typeof ATTEMPTS;
    /** A user's id, or an e-mail address, which is counted whether or not it has an account. */
    account: string;
    ip: string;
}

const keyOf = (kind: string, who: string): string => digest(`${kind} ${who}`);

async function countOne(
    { database, clock }: DataContext,
    key: string,
    allowed: number,
    within: number,
): Promise<void> {
    const now = clock.now();
    const lapsed = sql`${attempts.expiresAt} <= ${now}`;
    const [tally] = await database
        .insert(attempts)
        .values({ key, count: 1, expiresAt: fromNow(clock, within) })
        .onConflictDoUpdate({
            target: attempts.key,
            set: {
                count: sql`CASE WHEN ${lapsed} THEN 1 ELSE least(${attempts.count}, ${allowed}) + 1 END`,
                expiresAt: sql`CASE WHEN ${lapsed} THEN excluded.expires_at
                               ELSE least(${attempts.expiresAt}, excluded.expires_at) END`,
            },
        })
        .returning();
    if (!tally || tally.count <= allowed) return;

    const minutes = Math.round((tally.expiresAt.getTime() - now.getTime()) / MINUTE);
    const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
    throw new Refusal(429, `There have been too many tries. Please try again in ${wait}.`);
}

/** Refuses with a 429 once the account or its network has had its share. */
export async function countAttempt(
    context: DataContext,
    { at, account, ip }: Attempt,
): Promise<void> {
    const { perAccount, perNetwork, within } = ATTEMPTS[at];
    await countOne(context, keyOf(at, ip), perNetwork, within);
    await countOne(context, keyOf(at, account), perAccount, within);
}

/** Counts a guess before it is checked, so that many at once gain nothing. A right one is free. */
export async function limitGuesses<Result>(
    context: DataContext,
    attempt: Attempt,
    guess: () => Promise<Result>,
): Promise<Result> {
    await countAttempt(context, attempt);
    const result = await guess();
    for (const who of [attempt.ip, attempt.account]) {
        await context.database
            .update(attempts)
            .set({ count: sql`greatest(${attempts.count} - 1, 0)` })
            .where(eq(attempts.key, keyOf(attempt.at, who)));
    }
    return result;
}

export async function forgetAttempts(database: Queries, account: string): Promise<void> {
    const keys = Object.keys(ATTEMPTS).map((kind) => keyOf(kind, account));
    await database.delete(attempts).where(inArray(attempts.key, keys));
}
