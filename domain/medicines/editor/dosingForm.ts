import { z } from 'zod';

import { optionalTypedNumber, typedNumber } from 'domain/input/amount';
import { inputError } from 'domain/input/errors';
import { calendarDate, timeOfDay } from 'domain/input/fields';

import { medicineError } from '../errors';
import { withoutUnit } from '../forms';
import { asNeeded, dayCount, doseAmount, dosing, type Dosing, type Repeat } from '../regimen';
import { identifySlots } from '../slots';
import { type DosingValues, hasAmountPerTime } from './dosingValues';

export const optionalDate = z
    .string()
    .transform((typed) => typed || null)
    .pipe(calendarDate.nullable());

const amount = typedNumber(medicineError('amount'))
    .transform((value) => Number(value.toFixed(4)))
    .pipe(doseAmount)
    .nullable();

const days = typedNumber(medicineError('days')).pipe(dayCount).nullable();

const times = z.array(z.object({ time: timeOfDay, amount })).superRefine((rows, context) => {
    for (const [index, { time }] of rows.entries()) {
        if (rows.findIndex((row) => row.time === time) === index) continue;
        const message = medicineError('repeatedTime');
        context.addIssue({ code: 'custom', path: [index, 'time'], message });
    }
});

/** Sets to `null` each field that the other answers hide, so that it cannot hold up the save. */
export function withoutHiddenFields<Values extends DosingValues>(
    values: Values,
): Omit<Values, keyof DosingValues> & z.input<typeof dosingAnswers> {
    const { kind, whenNeeded, unit } = values;
    const isDrug = kind === 'drug';
    const perTime = hasAmountPerTime(values);
    const repeat = whenNeeded ? 'daily' : values.repeat;
    return {
        ...values,
        ...(!isDrug && { strength: '', form: '', unit: '' }),
        ...(!(isDrug && whenNeeded) && { dailyMax: '', minGap: '' }),
        amount: isDrug && !perTime ? withoutUnit(values.amount, unit) : null,
        times: (whenNeeded ? [] : values.times).map((row) => ({
            time: row.time,
            amount: perTime ? withoutUnit(row.amount, unit) : null,
        })),
        whenNeeded: whenNeeded || values.times.length ? whenNeeded : null,
        weekdays: repeat === 'weekdays' ? values.weekdays : null,
        every: repeat === 'interval' ? values.every : null,
        daysOn: repeat === 'cycle' ? values.daysOn : null,
        daysOff: repeat === 'cycle' ? values.daysOff : null,
        firstDay: repeat === 'interval' || repeat === 'cycle' ? values.firstDay : '',
    };
}

export const dosingAnswers = z
    .object({
        strength: dosing.shape.strength,
        form: dosing.shape.form,
        unit: dosing.shape.unit,
        amount,
        times,
        whenNeeded: z
            .boolean()
            .nullable()
            .refine((chosen) => chosen !== null, medicineError('frequency')),
        dailyMax: optionalTypedNumber.pipe(asNeeded.shape.dailyMax),
        minGap: optionalTypedNumber,
        minGapUnit: z.enum(['minutes', 'hours']),
        weekdays: z.array(z.number()).min(1, inputError('weekdays')).nullable(),
        every: days,
        daysOn: days,
        daysOff: days,
        firstDay: optionalDate,
    })
    .superRefine((answers, context) => {
        const [issue] = asNeeded.shape.minGapMinutes.safeParse(gapOf(answers)).error?.issues ?? [];
        if (issue) context.addIssue({ code: 'custom', path: ['minGap'], message: issue.message });
    });

type Answers = z.output<typeof dosingAnswers>;

function gapOf({
    minGap,
    minGapUnit,
}: {
    minGap: number | null;
    minGapUnit: string;
}): number | null {
    return minGap && Math.round(minGap * (minGapUnit === 'hours' ? 60 : 1));
}

function repeatOf({ weekdays, every, daysOn, daysOff }: Answers, firstDay: string): Repeat {
    if (weekdays && weekdays.length < 7) return { kind: 'weekdays', days: weekdays };
    if (every && every > 1) return { kind: 'interval', every, firstDay };
    if (daysOn && daysOff) return { kind: 'cycle', on: daysOn, off: daysOff, firstDay };
    return { kind: 'daily' };
}

/** Days are counted from `startsOn`, unless the answers name another first day. */
export function dosingOf(answers: Answers, startsOn: string): Dosing {
    const { strength, form, unit, whenNeeded, dailyMax } = answers;
    const doses = answers.times.map((row) => ({ ...row, amount: row.amount ?? answers.amount }));
    const limits = { amount: answers.amount, dailyMax, minGapMinutes: gapOf(answers) };
    return {
        strength,
        form,
        unit,
        slots: identifySlots(doses, []),
        repeat: repeatOf(answers, answers.firstDay ?? startsOn),
        asNeeded: whenNeeded ? limits : null,
    };
}
