import { addDays } from 'domain/time/calendar';

import { lastDayOfBox, type PillBox, type PillBoxRow, rowsOf } from './pillBox';

/** The week that the box is filled for, and each row as it was when it was ticked off. */
export interface Filling {
    first: string;
    ticked: PillBoxRow[];
    /** The keys of all the rows that there were at the last tick. */
    listed?: string[];
}

/** The kept one until its week is over. A new box starts tomorrow. */
export function currentFilling(kept: Filling | null, today: string): Filling {
    return kept && lastDayOfBox(kept.first) >= today
        ? kept
        : { first: addDays(today, 1), ticked: [] };
}

/** Doses that have been taken since are out of the box as well, so they make no difference. */
function holdsSame(
    ticked: PillBoxRow,
    row: PillBoxRow | undefined,
    pastDoses: Set<string | null>,
): boolean {
    return ticked.amounts.every(
        (amount, day) =>
            pastDoses.has(ticked.doseIds[day] ?? null) || amount === (row?.amounts[day] ?? 0),
    );
}

export interface Progress {
    /** The keys of the rows that are in the box as the plan now has them. */
    filled: Set<string>;
    /** What was put in, and has since been changed, paused, stopped or deleted. */
    outdated: PillBoxRow[];
}

export function progressOf({ ticked }: Filling, box: PillBox): Progress {
    const rows = new Map(rowsOf(box).map((row) => [row.key, row]));
    const outdated = ticked.filter((row) => !holdsSame(row, rows.get(row.key), box.pastDoses));
    const filled = ticked.filter((row) => rows.has(row.key) && !outdated.includes(row));
    return { filled: new Set(filled.map(({ key }) => key)), outdated };
}

export function untick(filling: Filling, rows: PillBoxRow[]): Filling {
    return {
        ...filling,
        ticked: filling.ticked.filter(({ key }) => !rows.some((row) => row.key === key)),
    };
}

/** The doses that joined the plan after the box was filled: a new medicine, or a further time of day. */
export function addedSince({ listed }: Filling, box: PillBox): PillBoxRow[] {
    return listed ? rowsOf(box).filter(({ key }) => !listed.includes(key)) : [];
}

export function tick(filling: Filling, row: PillBoxRow, box: PillBox): Filling {
    return {
        ...filling,
        ticked: [...untick(filling, [row]).ticked, row],
        listed: rowsOf(box).map(({ key }) => key),
    };
}
