import { z } from 'zod';

import { READING_RANGES } from 'domain/clinical/measurements';
import { requiredText, text } from 'domain/input/fields';

type RangeName = keyof typeof READING_RANGES;

const IF_REAL = '. If this reading is real, get help now';

function decimal(subject: string, range: RangeName, ending = ''): z.ZodNumber {
    const { min, max } = READING_RANGES[range];
    const outside = { error: `${subject} must be from ${min} to ${max}${ending}`, abort: true };
    return z.number('Enter a number').min(min, outside).max(max, outside);
}

function whole(subject: string, range: RangeName, ending?: string): z.ZodNumber {
    return decimal(subject, range, ending).int('Enter a whole number');
}

function optionalText(max: number) {
    return text(max)
        .nullable()
        .transform((words) => words ?? '')
        .default('');
}

/** The rules of each kind's values, for the form, the store and the server alike. */
export const readingValues = {
    weight: z.object({ kg: decimal('Weight', 'kg', ' kg') }),
    bp: z
        .object({
            systolic: whole('Systolic', 'systolic', IF_REAL),
            diastolic: whole('Diastolic', 'diastolic', IF_REAL),
            pulse: whole('Pulse', 'bpm', IF_REAL).nullish(),
        })
        .refine(({ systolic, diastolic }) => systolic > diastolic, {
            path: ['systolic'],
            error: 'Systolic must be higher than diastolic',
        }),
    hr: z.object({ bpm: whole('Heart rate', 'bpm', IF_REAL) }),
    diet: z.object({ score: whole('The score', 'dietScore'), note: optionalText(1000) }),
    exercise: z.object({
        minutes: whole('Minutes', 'minutes'),
        /** One of `EXERCISE_TYPES`, or the patient's own word. */
        type: requiredText(60, 'Say what you did'),
    }),
    smoking: z.object({ cigarettes: whole('Cigarettes', 'cigarettes') }),
    lab: z.object({
        /** One of `LAB_TESTS`, or any other name. */
        test: requiredText(80, 'Say which test it was'),
        value: decimal('The result', 'labValue'),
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
