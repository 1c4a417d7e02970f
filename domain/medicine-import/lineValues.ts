import { BLANK_DOSING, dosingValues } from 'domain/medicines/editor/dosingValues';
import { blankValues, type MedicineValues } from 'domain/medicines/editor/medicineForm';
import { unitsOf } from 'domain/medicines/forms';
import type { Dosing, Repeat } from 'domain/medicines/regimen';
import { addDays } from 'domain/time/calendar';

import type { StatedDirections } from './directions/readDirections';
import type { ReadLine } from './readLine';

const withCapital = (words = ''): string => words.charAt(0).toUpperCase() + words.slice(1);

function repeatOf(
    { weekdays, everyMonths, everyDays }: StatedDirections,
    firstDay: string,
): Repeat {
    if (weekdays)
        return weekdays.length < 7 ? { kind: 'weekdays', days: weekdays } : { kind: 'daily' };
    if (everyMonths) return { kind: 'months', every: everyMonths, firstDay };
    return everyDays && everyDays > 1
        ? { kind: 'interval', every: everyDays, firstDay }
        : { kind: 'daily' };
}

/** When and how much, as a dosing holds it. */
export function timingOf(
    directions: StatedDirections,
    firstDay: string,
): Pick<Dosing, 'slots' | 'repeat' | 'asNeeded'> {
    const { times, amounts, upTo, dailyMax, minGapMinutes } = directions;
    const use = { amount: amounts[0] ?? null, ...(upTo && { upTo }), dailyMax, minGapMinutes };
    return {
        slots: times.map((time, id) => ({ id, time, amount: amounts[id] ?? null })),
        repeat: repeatOf(directions, firstDay),
        asNeeded: directions.asNeeded ? use : null,
    };
}

/** The editor's fields for a line. Those that the line leaves open are blank. */
export function lineValues(line: ReadLine, today: string): MedicineValues {
    const {
        name,
        labelSetId,
        forms: [form = BLANK_DOSING.form],
    } = line;
    const strength = line.otherStrength ? '' : line.strength;
    const directions = line.remark || line.mayBeSpread ? null : line.directions;
    const startDate = line.firstDay ?? today;
    const dosing = {
        ...BLANK_DOSING,
        ...{ strength, form, unit: directions?.unit ?? unitsOf(form)[0] },
        ...(directions && timingOf(directions, startDate)),
    };
    return {
        ...blankValues(startDate),
        ...dosingValues(dosing, 'drug'),
        name: withCapital(name),
        labelSetId,
        // Left blank, it follows the start date if that is edited.
        firstDay: '',
        reason: withCapital(directions?.reason),
        instructions: withCapital(directions?.instructions),
        endDate: directions?.forDays
            ? addDays(startDate, directions.forDays - 1)
            : (directions?.until ?? ''),
    };
}
