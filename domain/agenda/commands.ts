import { put, type Write } from 'domain/records/writes';
import { localDate } from 'domain/time/zone';

import { MAX_TAPS, UNANSWERED, type Occurrence, type SkipReason } from './occurrence';

type Details = Partial<Pick<Occurrence, 'doneAt' | 'note' | 'recordId'>>;

/** A clock that was set back must not give a tap the name of one that was undone. */
function newTap(occurrence: Occurrence, now: Date): string {
    const tap = now.toISOString();
    return occurrence.undone.includes(tap) ? newTap(occurrence, new Date(now.getTime() + 1)) : tap;
}

/** Marks it done. When it already is, only `details` change. */
export function confirm(occurrence: Occurrence, now: Date, details: Details = {}): Write {
    const { id, status, undone } = occurrence;
    const fresh = { doneAt: now.toISOString(), confirmations: [newTap(occurrence, now)], undone };
    const logEntry = status === 'done' ? {} : { ...UNANSWERED, ...fresh };
    return put('occurrences', id, { ...occurrence, ...logEntry, ...details, status: 'done' });
}

/** An as-needed use has no time in the plan, so its place on the agenda follows `takenAt`. */
export function confirmTakenAt(dose: Occurrence, takenAt: Date, now: Date): Write {
    const doneAt = takenAt.toISOString();
    const moved = { ...dose, dueAt: doneAt, date: localDate(doneAt, dose.timeZone) };
    return confirm(dose.dose?.asNeeded ? moved : dose, now, { doneAt });
}

/** Takes back the confirmations in `occurrence`, and none that this device has yet to hear of. */
function withdrawn(occurrence: Occurrence): Occurrence {
    const undone = [...occurrence.undone, ...occurrence.confirmations].sort().slice(-MAX_TAPS);
    return { ...occurrence, ...UNANSWERED, undone };
}

export function skip(
    occurrence: Occurrence,
    skipReason: SkipReason | null,
    note: string | null = null,
): Write {
    const fields = { ...withdrawn(occurrence), skipReason, note };
    return put('occurrences', occurrence.id, { ...fields, status: 'skipped' });
}

/** Opens a done, skipped or removed occurrence again. An as-needed use, which was never planned, goes. */
export function undo(occurrence: Occurrence): Write {
    return put('occurrences', occurrence.id, withdrawn(occurrence));
}

/** Takes an open occurrence out of the plan. A confirmation made elsewhere still stands. */
export function leaveOut(occurrence: Occurrence): Write {
    return put('occurrences', occurrence.id, { ...occurrence, ...UNANSWERED, status: 'removed' });
}
