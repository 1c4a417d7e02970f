import { z } from 'zod';

import { inputError } from 'domain/input/errors';
import { calendarDate, text } from 'domain/input/fields';

import { optionalDate } from './editor/dosingForm';
import { medicineError } from './errors';
import { REASON_CODES } from './records';

/** The reasons that are offered for each way of taking less. */
export const REASONS_FOR = {
    pause: ['advised', 'side-effects', 'procedure', 'ran-out', 'other'],
    stop: ['advised', 'side-effects', 'not-needed', 'ran-out', 'other'],
    cutBack: ['advised', 'side-effects', 'ran-out', 'mistake', 'other'],
    delete: ['mistake', 'advised', 'side-effects', 'ran-out', 'other'],
} as const;

export const reasonForm = z
    .object({ reasonCode: z.enum(REASON_CODES, inputError('reason')), reason: text(400) })
    .refine(({ reasonCode, reason }) => reasonCode !== 'other' || reason, {
        path: ['reason'],
        error: medicineError('ownReason'),
    });

const pauseAnswers = reasonForm.safeExtend({ from: calendarDate, resumeOn: optionalDate });

/** `earliest` is today, or the first day of a running pause whose end is being changed. */
export function pauseForm(today: string, earliest = today): typeof pauseAnswers {
    return pauseAnswers
        .refine(({ from }) => from >= earliest, {
            path: ['from'],
            error: inputError('todayOrLater'),
        })
        .refine(({ from, resumeOn }) => !resumeOn || resumeOn > from, {
            path: ['resumeOn'],
            error: medicineError('resumeDay'),
        })
        .refine(({ resumeOn }) => !resumeOn || resumeOn > today, {
            path: ['resumeOn'],
            error: medicineError('stepDay'),
        });
}
