import { z } from 'zod';

import { parseAmount } from 'domain/input/amount';
import { inputError } from 'domain/input/errors';
import { calendarDate, timeOfDay } from 'domain/input/fields';
import type { FieldsOf } from 'domain/records/registry';
import { instantAt } from 'domain/time/zone';

import { agendaError } from './errors';
import { intervalRule, MONDAY_TO_FRIDAY, readRule, weeklyRule } from './repeatRule';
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
        if (repeat === 'none' || !endDate) return;
        if (!calendarDate.safeParse(endDate).success) {
            refuse('endDate', inputError('dateOrEmpty'));
        } else if (endDate < date) {
            refuse('endDate', agendaError('endBeforeStart'));
        }
    });

export type TypedTask = z.input<typeof typedTask>;

function ruleOf({ repeat, weekdays, everyDays }: TypedTask): string | null {
    if (repeat === 'none') return null;
    if (repeat === 'weekdays') return weeklyRule(weekdays);
    return intervalRule(repeat === 'daily' ? 1 : Number(parseAmount(everyDays)));
}

export function taskForm(zone: string): z.ZodType<FieldsOf<'tasks'>, TypedTask> {
    return typedTask.transform((typed) => ({
        type: typed.type,
        measurementKind: typed.type === 'measurement' ? typed.measurementKind : null,
        title: typed.title,
        startAt: instantAt(typed.date, typed.time, zone).toISOString(),
        timeZone: zone,
        repeatRule: ruleOf(typed),
        endDate: (typed.repeat !== 'none' && typed.endDate) || null,
        notes: typed.notes,
    }));
}

export function blankTask(date: string): TypedTask {
    return {
        type: '',
        measurementKind: null,
        title: '',
        date,
        time: '',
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

export function asTyped(task: Task, zone: string): TypedTask {
    const { type, measurementKind, title, notes, repeatRule, endDate } = task;
    const { date, time } = startOf(task, zone);
    return {
        ...blankTask(date),
        ...(repeatRule && typedRepeat(repeatRule)),
        type,
        measurementKind,
        title,
        time,
        endDate: endDate ?? '',
        notes,
    };
}
