import { dequal } from 'dequal';

import type { Version } from 'domain/records/recordType';

import { MAX_TAPS, NOT_ACTED_ON, type OccurrenceFields } from './occurrence';

type Act = Version<OccurrenceFields>;

const union = (some: string[], others: string[]): string[] =>
    [...new Set([...some, ...others])].sort().slice(-MAX_TAPS);

/**
 * A confirmation stands until a write names it as undone, which only someone who saw it can do.
 * The last write decides the rest. A tombstone would forget both lists, so it never wins.
 */
export function mergeOccurrence(held: Act, incoming: Act, latest: Act): Act {
    if (incoming.deleted) return held;
    if (held.deleted) return incoming;

    const undone = union(held.undone, incoming.undone);
    const stands = (tap: string): boolean => !undone.includes(tap);
    const confirmations = union(held.confirmations, incoming.confirmations).filter(stands);

    const [later, earlier] = latest === held ? [held, incoming] : [incoming, held];
    const kept = [later, earlier].find((act) =>
        confirmations.length ? act.confirmations.some(stands) : act.status !== 'done',
    );
    if (!kept) return { ...later, ...NOT_ACTED_ON, undone };
    const merged = { ...kept, confirmations, undone };
    return dequal(merged, kept) ? kept : merged;
}
