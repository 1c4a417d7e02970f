import { z } from 'zod';

import {
    calendarDate,
    id,
    instant,
    requiredText,
    text,
    timeOfDay,
    timeZone,
} from 'domain/input/fields';
import { MEASUREMENT_KINDS } from 'domain/measurements/readings';
import type { Stored } from 'domain/records/recordType';

import { agendaError } from './errors';
import { repeatRule } from './repeatRule';

/** Dose tasks are derived from medicines, so no task record has that type. */
export const TASK_TYPES = ['measurement', 'training', 'check', 'appointment', 'other'] as const;

export const MAX_EARLIER_PLANS = 100;

export const MAX_EXCEPTIONS = 200;

const planFields = z.object({
    title: requiredText(120, agendaError('title')),
    startAt: instant,
    /** The zone in which `startAt` was entered. Without one it is the patient's. */
    timeZone: timeZone.nullable().default(null),
    repeatRule: text(40)
        .toLowerCase()
        .transform((rule) => (rule === '' || rule === 'none' ? null : rule))
        .pipe(repeatRule.nullable())
        .nullable()
        .default(null),
    endDate: calendarDate.nullable().default(null),
});

/** What one day of a series can be changed to. */
export const taskDayFields = z.object({
    title: planFields.shape.title,
    date: calendarDate,
    time: timeOfDay,
});

/** Without a title of its own it has that of its series. */
const exceptionFields = taskDayFields.partial({ title: true }).extend({ replaces: calendarDate });

export const taskFields = planFields.extend({
    type: z.enum(TASK_TYPES, agendaError('doseAsTask')),
    /** The record that this task comes from and is edited through, such as a training plan. */
    sourceId: id.nullable().default(null),
    measurementKind: z.enum(MEASUREMENT_KINDS).nullable().default(null),
    notes: text(2000).default(''),
    /** What was planned before each edit, oldest first, each up to and including its `until`. */
    earlier: z
        .array(planFields.extend({ until: calendarDate }))
        .max(MAX_EARLIER_PLANS)
        .default([]),
    /** The days of a series that were changed one by one. */
    exceptions: z.array(exceptionFields).max(MAX_EXCEPTIONS).optional(),
});

export type TaskPlan = z.output<typeof planFields>;

export type TaskDay = z.output<typeof taskDayFields>;

export type TaskException = z.output<typeof exceptionFields>;

export type Task = Stored<z.output<typeof taskFields>>;
