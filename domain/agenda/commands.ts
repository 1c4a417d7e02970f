import { put, type Write } from 'domain/records/writes';
import { localDate } from 'domain/time/zone';

import { MAX_TAPS, UNANSWERED, type Occurrence, type SkipReason } from './occurrence';
import { removalsAt, unansweredStatus } from './removals';

type Details = Partial<Pick<Occurrence, 'doneAt' | 'note' | 'recordId' | 'chestPain'>>;

/** Every change of status goes through here, so that none forgets a removal. */
function withStatus(
    occurrence: Occurrence,
    status: Occurrence['status'],
    changes: Partial<Occurrence>,
): Write {
    const removals = removalsAt(status, removalsAt(occurrence.status, occurrence.removals));
    return put('occurrences', occurrence.id, { ...occurrence, ...changes, status, removals });
}

/** A clock that was set back must not give a tap the name of one that was undone. */
function newTap(occurrence: Occurrence, now: Date): string {
    const tap = now.toISOString();
    return occurrence.undone.includes(tap) ? newTap(occurrence, new Date(now.getTime() + 1)) : tap;
}

/** Marks it done. When it already is, only `details` change. */
export function confirm(occurrence: Occurrence, now: Date, details: Details = {}): Write {
    const { status, undone } = occurrence;
    const fresh = { doneAt: now.toISOString(), confirmations: [newTap(occurrence, now)], undone };
    const logEntry = status === 'done' ? {} : { ...UNANSWERED, ...fresh };
    return withStatus(occurrence, 'done', { ...logEntry, ...details });
}

/** An as-needed use has no time in the plan, so its place on the agenda follows `takenAt`. */
export function confirmTakenAt(dose: Occurrence, takenAt: Date, now: Date): Write {
    const doneAt = takenAt.toISOString();
    const moved = { ...dose, dueAt: doneAt, date: localDate(doneAt, dose.timeZone) };
    return confirm(dose.dose?.asNeeded ? moved : dose, now, { doneAt });
}

/** The dose with the amount that was really taken. What the plan asked for is kept beside it. */
export function withAmount(occurrence: Occurrence, amount: number | null): Occurrence {
    if (!occurrence.dose) return occurrence;
    const { plannedAmount = occurrence.dose.amount, ...dose } = occurrence.dose;
    const differs = !dose.asNeeded && plannedAmount !== null && plannedAmount !== amount;
    return { ...occurrence, dose: { ...dose, amount, ...(differs && { plannedAmount }) } };
}

/** Takes back the confirmations in `occurrence`, and none that this device has yet to hear of. */
function withoutAnswer({ undone, confirmations }: Occurrence): Partial<Occurrence> {
    return { ...UNANSWERED, undone: [...undone, ...confirmations].sort().slice(-MAX_TAPS) };
}

export function skip(
    occurrence: Occurrence,
    skipReason: SkipReason | null,
    note: string | null = null,
): Write {
    return withStatus(occurrence, 'skipped', { ...withoutAnswer(occurrence), skipReason, note });
}

/**
 * Takes back a confirmation, a skip or a removal. A dose that had been removed before it was
 * answered is removed again, and an as-needed use, which was never planned, goes.
 */
export function undo(occurrence: Occurrence): Write {
    const { status, removals } = occurrence;
    const before = status === 'removed' ? 'scheduled' : unansweredStatus(removals);
    return withStatus(occurrence, before, withoutAnswer(occurrence));
}

/** Takes an open occurrence out of the plan. A confirmation made elsewhere still stands. */
export function leaveOut(occurrence: Occurrence): Write {
    return withStatus(occurrence, 'removed', UNANSWERED);
}
