import { z } from 'zod';

import { calendarDate } from 'domain/input/fields';

import { medicineError } from '../errors';
import { regimen, type Step } from '../regimen';
import { dosingAnswers, dosingOf, withoutHiddenFields } from './dosingForm';
import type { DosingValues } from './dosingValues';

export interface StepValues extends DosingValues {
    from: string;
    instructions: string;
}

/** A step as the editor holds it. */
export interface DraftStep extends Step {
    /** It has the same times as the first dosing, so it goes along when those move. */
    sharesTimes: boolean;
}

export function draftStep(step: Step, firstTimes: { time: string }[]): DraftStep {
    const { slots } = step.dosing;
    const sharesTimes =
        slots.length === firstTimes.length &&
        slots.every((slot) => firstTimes.some(({ time }) => time === slot.time));
    return { ...step, sharesTimes };
}

export function plainStep({ from, dosing, instructions }: DraftStep): Step {
    return { from, dosing, ...(instructions !== undefined && { instructions }) };
}

/** A step has instructions of its own only if they differ from those that it would inherit. */
export function stepForm(
    today: string,
    others: Step[],
    inherited = '',
): z.ZodType<Step, StepValues> {
    const from = calendarDate
        .refine((date) => date > today, medicineError('stepDay'))
        .refine(
            (date) => others.every((step) => step.from !== date),
            medicineError('repeatedStep'),
        );
    return z
        .custom<StepValues>()
        .transform(withoutHiddenFields)
        .pipe(dosingAnswers.safeExtend({ from, instructions: regimen.shape.instructions }))
        .transform((answers) => ({
            from: answers.from,
            dosing: dosingOf(answers, answers.from),
            ...(answers.instructions !== inherited && { instructions: answers.instructions }),
        }));
}
