import { dequal } from 'dequal';

import { OVERDUE_FROM } from 'domain/agenda/status';
import { derivedId } from 'domain/records/derivedId';
import { datesFrom } from 'domain/time/calendar';
import { DAY } from 'domain/time/units';
import { instantAt, localDate } from 'domain/time/zone';

import { covers, pausesOf } from './pauses';
import type { MedicinePlan, Period } from './plan';
import { daysOf } from './repeat';
import { dosingOn, instructionsOn, slotsOn, stateOn } from './schedule';

export interface PlannedDose {
    /** The same on every device, for one medicine, date and slot. */
    id: string;
    medicineId: string;
    /** The day it belongs to, in `zone`. */
    date: string;
    slot: number;
    dueAt: string;
    zone: string;
    /** A treatment has none. */
    amount: number | null;
    unit: string;
    strength: string;
    form: string;
    instructions: string;
    /** When the medicine was stopped or paused soon after this fell due. Don't ask for it then. */
    withdrawnAt: string | null;
}

/** In any zone, a change further than this from a date's start is clear of that date's doses. */
const REACH = 2 * DAY;

/** The period in force well before `first`, and each that follows until well after `last`. */
function periodsAround(periods: Period[], first: string, last: string): Period[] {
    if (periods.length < 2) return periods;
    const lastBefore = (ms: number): number =>
        periods.findLastIndex(({ change }) => Date.parse(change.from) < ms);
    const start = Math.max(0, lastBefore(Date.parse(first) - REACH));
    return periods.slice(start, lastBefore(Date.parse(last) + REACH) + 1);
}

/** What one regimen would give on a date if it had always applied. */
function dosesUnder({ regimen, change }: Period, date: string, idStem: string): PlannedDose[] {
    const { unit, strength, form } = dosingOn(regimen, date);
    return slotsOn(regimen, date).map(({ id: slot, time, amount }) => ({
        id: idStem + date.replaceAll('-', '') + String(slot).padStart(4, '0'),
        medicineId: change.medicineId,
        date,
        slot,
        dueAt: instantAt(date, time, regimen.zone).toISOString(),
        zone: regimen.zone,
        amount,
        unit,
        strength,
        form,
        instructions: instructionsOn(regimen, date),
        withdrawnAt: null,
    }));
}

/**
 * A dose that is still due follows a corrected amount, and comes back if a stop or pause is taken back.
 * With more or fewer doses, though, the new amount belongs to another day than the one begun.
 */
function followsChange(dose: PlannedDose, { before, regimen, change }: Period): boolean {
    return (
        Date.parse(change.from) - Date.parse(dose.dueAt) < OVERDUE_FROM &&
        dose.date === localDate(change.from, dose.zone) &&
        before?.dosing.slots.length === regimen.dosing.slots.length &&
        dequal(daysOf(before.dosing.repeat), daysOf(regimen.dosing.repeat))
    );
}

/** What a change does to a dose that had already fallen due. Its time never moves. */
function overtaken(dose: PlannedDose, wanted: PlannedDose[], period: Period): PlannedDose {
    if (stateOn(period.regimen, dose.date) !== 'taking') {
        return { ...dose, withdrawnAt: dose.withdrawnAt ?? period.change.from };
    }
    const renewed = wanted.find(({ slot }) => slot === dose.slot);
    return renewed && followsChange(dose, period) ? atTimeOf(dose, renewed) : dose;
}

function atTimeOf({ dueAt, zone }: PlannedDose, dose: PlannedDose): PlannedDose {
    return { ...dose, dueAt, zone };
}

/** What becomes of one day's doses when a change asks for `wanted` instead. */
function afterChange(doses: PlannedDose[], wanted: PlannedDose[], period: Period): PlannedDose[] {
    const { from, addsFrom } = period.change;
    const past = doses
        .filter((dose) => dose.dueAt <= from)
        .map((dose) => overtaken(dose, wanted, period));
    const coming = wanted.flatMap((dose) => {
        const former = doses.find(({ slot }) => slot === dose.slot);
        // Only a new medicine may begin with a dose that is already due.
        const isAhead = dose.dueAt > from || !period.before;
        if (!former) return isAhead && dose.dueAt >= addsFrom ? [dose] : [];
        if (former.dueAt <= from) return [];
        return [isAhead ? dose : atTimeOf(former, dose)];
    });
    const isLeftOut = (dose: PlannedDose): boolean =>
        period.leftOut.some(({ id, dueAt }) => id === dose.id && dueAt === dose.dueAt);
    return [...past, ...coming.filter((dose) => !isLeftOut(dose))];
}

/** A day that was paused to its end stays so, even if a move westwards brings its date back. */
function endedPaused(date: string, { regimen }: Period, next: Period | undefined): boolean {
    if (!next || !pausesOf(regimen).some((pause) => covers(pause, date))) return false;
    return localDate(next.change.from, regimen.zone) > date;
}

function dosesOn(periods: Period[], date: string, idStem: string): PlannedDose[] {
    const around = periodsAround(periods, date, date);
    let doses: PlannedDose[] = [];
    for (const [index, period] of around.entries()) {
        doses = afterChange(doses, dosesUnder(period, date, idStem), period);
        if (endedPaused(date, period, around[index + 1])) break;
    }
    return doses;
}

/** Every dose of the dates from `first` to `last`, both included, earliest first. */
export function plannedDoses(plan: MedicinePlan, first: string, last: string): PlannedDose[] {
    // A UUID's last twelve digits hold the date and slot, so a medicine costs one hash in all.
    const idStem = derivedId('doses', plan.medicine.id).slice(0, -12);
    const periods = periodsAround(plan.periods, first, last);
    return datesFrom(first, last)
        .flatMap((date) => dosesOn(periods, date, idStem))
        .sort((a, b) => (a.dueAt + a.id < b.dueAt + b.id ? -1 : 1));
}
