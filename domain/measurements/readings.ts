import { z } from 'zod';

import { READING_RANGES } from 'domain/clinical/measurements';
import { inputError } from 'domain/input/errors';
import { requiredText, text } from 'domain/input/fields';

import { measurementError } from './errors';

type RangeName = keyof typeof READING_RANGES;

type Subject =
    | 'weight'
    | 'systolic'
    | 'diastolic'
    | 'pulse'
    | 'heartRate'
    | 'diet'
    | 'minutes'
    | 'cigarettes'
    | 'labValue';

function decimal(subject: Subject, range: RangeName): z.ZodNumber {
    const { min, max } = READING_RANGES[range];
    const outside = { error: measurementError(`${subject}Range`, { min, max }), abort: true };
    return z.number(inputError('number')).min(min, outside).max(max, outside);
}

function whole(subject: Subject, range: RangeName): z.ZodNumber {
    return decimal(subject, range).int(inputError('wholeNumber'));
}

function optionalText(max: number) {
    return text(max)
        .nullable()
        .transform((words) => words ?? '')
        .default('');
}

/** The rules of each kind's values, for the form, the store and the server alike. */
export const readingValues = {
    weight: z.object({ kg: decimal('weight', 'kg') }),
    bp: z
        .object({
            systolic: whole('systolic', 'systolic'),
            diastolic: whole('diastolic', 'diastolic'),
            pulse: whole('pulse', 'bpm').nullish(),
        })
        .refine(({ systolic, diastolic }) => systolic > diastolic, {
            path: ['systolic'],
            error: measurementError('systolicNotHigher'),
        }),
    hr: z.object({ bpm: whole('heartRate', 'bpm') }),
    diet: z.object({ score: whole('diet', 'dietScore'), note: optionalText(1000) }),
    exercise: z.object({
        minutes: whole('minutes', 'minutes'),
        /** One of `EXERCISE_TYPES`, or the patient's own word. */
        type: requiredText(60, measurementError('exerciseType')),
    }),
    smoking: z.object({ cigarettes: whole('cigarettes', 'cigarettes') }),
    lab: z.object({
        /** One of `LAB_TESTS`, or any other name. */
        test: requiredText(80, measurementError('labTest')),
        value: decimal('labValue', 'labValue'),
        /** Empty for a ratio, such as INR. */
        unit: optionalText(24),
    }),
};

export type MeasurementKind = keyof typeof readingValues;

export const MEASUREMENT_KINDS = Object.keys(readingValues) as MeasurementKind[];

export function isMeasurementKind(value: unknown): value is MeasurementKind {
    return MEASUREMENT_KINDS.some((kind) => kind === value);
}

/** What was measured, without when or by whom. Its kind narrows its values. */
export type Reading<Kinds extends MeasurementKind = MeasurementKind> = {
    [Kind in Kinds]: { kind: Kind; values: z.output<(typeof readingValues)[Kind]> };
}[Kinds];
