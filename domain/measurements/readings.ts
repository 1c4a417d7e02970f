import { z } from 'zod';

import { CONFIRMED_RANGES, READING_RANGES } from 'domain/clinical/measurements';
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

interface Range {
    min: number;
    max: number;
}

/** `accepted` may be wider than the range that the message names. */
function decimal(
    subject: Subject,
    range: RangeName,
    accepted: Range = READING_RANGES[range],
): z.ZodNumber {
    const outside = {
        error: measurementError(`${subject}Range`, READING_RANGES[range]),
        abort: true,
    };
    return z.number(inputError('number')).min(accepted.min, outside).max(accepted.max, outside);
}

function whole(subject: Subject, range: RangeName, accepted?: Range): z.ZodNumber {
    return decimal(subject, range, accepted).int(inputError('wholeNumber'));
}

function optionalText(max: number) {
    return text(max)
        .nullable()
        .transform((words) => words ?? '')
        .default('');
}

function vitalSigns(accepted: Record<keyof typeof CONFIRMED_RANGES, Range>) {
    return {
        bp: z
            .object({
                systolic: whole('systolic', 'systolic', accepted.systolic),
                diastolic: whole('diastolic', 'diastolic', accepted.diastolic),
                pulse: whole('pulse', 'bpm', accepted.bpm).nullish(),
            })
            .refine(({ systolic, diastolic }) => systolic > diastolic, {
                path: ['systolic'],
                error: measurementError('systolicNotHigher'),
            }),
        hr: z.object({ bpm: whole('heartRate', 'bpm', accepted.bpm) }),
    };
}

/** The rules of each kind's values, for the form, the store and the server alike. */
export const readingValues = {
    weight: z.object({ kg: decimal('weight', 'kg') }),
    ...vitalSigns(READING_RANGES),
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

/** The same, once the patient has said that a pressure or rate out of range is real. */
export const confirmedValues = { ...readingValues, ...vitalSigns(CONFIRMED_RANGES) };

export type MeasurementKind = keyof typeof readingValues;

export const MEASUREMENT_KINDS = Object.keys(readingValues) as MeasurementKind[];

export function isMeasurementKind(value: unknown): value is MeasurementKind {
    return MEASUREMENT_KINDS.some((kind) => kind === value);
}

/** What was measured, without when or by whom. Its kind narrows its values. */
export type Reading<Kinds extends MeasurementKind = MeasurementKind> = {
    [Kind in Kinds]: { kind: Kind; values: z.output<(typeof readingValues)[Kind]> };
}[Kinds];
