import { CROWDED_SHARE_OF_GAP } from 'domain/clinical/medicines';
import { addDays } from 'domain/time/calendar';
import { MINUTE } from 'domain/time/units';
import { localDate } from 'domain/time/zone';

import { type PlannedDose, plannedDoses } from './doses';
import { pausesOf } from './pauses';
import { currentRegimen, type MedicinePlan } from './plan';
import type { Regimen } from './regimen';
import { daysInRound } from './repeat';
import { dosingOn, shortestGapMinutes } from './schedule';

/** The time between two doses that follow each other. */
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
    /** The shortest that shrinks below any gap of the new schedule, and so comes only once. */
    oneOff: Gap | null;
    /** Doses that come far too soon, this once. They may be left out. */
    crowded: PlannedDose[];
}

export type GapQuestion = (
    gap: Gap,
    crowded: PlannedDose[],
) => Promise<'keep' | 'leaveOut' | undefined>;

type Span = Omit<Gap, 'usualMinutes'>;

function spansBetween(doses: PlannedDose[]): Span[] {
    return doses.flatMap((later, index) => {
        const earlier = doses[index - 1];
        if (!earlier) return [];
        return {
            earlier,
            later,
            minutes: (Date.parse(later.dueAt) - Date.parse(earlier.dueAt)) / MINUTE,
        };
    });
}

function usualGapMinutes(regimen: Regimen, { later }: Span): number {
    return shortestGapMinutes(dosingOn(regimen, later.date));
}

/** The gaps of `after` that end within a round or so of a date, and have yet to end. */
function gapsAround(date: string, before: MedicinePlan, after: MedicinePlan, now: Date): Gap[] {
    const regimens = [currentRegimen(before, now), currentRegimen(after, now)] as const;
    const stages = regimens.flatMap((regimen) => [regimen, ...regimen.steps]);
    const days = Math.max(...stages.map(({ dosing }) => daysInRound(dosing.repeat))) + 2;
    const range = [addDays(date, -days), addDays(date, 2 * days)] as const;

    const former = spansBetween(plannedDoses(before, ...range));
    const following = new Map(former.map(({ earlier, minutes }) => [earlier.id, minutes]));
    const preceding = new Map(former.map(({ later, minutes }) => [later.id, minutes]));
    return spansBetween(plannedDoses(after, ...range))
        .filter(({ later }) => later.dueAt > now.toISOString())
        .map((span) => {
            const { earlier, later } = span;
            const replaced = Math.max(following.get(earlier.id) ?? 0, preceding.get(later.id) ?? 0);
            return { ...span, usualMinutes: replaced || usualGapMinutes(regimens[1], span) };
        });
}

/** What a change does to the time before each dose still to come, at once and at each step. */
export function changedGaps(before: MedicinePlan, after: MedicinePlan, now: Date): ChangedGaps {
    const regimen = currentRegimen(after, now);
    const { startDate, steps, zone } = regimen;
    const resumes = pausesOf(regimen).flatMap(({ resumeOn }) => resumeOn ?? []);
    const today = localDate(now, zone);
    const gaps = [today, startDate, ...resumes, ...steps.map(({ from }) => from)]
        .filter((date, index) => index === 0 || date > today)
        .flatMap((date) => gapsAround(date, before, after, now));
    const oneOffs = gaps
        .filter((gap) => gap.minutes < Math.min(gap.usualMinutes, usualGapMinutes(regimen, gap)))
        .map((gap) => ({ ...gap, usualMinutes: usualGapMinutes(regimen, gap) }));

    const crowded = new Map<string, PlannedDose>();
    for (const { earlier, later, minutes, usualMinutes } of oneOffs) {
        const isTooSoon = minutes < CROWDED_SHARE_OF_GAP * usualMinutes;
        if (isTooSoon && !crowded.has(earlier.id)) crowded.set(later.id, later);
    }
    const byLength = (a: Gap, b: Gap): number => a.minutes - b.minutes;
    gaps.sort(byLength);
    return {
        shortened: gaps.find((gap) => gap.minutes < gap.usualMinutes) ?? null,
        lengthened: gaps.findLast((gap) => gap.minutes > gap.usualMinutes) ?? null,
        oneOff: oneOffs.sort(byLength)[0] ?? null,
        crowded: [...crowded.values()],
    };
}
