import { z } from 'zod';

import { CONFIRM_WITHIN } from 'domain/clinical/agenda';
import { inputError } from 'domain/input/errors';
import { calendarDate, timeOfDay } from 'domain/input/fields';
import { HOUR } from 'domain/time/units';
import { instantAt } from 'domain/time/zone';

import { agendaError } from './errors';
import { occurrenceNote, SKIP_REASONS } from './occurrence';

/** The time that a patient gives for a dose. `clock` is read at the tap that saves it. */
export function takenAtForm(
    zone: string,
    clock: () => Date,
): z.ZodType<Date, { date: string; time: string }> {
    return z.object({ date: calendarDate, time: timeOfDay }).transform((typed, context) => {
        const takenAt = instantAt(typed.date, typed.time, zone);
        const ago = clock().getTime() - takenAt.getTime();
        const refuse = (message: string): void =>
            context.addIssue({ code: 'custom', path: ['time'], message });

        if (ago < 0) refuse(agendaError('takenInFuture'));
        if (ago > CONFIRM_WITHIN)
            refuse(agendaError('takenTooLongAgo', { hours: CONFIRM_WITHIN / HOUR }));
        return takenAt;
    });
}

export const outcomeForm = z.object({ note: occurrenceNote });

export const skipForm = outcomeForm.extend({
    reason: z.string().pipe(z.enum(SKIP_REASONS, inputError('reason'))),
});
