import { z } from 'zod';

import { inputError } from 'domain/input/errors';
import { calendarDate, text, timeOfDay } from 'domain/input/fields';
import type { Stored } from 'domain/records/recordType';

import { trainingError } from './errors';
import { ACTIVITIES, bpm, whole } from './fields';

const LONGEST_MAIN_MINUTES = 180;
export const LONGEST_STAGE_DAYS = 365;
export const MOST_STAGES = 24;

/** The main phase as `count` rounds of `work` minutes, each followed by `rest` minutes. */
export const intervalFields = z
    .object({
        count: whole(2, 12, 'count'),
        work: whole(1, 30, 'minutes'),
        rest: whole(1, 10, 'minutes'),
    })
    .refine((intervals) => intervalMinutes(intervals) <= LONGEST_MAIN_MINUTES, {
        path: ['count'],
        error: trainingError('intervalsTooLong', { max: LONGEST_MAIN_MINUTES }),
    });

export type Intervals = Record<'count' | 'work' | 'rest', number>;

export function intervalMinutes({ count, work, rest }: Intervals): number {
    return count * (work + rest);
}

const workoutFields = z.object({
    activity: z.enum(ACTIVITIES).default('walk'),
    /** Monday is 1 and Sunday is 7. */
    weekdays: z
        .array(whole(1, 7, 'weekday'))
        .max(7)
        .overwrite((days) => [...new Set(days)].sort())
        .default([]),
    phaseMinutes: z
        .object({
            warmUp: whole(1, 30, 'minutes'),
            main: whole(1, LONGEST_MAIN_MINUTES, 'minutes'),
            coolDown: whole(1, 30, 'minutes'),
        })
        .default({ warmUp: 10, main: 20, coolDown: 10 }),
    /** With these, the main phase lasts as long as they do. */
    intervals: intervalFields.nullish(),
    instructions: text(200).optional(),
});

/** What to do in a session, and on which days. */
export type Workout = z.output<typeof workoutFields>;

const zoneFields = z.object({
    zoneLow: bpm.nullable().default(null),
    zoneHigh: bpm.nullable().default(null),
});

/** Runs beside the other fields' errors, so that a form can show them all at once. */
const zoneIsWhole = z.superRefine<z.output<typeof zoneFields>>(
    ({ zoneLow, zoneHigh }, context) => {
        const refuse = (field: string, message: string): void =>
            context.addIssue({ code: 'custom', path: [field], message });

        if (zoneLow !== null && zoneHigh !== null) {
            if (zoneHigh <= zoneLow) refuse('zoneHigh', inputError('highNotAboveLow'));
        } else if (zoneLow !== zoneHigh) {
            refuse(zoneLow === null ? 'zoneLow' : 'zoneHigh', inputError('bothOrNeither'));
        }
    },
    {
        when: ({ issues }) =>
            issues.every(({ path }) => path?.[0] && !(path[0] in zoneFields.shape)),
    },
);

export const stageFields = workoutFields
    .extend({ days: whole(1, LONGEST_STAGE_DAYS, 'days'), ...zoneFields.shape })
    .check(zoneIsWhole);

export type Stage = z.output<typeof stageFields>;

const stageCount = trainingError('stageCount', { max: MOST_STAGES });

/** Each stage follows the one before. The last goes on until the plan is changed. */
const programmeFields = z.object({
    startDate: calendarDate,
    stages: z.array(stageFields).min(1, stageCount).max(MOST_STAGES, stageCount),
});

export type Programme = z.output<typeof programmeFields>;

export const planFields = workoutFields
    .extend({
        /** Without these, the profile's zone or the estimate applies. A stage may have its own. */
        ...zoneFields.shape,
        time: timeOfDay.default('10:00'),
        /** Its stages take the place of the plan's own activity, days and phases. */
        programme: programmeFields.nullish(),
        /** With this, sessions are guided by effort: there is no zone, only this rate to stop at. */
        stopBpm: whole(60, 200, 'heartRate').nullish(),
        secondActivity: workoutFields
            .extend({
                time: timeOfDay.default('16:00'),
                startDate: calendarDate.nullable().default(null),
            })
            .nullish(),
    })
    .check(zoneIsWhole);

export type PlanFields = z.output<typeof planFields>;
export type TrainingPlan = Stored<PlanFields>;
