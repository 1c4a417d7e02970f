import { dequal } from 'dequal';

import { plannedDoses } from 'domain/medicines/doses';
import { moveLaterDoses } from 'domain/medicines/moveLaterDoses';
import { currentRegimen, type MedicinePlan } from 'domain/medicines/plan';
import type { Regimen, Repeat } from 'domain/medicines/regimen';
import { daysInRound, isWeeklyOrRarer, repeatsOn } from 'domain/medicines/repeat';
import { dosingOn, slotsOn, stateOn } from 'domain/medicines/schedule';
import type { Write } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { instantAt, localDate } from 'domain/time/zone';

import { occurrencesOf } from './expand';
import type { Occurrence } from './occurrence';
import { isOpen, statusAt } from './status';

/** The regimen that was in force when `date` ended. */
function regimenOn(plan: MedicinePlan, date: string): Regimen {
    const period = plan.periods.findLast(
        ({ change, regimen }) => localDate(change.from, regimen.zone) <= date,
    );
    return period?.regimen ?? currentRegimen(plan, new Date(date));
}

function rareRepeatOn(plan: MedicinePlan, date: string): Repeat | undefined {
    const { repeat } = dosingOn(regimenOn(plan, date), date);
    return plan.medicine.kind === 'drug' && isWeeklyOrRarer(repeat) ? repeat : undefined;
}

export interface RareMedicine {
    plan: MedicinePlan;
    /**
     * Two rounds before the date that was asked about. The last dose may still be open, and the
     * one before it may have been taken so late that the two would be a double.
     */
    since: string;
}

/** The medicines that are taken weekly or more rarely on `date`. */
export function rareMedicines(plans: MedicinePlan[], date: string): RareMedicine[] {
    return plans.flatMap((plan) => {
        const repeat = rareRepeatOn(plan, date);
        return repeat ? { plan, since: addDays(date, -2 * daysInRound(repeat)) } : [];
    });
}

/** When the next dose is due or, if that is sooner, when the schedule stops, pauses or changes. */
function lateUntil(plan: MedicinePlan, dose: Occurrence): string | undefined {
    const repeat = rareRepeatOn(plan, dose.date);
    if (!repeat || !repeatsOn(repeat, dose.date)) return undefined;
    for (let days = 1; days <= daysInRound(repeat); days += 1) {
        const date = addDays(dose.date, days);
        const regimen = regimenOn(plan, date);
        const goesOn =
            stateOn(regimen, date) === 'taking' && dequal(dosingOn(regimen, date).repeat, repeat);
        const time = goesOn ? slotsOn(regimen, date)[0]?.time : '00:00';
        if (time) return instantAt(date, time, regimen.zone).toISOString();
    }
    return undefined;
}

/** Gives `lateUntil` to each open dose of these medicines, unless an extra dose has made up for it. */
function withLateUntil(occurrences: Occurrence[], rare: RareMedicine[]): Occurrence[] {
    return occurrences.map((one) => {
        const plan = rare.find(({ plan: { medicine } }) => medicine.id === one.taskId)?.plan;
        if (!plan || !isOpen(one)) return one;
        const isMadeUp = occurrences.some(
            ({ taskId, dose, dueAt }) => taskId === one.taskId && dose?.extra && dueAt > one.dueAt,
        );
        return isMadeUp ? one : { ...one, lateUntil: lateUntil(plan, one) };
    });
}

/** Adds each rare medicine's rounds before `first` to the occurrences from `first` on. */
export function withRareDoses(
    occurrences: Occurrence[],
    rare: RareMedicine[],
    logEntries: Occurrence[],
    first: string,
): Occurrence[] {
    const before = rare.flatMap(({ plan, since }) => {
        const own = logEntries.filter(({ taskId }) => taskId === plan.medicine.id);
        const { zone } = regimenOn(plan, first);
        return occurrencesOf(
            { medicines: [plan], tasks: [], zone },
            own,
            since,
            addDays(first, -1),
        );
    });
    before.sort((a, b) => a.dueAt.localeCompare(b.dueAt));
    return withLateUntil([...before, ...occurrences], rare);
}

/** A missed dose of a weekly or rarer medicine, which is still asked for. */
export function isOverdue(dose: Occurrence, now: Date): boolean {
    const { lateUntil: until } = dose;
    return until !== undefined && now < new Date(until) && statusAt(dose, now) === 'missed';
}

/**
 * The change that counts later doses from the day of a late one, and where it takes the next. There
 * is none if it would push a dose past an end date in the coming year.
 */
export function laterDosesMove(
    plan: MedicinePlan,
    dose: Occurrence,
    takenAt: Date,
    now: Date,
): { from: string; to: string; write: Write } | undefined {
    const takenOn = localDate(takenAt, dose.timeZone);
    const repeat = rareRepeatOn(plan, takenOn);
    const moved = repeat && takenOn > dose.date && moveLaterDoses(plan, takenOn, now);
    if (!moved) return undefined;
    const { endDate } = currentRegimen(plan, now);
    const isCourse = endDate !== null && endDate < addDays(takenOn, 366);
    const last = isCourse ? endDate : addDays(takenOn, daysInRound(repeat));
    const before = plannedDoses(plan, takenOn, last);
    const after = plannedDoses(moved.plan, takenOn, last);
    if (isCourse && after.length < before.length) return undefined;
    const [from, to] = [before[0]?.date, after[0]?.date];
    return from && to && from !== to ? { from, to, write: moved.write } : undefined;
}
