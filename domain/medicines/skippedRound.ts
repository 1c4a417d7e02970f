import { addDays } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';

import { plannedDoses } from './doses';
import { currentRegimen, type MedicinePlan } from './plan';
import { daysInRound, isWeeklyOrRarer, nextDayOf } from './repeat';
import { dosingOn, slotsOn } from './schedule';

/** A weekly or rarer dose that a change leaves out, so that the next may be months away. */
export interface SkippedRound {
    date: string;
    next: string;
}

/** The new schedule has a dose today, which the change does not add: its time has passed, say. */
export function skippedByChange(
    before: MedicinePlan,
    after: MedicinePlan,
    now: Date,
): SkippedRound | undefined {
    const regimen = currentRegimen(after, now);
    const { repeat } = regimen.dosing;
    const date = localDate(now, regimen.zone);
    const isSkipped =
        isWeeklyOrRarer(repeat) &&
        slotsOn(regimen, date).length > 0 &&
        !slotsOn(currentRegimen(before, now), date).length &&
        !plannedDoses(after, date, date).length;
    return isSkipped ? { date, next: nextDayOf(repeat, addDays(date, 1)) } : undefined;
}

/** The first dose still to come that a pause would cover. */
export function skippedByPause(
    plan: MedicinePlan,
    { from, resumeOn }: { from: string; resumeOn: string },
    now: Date,
): SkippedRound | undefined {
    const regimen = currentRegimen(plan, now);
    const { repeat } = dosingOn(regimen, resumeOn);
    if (!isWeeklyOrRarer(repeat)) return undefined;
    const next = nextDayOf(repeat, resumeOn);
    const covered = plannedDoses(plan, from, addDays(from, daysInRound(repeat))).find(
        ({ date, dueAt }) => date < resumeOn && new Date(dueAt) > now,
    );
    return covered && slotsOn(regimen, next).length ? { date: covered.date, next } : undefined;
}
