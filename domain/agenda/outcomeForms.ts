import { z } from 'zod';

import { CONFIRM_WITHIN } from 'domain/clinical/agenda';
import { typedNumber } from 'domain/input/amount';
import { inputError } from 'domain/input/errors';
import { calendarDate, timeOfDay } from 'domain/input/fields';
import { withoutUnit } from 'domain/medicines/forms';
import { doseAmount } from 'domain/medicines/regimen';
import { HOUR } from 'domain/time/units';
import { instantAt } from 'domain/time/zone';

import { agendaError } from './errors';
import { occurrenceNote, SKIP_REASONS } from './occurrence';

export interface TypedDose {
    amount: string;
    date: string;
    time: string;
}

export interface TakenDose {
    /** Absent when it was not asked for. */
    amount?: number;
    takenAt: Date;
}

/** When a dose was taken and, given the `unit` that it is counted in, how much. */
export function takenDoseForm(
    zone: string,
    clock: () => Date,
    unit?: string,
): z.ZodType<TakenDose, TypedDose> {
    const amount =
        unit === undefined
            ? z.string().transform(() => undefined)
            : z
                  .string()
                  .transform((typed) => withoutUnit(typed, unit))
                  .pipe(typedNumber())
                  .pipe(doseAmount);
    return z.object({ amount, date: calendarDate, time: timeOfDay }).transform((typed, context) => {
        const takenAt = instantAt(typed.date, typed.time, zone);
        const ago = clock().getTime() - takenAt.getTime();
        const refuse = (message: string): void =>
            context.addIssue({ code: 'custom', path: ['time'], message });

        if (ago < 0) refuse(agendaError('takenInFuture'));
        if (ago > CONFIRM_WITHIN) {
            refuse(agendaError('takenTooLongAgo', { hours: CONFIRM_WITHIN / HOUR }));
        }
        return { amount: typed.amount, takenAt };
    });
}

export const outcomeForm = z.object({ note: occurrenceNote });

export const skipForm = outcomeForm.extend({
    reason: z.string().pipe(z.enum(SKIP_REASONS, inputError('reason'))),
});
