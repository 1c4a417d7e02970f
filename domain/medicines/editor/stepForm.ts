import { z } from 'zod';

import { calendarDate } from 'domain/input/fields';

import { medicineError } from '../errors';
import type { Step } from '../regimen';
import { dosingAnswers, dosingOf, withoutHiddenFields } from './dosingForm';
import type { DosingValues } from './dosingValues';

export interface StepValues extends DosingValues {
    from: string;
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

export function stepForm(today: string, others: Step[]): z.ZodType<Step, StepValues> {
    const from = calendarDate
        .refine((date) => date > today, medicineError('stepDay'))
        .refine(
            (date) => others.every((step) => step.from !== date),
            medicineError('repeatedStep'),
        );
    return z
        .custom<StepValues>()
        .transform(withoutHiddenFields)
        .pipe(dosingAnswers.safeExtend({ from }))
        .transform((answers) => ({ from: answers.from, dosing: dosingOf(answers, answers.from) }));
}
