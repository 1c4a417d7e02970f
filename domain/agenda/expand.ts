import { type PlannedDose, plannedDoses } from 'domain/medicines/doses';
import type { MedicinePlan } from 'domain/medicines/plan';
import type { Medicine } from 'domain/medicines/records';
import { datesFrom } from 'domain/time/calendar';
import { DAY, HOUR } from 'domain/time/units';

import { UNANSWERED, type Occurrence } from './occurrence';
import type { Task } from './task';
import { taskOccurrences } from './taskSeries';
import { withLogEntries } from './withLogEntries';

/** What a patient is asked to do, or the part of it that is wanted. */
export interface CarePlan {
    medicines: MedicinePlan[];
    tasks: Task[];
    zone: string;
}

export function doseOccurrence(
    { name, kind }: Pick<Medicine, 'name' | 'kind'>,
    planned: PlannedDose,
): Occurrence {
    const { amount, unit, strength, form } = planned;
    return {
        ...UNANSWERED,
        id: planned.id,
        taskId: planned.medicineId,
        type: 'dose',
        title: name,
        date: planned.date,
        timeZone: planned.zone,
        dueAt: planned.dueAt,
        dose: { amount, unit, strength, form, kind, asNeeded: false },
        withdrawnAt: planned.withdrawnAt,
        instructions: planned.instructions,
    };
}

/** What the plan asks for from `first` to `last`, both included. */
export function plannedOccurrences(plan: CarePlan, first: string, last: string): Occurrence[] {
    const dates = datesFrom(first, last);
    const doses = plan.medicines.flatMap((one) =>
        plannedDoses(one, first, last).map((planned) => doseOccurrence(one.medicine, planned)),
    );
    return [...doses, ...plan.tasks.flatMap((task) => taskOccurrences(task, dates, plan.zone))];
}

const FURTHEST_FROM_UTC = 14 * HOUR;

/** The instants between which to read the log entries of these dates, whatever zone they were made in. */
export function logSpan(first: string, last: string): { from: string; to: string } {
    return {
        from: new Date(Date.parse(first) - FURTHEST_FROM_UTC).toISOString(),
        to: new Date(Date.parse(last) + DAY + FURTHEST_FROM_UTC).toISOString(),
    };
}

/** The agenda of these dates: the plan, with the log entries of their `logSpan`. */
export function occurrencesOf(
    plan: CarePlan,
    logEntries: Occurrence[],
    first: string,
    last: string,
): Occurrence[] {
    return asLogged(plannedOccurrences(plan, first, last), logEntries, first, last);
}

/** The same, for a caller that keeps what is planned while the log changes. */
export function asLogged(
    planned: Occurrence[],
    logEntries: Occurrence[],
    first: string,
    last: string,
): Occurrence[] {
    const all = withLogEntries(planned, logEntries);
    return all.filter(({ date }) => date >= first && date <= last);
}
