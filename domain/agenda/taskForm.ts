import { z } from 'zod';

import { parseAmount } from 'domain/input/amount';
import { inputError } from 'domain/input/errors';
import { calendarDate, timeOfDay, timeZone } from 'domain/input/fields';
import type { FieldsOf } from 'domain/records/registry';
import { instantAt } from 'domain/time/zone';

import { agendaError } from './errors';
import { hasNoDay, intervalRule, MONDAY_TO_FRIDAY, readRule, weeklyRule } from './repeatRule';
import { type Task, TASK_TYPES, taskFields } from './task';
import { startOf } from './taskSeries';

export const REPEATS = ['none', 'daily', 'weekdays', 'interval'] as const;

const typedTask = z
    .object({
        type: z.string().pipe(z.enum(TASK_TYPES, agendaError('taskType'))),
        measurementKind: taskFields.shape.measurementKind,
        title: taskFields.shape.title,
        date: calendarDate,
        time: timeOfDay,
        /** Whose clock a single task's time is on. A series follows the plan's. */
        zone: timeZone,
        repeat: z.enum(REPEATS),
        weekdays: z.array(z.number()),
        everyDays: z.string(),
        endDate: z.string(),
        notes: taskFields.shape.notes,
    })
    .superRefine(({ repeat, weekdays, everyDays, date, endDate }, context) => {
        const refuse = (field: string, message: string): void =>
            context.addIssue({ code: 'custom', path: [field], message });

        if (repeat === 'weekdays' && !weekdays.length) {
            refuse('weekdays', inputError('weekdays'));
        }
        const interval = z.int().min(1).max(365).safeParse(parseAmount(everyDays));
        if (repeat === 'interval' && !interval.success) {
            refuse('everyDays', inputError('dayCount', { max: 365 }));
        }
        if (repeat === 'none' || !endDate || !calendarDate.safeParse(date).success) return;
        if (!calendarDate.safeParse(endDate).success) {
            refuse('endDate', inputError('dateOrEmpty'));
        } else if (endDate < date) {
            refuse('endDate', agendaError('endBeforeStart'));
        } else if (
            repeat === 'weekdays' &&
            weekdays.length &&
            hasNoDay(weeklyRule(weekdays), date, endDate)
        ) {
            refuse('endDate', agendaError('onNoDay'));
        }
    });

export type TypedTask = z.input<typeof typedTask>;

function ruleOf({ repeat, weekdays, everyDays }: TypedTask): string | null {
    if (repeat === 'none') return null;
    if (repeat === 'weekdays') return weeklyRule(weekdays);
    return intervalRule(repeat === 'daily' ? 1 : Number(parseAmount(everyDays)));
}

export function taskForm(planZone: string): z.ZodType<FieldsOf<'tasks'>, TypedTask> {
    return typedTask.transform((typed) => {
        const zone = typed.repeat === 'none' ? typed.zone : planZone;
        return {
            type: typed.type,
            measurementKind: typed.type === 'measurement' ? typed.measurementKind : null,
            title: typed.title,
            startAt: instantAt(typed.date, typed.time, zone).toISOString(),
            timeZone: zone,
            repeatRule: ruleOf(typed),
            endDate: (typed.repeat !== 'none' && typed.endDate) || null,
            notes: typed.notes,
        };
    });
}

export function blankTask(date: string, zone: string): TypedTask {
    return {
        type: '',
        measurementKind: null,
        title: '',
        date,
        time: '',
        zone,
        repeat: 'none',
        weekdays: MONDAY_TO_FRIDAY,
        everyDays: '',
        endDate: '',
        notes: '',
    };
}

function typedRepeat(rule: string): Partial<TypedTask> {
    const repeat = readRule(rule);
    if ('weekdays' in repeat) return { repeat: 'weekdays', ...repeat };
    if (repeat.everyDays === 1) return { repeat: 'daily' };
    return { repeat: 'interval', everyDays: String(repeat.everyDays) };
}

/** A single task reads as it was typed, on the clock that it was typed for. */
export function asTyped(task: Task, planZone: string): TypedTask {
    const { type, measurementKind, title, notes, repeatRule, endDate } = task;
    const zone = repeatRule === null ? (task.timeZone ?? planZone) : planZone;
    const { date, time } = startOf(task, zone);
    return {
        ...blankTask(date, zone),
        ...(repeatRule && typedRepeat(repeatRule)),
        type,
        measurementKind,
        title,
        time,
        endDate: endDate ?? '',
        notes,
    };
}
