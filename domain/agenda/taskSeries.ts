import { derivedId } from 'domain/records/derivedId';
import type { FieldsOf } from 'domain/records/registry';
import { put, type Write } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { instantAt, localDate, localTime } from 'domain/time/zone';

import { NOT_ACTED_ON, type Occurrence } from './occurrence';
import { fallsOn } from './repeatRule';
import { MAX_EARLIER_PLANS, type Task, type TaskPlan } from './task';

/** When the plan moves to another zone, a series keeps its time of day and a single task its instant. */
export function startOf(plan: TaskPlan, zone: string): { date: string; time: string } {
    const readIn = plan.repeatRule === null ? zone : (plan.timeZone ?? zone);
    return { date: localDate(plan.startAt, readIn), time: localTime(plan.startAt, readIn) };
}

/** What a task plans on these dates. */
export function taskOccurrences(task: Task, dates: string[], zone: string): Occurrence[] {
    const planOn = (date: string): TaskPlan =>
        task.earlier.find(({ until }) => date <= until) ?? task;

    return [...new Set(dates.map(planOn))].flatMap((plan) => {
        const start = startOf(plan, zone);
        const isPlanned = (date: string): boolean =>
            planOn(date) === plan &&
            date <= (plan.endDate ?? date) &&
            fallsOn(plan.repeatRule, start.date, date);
        return dates.filter(isPlanned).map((date) => ({
            ...NOT_ACTED_ON,
            id: derivedId(task.id, date),
            taskId: task.id,
            type: task.type,
            title: plan.title,
            date,
            timeZone: zone,
            dueAt: instantAt(date, start.time, zone).toISOString(),
            dose: null,
        }));
    });
}

function plansBefore(held: Task, today: string): Task['earlier'] {
    const { title, startAt, timeZone, repeatRule, endDate, earlier } = held;
    const until = addDays(today, -1);
    const hasPast = repeatRule !== null && localDate(startAt, timeZone ?? 'UTC') <= until;
    if (!hasPast || earlier.some((plan) => plan.until >= until)) return earlier;
    const ended = { title, startAt, timeZone, repeatRule, endDate, until };
    return [...earlier, ended].slice(-MAX_EARLIER_PLANS);
}

/** An edit to a series counts from `today`: the days before keep what was planned for them. */
export function saveTask(
    id: string,
    fields: FieldsOf<'tasks'>,
    held: Task | null,
    today: string,
): Write {
    return put('tasks', id, { ...fields, earlier: held ? plansBefore(held, today) : [] });
}
