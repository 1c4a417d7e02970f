import type { Occurrence } from 'domain/agenda/occurrence';
import { isAhead, isPlannedDrug, isWithdrawn } from 'domain/agenda/status';
import { COMPARTMENTS } from 'domain/clinical/pillBox';
import { addDays, datesFrom } from 'domain/time/calendar';
import { localTime } from 'domain/time/zone';

const BOXED_UNITS = ['tablet', 'capsule'];

/** One medicine of one strength at one time of day. A step to a new strength begins another row. */
export interface PillBoxRow {
    key: string;
    medicineId: string;
    name: string;
    strength: string;
    unit: string;
    time: string;
    /** For each day of the week, what goes in. Nothing does for a dose already taken or missed. */
    amounts: number[];
    /** The ids of those doses. */
    doseIds: (string | null)[];
}

export interface Compartment {
    name: (typeof COMPARTMENTS)[number]['name'];
    /** By time, and then by name. */
    rows: PillBoxRow[];
}

export interface PillBox {
    dates: string[];
    /** Only those that hold something. */
    compartments: Compartment[];
    /** The ids of the week's doses that are behind the patient: taken, skipped or missed. */
    pastDoses: Set<string | null>;
}

export function lastDayOfBox(first: string): string {
    return addDays(first, 6);
}

function compartmentAt(time: string): Compartment['name'] | undefined {
    return COMPARTMENTS.findLast(({ from }) => from <= time)?.name;
}

/** The tablets and capsules still to be taken in the week from `first`, given that week's agenda. */
export function pillBoxOf(occurrences: Occurrence[], first: string, now: Date): PillBox {
    const dates = datesFrom(first, lastDayOfBox(first));
    const rows = new Map<string, PillBoxRow>();
    for (const occurrence of occurrences.filter((one) => isPlannedDrug(one) && isAhead(one, now))) {
        const { id, taskId: medicineId, title: name, dose, date } = occurrence;
        if (!dose?.amount || !BOXED_UNITS.includes(dose.unit) || !dates.includes(date)) continue;
        const { strength, unit } = dose;
        const time = localTime(occurrence.dueAt, occurrence.timeZone);
        const key = [medicineId, time, strength, unit].join('/');
        const row = rows.get(key) ?? {
            ...{ key, medicineId, name, strength, unit, time },
            amounts: dates.map(() => 0),
            doseIds: dates.map(() => null),
        };
        row.amounts[dates.indexOf(date)] = dose.amount;
        row.doseIds[dates.indexOf(date)] = id;
        rows.set(key, row);
    }

    const sorted = [...rows.values()].sort(
        (a, b) => a.time.localeCompare(b.time) || a.name.localeCompare(b.name),
    );
    const compartments = COMPARTMENTS.map(({ name }) => ({
        name,
        rows: sorted.filter(({ time }) => compartmentAt(time) === name),
    }));
    const pastDoses = occurrences.filter((one) => !isAhead(one, now) && !isWithdrawn(one));
    return {
        dates,
        compartments: compartments.filter((one) => one.rows.length > 0),
        pastDoses: new Set(pastDoses.map(({ id }) => id)),
    };
}

export function rowsOf({ compartments }: PillBox): PillBoxRow[] {
    return compartments.flatMap(({ rows }) => rows);
}

export function weekTotal({ amounts }: PillBoxRow): number {
    return Number(amounts.reduce((sum, amount) => sum + amount, 0).toFixed(3));
}

/** Whether an earlier dose of the same medicine lies in the same compartment, on any day. */
export function isSecondDose(row: PillBoxRow, { rows }: Compartment): boolean {
    return rows.some(
        ({ medicineId, time, amounts }) =>
            medicineId === row.medicineId &&
            time < row.time &&
            amounts.some((amount, day) => amount && row.amounts[day]),
    );
}
