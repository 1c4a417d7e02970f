import { MISSED_AFTER } from 'domain/clinical/agenda';
import { MINUTE } from 'domain/time/units';
import { localDate } from 'domain/time/zone';

import type { Occurrence } from './occurrence';

export type Status = 'scheduled' | 'due' | 'missed' | 'done' | 'late' | 'skipped' | 'withdrawn';

/** Counted in whole minutes, as a clock shows them: for 08:00, all of 10:00 is still in time. */
export const OVERDUE_FROM = MISSED_AFTER + MINUTE;

/** A dose has two hours. Any other task also has the rest of its day, and is never late. */
export function statusAt(occurrence: Occurrence, now: Date): Status {
    const { type, status, doneAt, date, timeZone } = occurrence;
    const dueAt = Date.parse(occurrence.dueAt);
    if (status === 'skipped') return 'skipped';
    if (isWithdrawn(occurrence)) return 'withdrawn';
    if (doneAt !== null) {
        return type === 'dose' && Date.parse(doneAt) - dueAt >= OVERDUE_FROM ? 'late' : 'done';
    }

    const waited = now.getTime() - dueAt;
    if (waited < 0) return 'scheduled';
    if (waited < OVERDUE_FROM) return 'due';
    return type === 'dose' || localDate(now, timeZone) > date ? 'missed' : 'due';
}

/** Taken out of the plan before it was answered or missed. */
export function isWithdrawn({ status, dueAt, withdrawnAt }: Occurrence): boolean {
    if (status !== 'scheduled' || !withdrawnAt) return status === 'removed';
    return Date.parse(withdrawnAt) - Date.parse(dueAt) < OVERDUE_FROM;
}

/** Still asked of the patient, however long ago it was due. */
export function isOpen({ status, withdrawnAt }: Occurrence): boolean {
    return status === 'scheduled' && !withdrawnAt;
}

/** Neither confirmed nor skipped, whether or not it is still asked for. */
export function isUnanswered({ status }: Occurrence): boolean {
    return status === 'scheduled' || status === 'removed';
}

/** Open, and not yet missed. */
export function isAhead(occurrence: Occurrence, now: Date): boolean {
    return isOpen(occurrence) && statusAt(occurrence, now) !== 'missed';
}

/** Completed by saving a reading or a training session. */
export function needsLogger({ type }: Occurrence): boolean {
    return type === 'measurement' || type === 'training';
}

/** A dose of a medicine, which is "taken". Other treatments and tasks are "done". */
export function isDrug({ dose }: Occurrence): boolean {
    return dose?.kind === 'drug';
}

export function isPlannedDrug(occurrence: Occurrence): boolean {
    return isDrug(occurrence) && !occurrence.dose?.asNeeded;
}
