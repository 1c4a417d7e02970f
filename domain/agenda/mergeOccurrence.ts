import { dequal } from 'dequal';

import type { Stored, Version } from 'domain/records/recordType';

import { MAX_TAPS, UNANSWERED, type OccurrenceFields } from './occurrence';
import { unansweredStatus } from './removals';

type LogEntry = Version<OccurrenceFields>;

const union = (some: string[], others: string[]): string[] =>
    [...new Set([...some, ...others])].sort().slice(-MAX_TAPS);

/**
 * A confirmation stands until a write names it as undone, which only someone who saw it can do.
 * So does a removal from the plan. The last write decides the rest. A tombstone would forget all
 * of this, so it never wins.
 */
export function mergeOccurrence(
    existing: LogEntry,
    incoming: LogEntry,
    latest: LogEntry,
): LogEntry {
    if (incoming.deleted) return existing;
    if (existing.deleted) return incoming;
    const removals = Math.max(existing.removals ?? 0, incoming.removals ?? 0);
    // What was taken stays the patient's own record. The removal counts only if they undo that.
    if (existing.status === 'done' && incoming.status === 'removed' && !incoming.undone.length) {
        return removals > (existing.removals ?? 0) ? { ...existing, removals } : existing;
    }

    const undone = union(existing.undone, incoming.undone);
    const stands = (tap: string): boolean => !undone.includes(tap);
    const confirmations = union(existing.confirmations, incoming.confirmations).filter(stands);

    const [later, earlier] = latest === existing ? [existing, incoming] : [incoming, existing];
    const kept = [later, earlier].find((logEntry) =>
        confirmations.length ? logEntry.confirmations.some(stands) : logEntry.status !== 'done',
    );
    const merged: Stored<OccurrenceFields> = kept
        ? { ...kept, confirmations, undone }
        : { ...later, ...UNANSWERED, undone };

    if (removals > 0) {
        const isAnswered = merged.status === 'done' || merged.status === 'skipped';
        merged.removals = removals;
        if (!isAnswered) merged.status = unansweredStatus(removals);
    }
    // Each question about chest pain may have been answered on another device.
    if (merged.status === 'done' && earlier.chestPain) {
        merged.chestPain = { ...earlier.chestPain, ...later.chestPain };
    }
    return kept && dequal(merged, kept) ? kept : merged;
}
