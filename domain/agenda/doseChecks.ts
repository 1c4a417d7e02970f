import { CONFIRM_WITHIN, EARLY_BEFORE, SHORTEST_GAP_SHARE } from 'domain/clinical/agenda';
import { unusualAmount } from 'domain/medicines/editor/unusualAmount';
import type { Dosing } from 'domain/medicines/regimen';
import { amountsOf } from 'domain/medicines/schedule';
import { DAY } from 'domain/time/units';

import type { Occurrence } from './occurrence';
import { isOverdue } from './rareDoses';
import { isPlannedDrug, statusAt } from './status';

const apart = (a: Date | string, b: Date | string): number =>
    Math.abs(new Date(a).getTime() - new Date(b).getTime());

export function canConfirm(dose: Occurrence, now: Date): boolean {
    return apart(dose.dueAt, now) <= CONFIRM_WITHIN || isOverdue(dose, now);
}

/** Whether the time and amount of a dose may be given, or put right after it was taken. */
export function canRecord(dose: Occurrence, now: Date): boolean {
    const [firstTap] = dose.confirmations;
    return (
        canConfirm(dose, now) || (firstTap !== undefined && apart(firstTap, now) <= CONFIRM_WITHIN)
    );
}

export function isEarly(dose: Occurrence, takenAt: Date): boolean {
    return !dose.dose?.asNeeded && Date.parse(dose.dueAt) - takenAt.getTime() > EARLY_BEFORE;
}

function othersOf(dose: Occurrence, nearby: Occurrence[]): Occurrence[] {
    return nearby.filter(({ id, taskId }) => taskId === dose.taskId && id !== dose.id);
}

/**
 * An extra dose has no planned gap, and this near it may have been the planned one. That is also
 * the only way to record a weekly or rarer dose that was taken days early.
 */
function gapFromExtra({ dueAt, lateUntil }: Occurrence): number {
    if (!lateUntil) return EARLY_BEFORE;
    return Math.max(apart(lateUntil, dueAt), 7 * DAY) * SHORTEST_GAP_SHARE;
}

/** A dose of the same medicine that was taken so near this time that the two could be a double. */
export function takenTooClose(
    dose: Occurrence,
    takenAt: Date,
    nearby: Occurrence[],
): Occurrence | undefined {
    if (!isPlannedDrug(dose)) return undefined;
    return othersOf(dose, nearby).findLast((other) => {
        const gap = other.dose?.extra
            ? gapFromExtra(dose)
            : apart(other.dueAt, dose.dueAt) * SHORTEST_GAP_SHARE;
        return other.doneAt !== null && apart(other.doneAt, takenAt) < gap;
    });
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
export function isPartOf({ dose }: Occurrence, dosing: Dosing): boolean {
    if (dose?.strength !== dosing.strength) return false;
    return dose.amount === null || amountsOf(dosing).includes(dose.amount);
}

export function isMoreThanPlanned({ dose }: Occurrence): boolean {
    return (dose?.amount ?? 0) > (dose?.plannedAmount ?? Infinity);
}

/** As in the editor, an amount such as 40 tablets is more likely a strength typed by mistake. */
export function isUnusualAmount({ amount, ...pack }: NonNullable<Occurrence['dose']>): boolean {
    const slots = [{ id: 0, time: '00:00', amount }];
    return (
        unusualAmount({ ...pack, slots, repeat: { kind: 'daily' }, asNeeded: null }) !== undefined
    );
}
