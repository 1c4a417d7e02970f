import { CROWDED_SHARE_OF_GAP } from 'domain/clinical/medicines';
import { addDays } from 'domain/time/calendar';
import { MINUTE } from 'domain/time/units';
import { localDate } from 'domain/time/zone';

import { type PlannedDose, plannedDoses } from './doses';
import { currentRegimen, type MedicinePlan } from './plan';
import { daysInRound } from './schedule';

/** The time between two doses that follow each other, where a change has altered it. */
export interface Gap {
    earlier: PlannedDose;
    later: PlannedDose;
    minutes: number;
    /** What it would have been without the change. */
    usualMinutes: number;
}

export interface ChangedGaps {
    /** The shortest of the gaps that shrink. */
    shortened: Gap | null;
    /** The longest of the gaps that grow. */
    lengthened: Gap | null;
    /** Doses that come far too soon, this once. They may be left out. */
    crowded: PlannedDose[];
}

function minutesBetween(earlier?: PlannedDose, later?: PlannedDose): number | undefined {
    return earlier && later && (Date.parse(later.dueAt) - Date.parse(earlier.dueAt)) / MINUTE;
}

function gapBefore(
    doses: PlannedDose[],
    match: (dose: PlannedDose) => boolean,
): number | undefined {
    const index = doses.findIndex(match);
    return minutesBetween(doses[index - 1], doses[index]);
}

/** The shortest gap that the new schedule has by itself, once the change is behind it. */
function settledMinutes(doses: PlannedDose[], after: string): number {
    const settled = doses.filter(({ date }) => date > after);
    return Math.min(...settled.map((dose, i) => minutesBetween(settled[i - 1], dose) ?? Infinity));
}

function gapsAround(
    date: string,
    plans: [before: MedicinePlan, after: MedicinePlan],
    now: Date,
): { gaps: Gap[]; crowded: PlannedDose[] } {
    const regimens = plans.map((plan) => currentRegimen(plan, now));
    const stages = regimens.flatMap((regimen) => [regimen, ...regimen.steps]);
    const round = Math.max(...stages.map(({ dosing }) => daysInRound(dosing.repeat)));
    const range = [addDays(date, -2 * round - 2), addDays(date, 3 * round + 3)] as const;
    const [old, doses] = [plannedDoses(plans[0], ...range), plannedDoses(plans[1], ...range)];
    const settled = settledMinutes(doses, addDays(date, 2));

    const gaps: Gap[] = [];
    const crowded: PlannedDose[] = [];
    for (const [index, later] of doses.entries()) {
        const earlier = doses[index - 1];
        const minutes = minutesBetween(earlier, later);
        if (!earlier || minutes === undefined || later.dueAt <= now.toISOString()) continue;
        const usualMinutes =
            gapBefore(old, ({ id }) => id === later.id) ??
            gapBefore(old, ({ dueAt }) => dueAt > earlier.dueAt) ??
            gapBefore(old, ({ id }) => id === earlier.id) ??
            minutes;
        gaps.push({ earlier, later, minutes, usualMinutes });
        const isCrowded = minutes < CROWDED_SHARE_OF_GAP * Math.min(usualMinutes, settled);
        if (isCrowded && crowded.at(-1) !== earlier) crowded.push(later);
    }
    return { gaps, crowded };
}

/** What a change does to the time before each dose still to come, at once and at each step. */
export function changedGaps(before: MedicinePlan, after: MedicinePlan, now: Date): ChangedGaps {
    const { steps, zone } = currentRegimen(after, now);
    const dates = [localDate(now, zone), ...steps.map(({ from }) => from)];
    const found = dates.map((date) => gapsAround(date, [before, after], now));
    const gaps = found.flatMap((one) => one.gaps).sort((a, b) => a.minutes - b.minutes);
    const crowded = new Map(found.flatMap((one) => one.crowded).map((dose) => [dose.id, dose]));
    return {
        shortened: gaps.find((gap) => gap.minutes < gap.usualMinutes) ?? null,
        lengthened: gaps.findLast((gap) => gap.minutes > gap.usualMinutes) ?? null,
        crowded: [...crowded.values()],
    };
}
