import { CONFIRM_WITHIN, EARLY_BEFORE, SHORTEST_GAP_SHARE } from 'domain/clinical/agenda';
import type { Dosing } from 'domain/medicines/regimen';

import type { Occurrence } from './occurrence';
import { isPlannedDrug, statusAt } from './status';

const apart = (a: Date | string, b: Date | string): number =>
    Math.abs(new Date(a).getTime() - new Date(b).getTime());

export function canConfirm(dose: Occurrence, now: Date): boolean {
    return apart(dose.dueAt, now) <= CONFIRM_WITHIN;
}

export function isEarly(dose: Occurrence, takenAt: Date): boolean {
    return !dose.dose?.asNeeded && Date.parse(dose.dueAt) - takenAt.getTime() > EARLY_BEFORE;
}

function othersOf(dose: Occurrence, nearby: Occurrence[]): Occurrence[] {
    return nearby.filter(({ id, taskId }) => taskId === dose.taskId && id !== dose.id);
}

/** A dose of the same medicine that was taken so near this time that the two could be a double. */
export function takenTooClose(
    dose: Occurrence,
    takenAt: Date,
    nearby: Occurrence[],
): Occurrence | undefined {
    if (!isPlannedDrug(dose)) return undefined;
    return othersOf(dose, nearby).find(
        ({ dueAt, doneAt }) =>
            doneAt !== null &&
            apart(doneAt, takenAt) < apart(dueAt, dose.dueAt) * SHORTEST_GAP_SHARE,
    );
}

/** The dose that a late one runs into: the latest whose time has come, or else the first ahead. */
export function followingDose(
    dose: Occurrence,
    nearby: Occurrence[],
    now: Date,
): Occurrence | undefined {
    const later = othersOf(dose, nearby).filter(({ dueAt }) => dueAt > dose.dueAt);
    const current = later.filter((other) => new Date(other.doneAt ?? other.dueAt) <= now).at(-1);
    const stillCounts = current && ['due', 'done', 'late'].includes(statusAt(current, now));
    return stillCounts ? current : later.find((other) => statusAt(other, now) === 'scheduled');
}

/** False for a missed dose of a strength or an amount that has since been changed. */
export function isPartOf({ dose }: Occurrence, { strength, slots }: Dosing): boolean {
    return dose?.strength === strength && slots.some(({ amount }) => amount === dose.amount);
}
