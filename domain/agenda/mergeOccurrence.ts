import { dequal } from 'dequal';

import type { Version } from 'domain/records/recordType';

import { MAX_TAPS, UNANSWERED, type OccurrenceFields } from './occurrence';

type LogEntry = Version<OccurrenceFields>;

const union = (some: string[], others: string[]): string[] =>
    [...new Set([...some, ...others])].sort().slice(-MAX_TAPS);

/**
 * A confirmation stands until a write names it as undone, which only someone who saw it can do.
 * The last write decides the rest. A tombstone would forget both lists, so it never wins.
 */
export function mergeOccurrence(
    existing: LogEntry,
    incoming: LogEntry,
    latest: LogEntry,
): LogEntry {
    if (incoming.deleted) return existing;
    if (existing.deleted) return incoming;

    const undone = union(existing.undone, incoming.undone);
    const stands = (tap: string): boolean => !undone.includes(tap);
    const confirmations = union(existing.confirmations, incoming.confirmations).filter(stands);

    const [later, earlier] = latest === existing ? [existing, incoming] : [incoming, existing];
    const kept = [later, earlier].find((logEntry) =>
        confirmations.length ? logEntry.confirmations.some(stands) : logEntry.status !== 'done',
    );
    if (!kept) return { ...later, ...UNANSWERED, undone };
    const merged = { ...kept, confirmations, undone };
    return dequal(merged, kept) ? kept : merged;
}
