import { z } from 'zod';

import { calendarDate, text } from 'domain/input/fields';

import { optionalDate } from './editor/dosingForm';

export const INTERRUPTION_REASONS = {
    pause: ['advised', 'sideEffects', 'procedure', 'ranOut', 'other'],
    stop: ['advised', 'sideEffects', 'notNeeded', 'ranOut', 'other'],
} as const;

const answers = z.object({
    from: calendarDate,
    resumeOn: optionalDate,
    why: z.enum([...INTERRUPTION_REASONS.pause, ...INTERRUPTION_REASONS.stop], 'Choose a reason'),
    note: text(400),
});

/** Pausing and stopping share it. A stop leaves the dates as they are, and takes effect at once. */
export function stopOrPauseForm(today: string): typeof answers {
    return answers
        .refine(({ from }) => from >= today, {
            path: ['from'],
            error: 'Choose today or a later day',
        })
        .refine(({ from, resumeOn }) => !resumeOn || resumeOn > from, {
            path: ['resumeOn'],
            error: 'Choose a day after the pause begins',
        })
        .refine(({ why, note }) => why !== 'other' || note, {
            path: ['note'],
            error: 'Type the reason',
        });
}
