import { localDate } from 'domain/time/zone';

import type { Assignment } from './records';

export type AssignmentStatus = 'pending' | 'completed' | 'expired';

/** An assignment can be answered until its due day ends where the patient lives. */
export function hasExpired(
    { dueDate }: Pick<Assignment, 'dueDate'>,
    at: Date | string,
    zone: string,
): boolean {
    return localDate(at, zone) > dueDate;
}

/** Expiry is read from the clock and never stored, so answers that sync late still count. */
export function statusOf(
    assignment: Pick<Assignment, 'dueDate'>,
    answered: boolean,
    now: Date,
    zone: string,
): AssignmentStatus {
    if (answered) return 'completed';
    return hasExpired(assignment, now, zone) ? 'expired' : 'pending';
}

/** Whether the patient is asked for it yet. Only a later week of a repeat has to wait. */
export function hasOpened({ opensOn }: Pick<Assignment, 'opensOn'>, today: string): boolean {
    return (opensOn ?? today) <= today;
}
