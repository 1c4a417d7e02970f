import { isOutage } from 'server/http/errors';
import { Refusal } from 'server/http/refusal';
import type { LockedFolder } from 'server/records/folder';
import type { Outcome } from 'server/records/submit';
import type { Submission } from 'server/records/validateChange';

const NOT_STORED = 'The server could not store this. Try it again later.';

/** An error of our own, which the same request would meet again however often it was repeated. */
export function isFault(error: unknown): boolean {
    return !(error instanceof Refusal) && !isOutage(error);
}

/** Halves the changes until those that cause a fault stand alone, and refuses only those. */
export async function storeIsolatingFaults(
    folder: LockedFolder,
    changes: Submission[],
    store: (some: Submission[]) => Promise<Outcome[]>,
): Promise<Outcome[]> {
    const { database, stamp, careTeam, bytes, afterCommit } = folder;
    const announced = afterCommit.length;
    await database.$client.query('SAVEPOINT part');
    try {
        const outcomes = await store(changes);
        await database.$client.query('RELEASE part');
        return outcomes;
    } catch (cause) {
        if (!isFault(cause)) throw cause;
        await database.$client.query('ROLLBACK TO part; RELEASE part');
        Object.assign(folder, { stamp, careTeam, bytes });
        afterCommit.length = announced;

        const refusal = new Refusal(500, NOT_STORED, { cause });
        if (changes.length <= 1) return changes.map((sent) => ({ sent, refusal }));
        const half = Math.ceil(changes.length / 2);
        return [
            ...(await storeIsolatingFaults(folder, changes.slice(0, half), store)),
            ...(await storeIsolatingFaults(folder, changes.slice(half), store)),
        ];
    }
}
