import { derivedId } from 'domain/records/derivedId';
import type { FieldsOf } from 'domain/records/registry';
import { put, type Write } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { DAY } from 'domain/time/units';
import { instantAt, localDate, localTime } from 'domain/time/zone';

import { UNANSWERED, type Occurrence } from './occurrence';
import { fallsOn } from './repeatRule';
import {
    MAX_EARLIER_PLANS,
    MAX_EXCEPTIONS,
    type Task,
    type TaskDay,
    type TaskException,
    type TaskPlan,
} from './task';

/** When the plan moves to another zone, a series keeps its time of day and a single task its instant. */
export function startOf(plan: TaskPlan, zone: string): { date: string; time: string } {
    const readIn = plan.repeatRule === null ? zone : (plan.timeZone ?? zone);
    return { date: localDate(plan.startAt, readIn), time: localTime(plan.startAt, readIn) };
}

function occurrenceOn(date: string, task: Task, plan: TaskPlan, zone: string): Occurrence {
    const isSingle = plan.repeatRule === null;
    const { time } = startOf(plan, zone);
    return {
        ...UNANSWERED,
        // In another zone a single task may fall on another date, and is still the same one.
        id: derivedId(task.id, isSingle ? localDate(plan.startAt, plan.timeZone ?? zone) : date),
        taskId: task.id,
        type: task.type,
        title: plan.title,
        date,
        timeZone: zone,
        dueAt: isSingle ? plan.startAt : instantAt(date, time, zone).toISOString(),
        dose: null,
    };
}

function regularOccurrences(task: Task, dates: string[], zone: string): Occurrence[] {
    const planOn = (date: string): TaskPlan =>
        task.earlier.find(({ until }) => date <= until) ?? task;
    // Years of past appointments are passed over without asking what day it was in the zone.
    const isLongOver = ({ repeatRule, startAt }: TaskPlan): boolean =>
        repeatRule === null && Date.parse(startAt) + DAY < Date.parse(dates[0] ?? '');

    return [...task.earlier, task].flatMap((plan) => {
        if (isLongOver(plan)) return [];
        const own = dates.filter((date) => date <= (plan.endDate ?? date) && planOn(date) === plan);
        return own
            .filter((date) => fallsOn(plan.repeatRule, startOf(plan, zone).date, date))
            .map((date) => occurrenceOn(date, task, plan, zone));
    });
}

/** A day that keeps its date keeps its answer. Moved to another date, it is asked for afresh. */
function exceptionId(task: Task, { replaces, date }: TaskException): string {
    return date === replaces ? derivedId(task.id, date) : derivedId(task.id, replaces, date);
}

/** What a task plans on these dates, which are in order. */
export function taskOccurrences(task: Task, dates: string[], zone: string): Occurrence[] {
    const { exceptions = [] } = task;
    const unchanged = dates.filter((date) => !exceptions.some(({ replaces }) => replaces === date));
    const changed = exceptions
        .filter(({ date }) => dates.includes(date))
        .flatMap((exception) =>
            regularOccurrences(task, [exception.replaces], zone).map((regular) => ({
                ...regular,
                id: exceptionId(task, exception),
                title: exception.title ?? regular.title,
                date: exception.date,
                dueAt: instantAt(exception.date, exception.time, zone).toISOString(),
            })),
        );
    return [...regularOccurrences(task, unchanged, zone), ...changed];
}

/** The series with one of its days changed, and every other as it was. */
export function withDayChanged(task: Task, occurrence: Occurrence, day: TaskDay): Task {
    const { exceptions = [] } = task;
    const former = exceptions.find((one) => exceptionId(task, one) === occurrence.id);
    const exception = {
        ...day,
        replaces: former?.replaces ?? occurrence.date,
        title: day.title === occurrence.title ? former?.title : day.title,
    };
    const others = exceptions.filter((one) => one !== former);
    return { ...task, exceptions: [...others, exception].slice(-MAX_EXCEPTIONS) };
}

function plansBefore(existing: Task, today: string): Task['earlier'] {
    const { title, startAt, timeZone, repeatRule, endDate, earlier } = existing;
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
    existing: Task | null,
    today: string,
): Write {
    const earlier = existing ? plansBefore(existing, today) : [];
    const exceptions = existing?.exceptions?.filter(
        ({ replaces }) => fields.repeatRule || replaces < today,
    );
    return put('tasks', id, { ...fields, earlier, ...(exceptions && { exceptions }) });
}
