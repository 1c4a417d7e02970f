import { z } from 'zod';

import { type Adherence, adherence } from 'domain/agenda/adherence';
import type { Occurrence } from 'domain/agenda/occurrence';
import { inputError } from 'domain/input/errors';
import { calendarDate } from 'domain/input/fields';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import type { Medicine, RegimenChange } from 'domain/medicines/records';
import type { Regimen } from 'domain/medicines/regimen';
import { isActive, type MedicineState } from 'domain/medicines/schedule';
import { daysBetween } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';

import type { DateRange } from './dateRange';
import { folderError } from './errors';

const LONGEST_DAYS = 731;

export const SUMMARY_SECTIONS = ['medicines', 'readings', 'training', 'checkIns', 'mood'] as const;

export type SummarySection = (typeof SUMMARY_SECTIONS)[number];

export interface SummaryRequest extends DateRange {
    sections: SummarySection[];
}

export function summaryRange(today: string): z.ZodType<DateRange, DateRange> {
    return z.object({ first: calendarDate, last: calendarDate }).superRefine((range, context) => {
        const refuse = (field: keyof DateRange, message: string): void =>
            context.addIssue({ code: 'custom', path: [field], message });

        const days = daysBetween(range.first, range.last);
        if (range.last > today) refuse('last', inputError('inFuture'));
        if (days < 0) refuse('last', folderError('lastBeforeFirst'));
        if (days > LONGEST_DAYS) refuse('first', folderError('tooLong'));
    });
}

export function summaryRequest(today: string): z.ZodType<SummaryRequest, SummaryRequest> {
    const sections = z.array(z.enum(SUMMARY_SECTIONS)).min(1, folderError('noSection'));
    return summaryRange(today).and(z.object({ sections }));
}

/** A medicine as it stood at the end of a period, and how it was taken during it. */
export interface MedicineSummary {
    medicine: Medicine;
    regimen: Regimen;
    state: MedicineState;
    changes: RegimenChange[];
    /** The first dose of each new strength, which a planned step brings without any change. */
    newStrengths: Occurrence[];
    doses: Adherence;
    asNeededUses: number;
    extraDoses: number;
}

/** Those still in use come first. One that ended before the period is left out. */
export function summariseMedicines(
    plans: MedicinePlan[],
    occurrences: Occurrence[],
    period: { from: string; to: string },
    now: Date,
): MedicineSummary[] {
    const end = new Date(Date.parse(period.to) - 1);
    const summaries = plans.flatMap(({ medicine, periods }) => {
        const entered = periods.filter(({ change }) => change.from < period.to);
        // One that was entered after the period may have been taken during it all the same.
        const begun = periods
            .filter(({ regimen }) => regimen.startDate <= localDate(end, regimen.zone))
            .slice(0, 1);
        const plan = { medicine, periods: entered.length ? entered : begun };
        const own = occurrences.filter(({ taskId }) => taskId === medicine.id);
        const changes = entered
            .map(({ change }) => change)
            .filter(({ from }) => from >= period.from);
        const state = currentState(plan, end);
        const regimen = currentRegimen(plan, end);
        const wasInUse = isActive(currentState(plan, new Date(period.from)));
        if (!plan.periods.length || !(wasInUse || own.length || changes.length)) return [];

        const uses = own.filter(({ dose, status }) => dose?.asNeeded && status === 'done');
        return {
            medicine,
            regimen,
            state,
            changes,
            newStrengths: own
                .slice(1)
                .filter(({ dose }, index) => dose?.strength !== own[index]?.dose?.strength),
            doses: adherence(own, now),
            asNeededUses: uses.filter(({ dose }) => !dose?.extra).length,
            extraDoses: uses.filter(({ dose }) => dose?.extra).length,
        };
    });
    const rank = ({ state }: MedicineSummary): number => Number(!isActive(state));
    return summaries.sort(
        (a, b) => rank(a) - rank(b) || a.medicine.name.localeCompare(b.medicine.name),
    );
}
