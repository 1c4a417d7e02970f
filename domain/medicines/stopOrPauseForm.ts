import { z } from 'zod';

import { inputError } from 'domain/input/errors';
import { calendarDate, text } from 'domain/input/fields';

import { optionalDate } from './editor/dosingForm';
import { medicineError } from './errors';

export const INTERRUPTION_REASONS = {
    pause: ['advised', 'sideEffects', 'procedure', 'ranOut', 'other'],
    stop: ['advised', 'sideEffects', 'notNeeded', 'ranOut', 'other'],
} as const;

const answers = z.object({
    from: calendarDate,
    resumeOn: optionalDate,
    why: z.enum(
        [...INTERRUPTION_REASONS.pause, ...INTERRUPTION_REASONS.stop],
        inputError('reason'),
    ),
    note: text(400),
});

/** Pausing and stopping share it. A stop leaves the dates as they are, and takes effect at once. */
export function stopOrPauseForm(today: string): typeof answers {
    return answers
        .refine(({ from }) => from >= today, {
            path: ['from'],
            error: inputError('todayOrLater'),
        })
        .refine(({ from, resumeOn }) => !resumeOn || resumeOn > from, {
            path: ['resumeOn'],
            error: medicineError('resumeDay'),
        })
        .refine(({ why, note }) => why !== 'other' || note, {
            path: ['note'],
            error: medicineError('ownReason'),
        });
}
