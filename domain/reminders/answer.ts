import { takenTooClose } from 'domain/agenda/doseChecks';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isDrug, isOpen, needsLogger, statusAt } from 'domain/agenda/status';

/** A notification that is shared by medicines and other tasks speaks for the medicines. */
export function medicinesIfAny(occurrences: Occurrence[]): Occurrence[] {
    return occurrences.some(isDrug) ? occurrences.filter(isDrug) : occurrences;
}

/** What a notification's button may confirm. When any of it needs a look first, nothing. */
export function confirmableUnseen(
    subjects: Occurrence[],
    nearby: Occurrence[],
    now: Date,
): Occurrence[] {
    const open = subjects.filter(isOpen);
    const isPlain = (occurrence: Occurrence): boolean =>
        statusAt(occurrence, now) === 'due' &&
        !needsLogger(occurrence) &&
        !takenTooClose(occurrence, now, nearby);
    const anyWithdrawn = subjects.some((subject) => statusAt(subject, now) === 'withdrawn');
    return !anyWithdrawn && open.every(isPlain) ? open : [];
}
