import type { Version } from 'domain/records/recordType';

import { MAX_TAPS, NOT_ACTED_ON, type OccurrenceFields } from './occurrence';

type Held = Version<OccurrenceFields>;

function tapsIn(versions: Held[], list: 'confirmations' | 'undone'): string[] {
    const taps = versions.flatMap((version) => (version.deleted ? [] : version[list]));
    return [...new Set(taps)].sort().slice(-MAX_TAPS);
}

/**
 * A confirmation stands until a write names it as undone, which only someone who saw it can do.
 * The last write decides the rest.
 */
export function mergeOccurrence(held: Held, incoming: Held, latest: Held): Held {
    const versions = [latest, latest === held ? incoming : held];
    const undone = tapsIn(versions, 'undone');
    const stands = (tap: string): boolean => !undone.includes(tap);
    const confirmations = tapsIn(versions, 'confirmations').filter(stands);

    const kept =
        versions.find((version) => !version.deleted && version.confirmations.some(stands)) ??
        versions.find((version) => version.deleted || version.status !== 'done') ??
        latest;
    if (kept.deleted) return kept;
    if (kept.confirmations.join() === confirmations.join()) {
        return kept.undone.join() === undone.join() ? kept : { ...kept, undone };
    }
    return { ...kept, ...(confirmations.length ? {} : NOT_ACTED_ON), confirmations, undone };
}
