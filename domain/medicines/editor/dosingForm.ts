import { z } from 'zod';

import { optionalTypedNumber, typedNumber } from 'domain/input/amount';
import { inputError } from 'domain/input/errors';
import { calendarDate, timeOfDay } from 'domain/input/fields';

import { medicineError } from '../errors';
import { withoutUnit } from '../forms';
import {
    asNeeded,
    dayCount,
    doseAmount,
    dosing,
    type Dosing,
    monthCount,
    type Repeat,
} from '../regimen';
import { daysOf } from '../repeat';
import { identifySlots } from '../slots';
import {
    type DosingValues,
    hasAmountPerDay,
    hasAmountPerTime,
    hasFirstDay,
    REPEATS,
} from './dosingValues';

export const optionalDate = z
    .string()
    .transform((typed) => typed || null)
    .pipe(calendarDate.nullable());

const rounded = (value: number): number => Number(value.toFixed(4));

const requiredAmount = typedNumber(medicineError('amount')).transform(rounded).pipe(doseAmount);
const amount = requiredAmount.nullable();

const weekdayAmounts = z
    .array(
        typedNumber(medicineError('dayAmount'))
            .transform((value) => rounded(value) || null)
            .pipe(doseAmount.nullable())
            .transform((value) => value ?? 0),
    )
    .refine((amounts) => amounts.some(Boolean), {
        path: [0],
        error: medicineError('noDayHasAmount'),
    });

const WEEK_RANGE = medicineError('weekCount', { max: 52 });
const weekCount = z.int(WEEK_RANGE).min(1, WEEK_RANGE).max(52, WEEK_RANGE);

const days = typedNumber(medicineError('days')).pipe(dayCount);

const COUNTS = {
    interval: days,
    weeks: typedNumber(medicineError('weeks')).pipe(weekCount),
    months: typedNumber(medicineError('months')).pipe(monthCount),
};

/** One field holds days, weeks or months, each with its own limits and messages. */
const every = z
    .custom<{ counts: keyof typeof COUNTS; typed: string }>()
    .transform(({ counts, typed }, context) => {
        const { data, error } = COUNTS[counts].safeParse(typed);
        if (error) context.addIssue(error.issues[0]?.message ?? '');
        return data ?? z.NEVER;
    });

const times = z.array(z.object({ time: timeOfDay, amount })).superRefine((rows, context) => {
    for (const [index, { time }] of rows.entries()) {
        if (rows.findIndex((row) => row.time === time) === index) continue;
        const message = medicineError('repeatedTime');
        context.addIssue({ code: 'custom', path: [index, 'time'], message });
    }
});

/** A range may be typed whole, as `1-2` or `1 or 2`, where the keyboard allows it. */
function rangeIn({ amount, upTo, unit }: DosingValues): { amount: string; upTo: string } {
    const [, least = amount, most = upTo] = /^(.+?)(?:[-–]| to | or )(.+)$/i.exec(amount) ?? [];
    return { amount: withoutUnit(least, unit), upTo: withoutUnit(most, unit) };
}

/** Sets to `null` each field that the other answers hide, so that it cannot hold up the save. */
export function withoutHiddenFields<Values extends DosingValues>(
    values: Values,
): Omit<Values, keyof DosingValues> & z.input<typeof dosingAnswers> {
    const { kind, whenNeeded, unit } = values;
    const isDrug = kind === 'drug';
    const perTime = hasAmountPerTime(values);
    const offered = ['daily', ...REPEATS[kind]] as const;
    const repeat = whenNeeded ? 'daily' : (offered.find((one) => one === values.repeat) ?? null);
    const bare = (typed: string): string => withoutUnit(typed, unit);
    const amount = isDrug && !perTime && !hasAmountPerDay(values) ? bare(values.amount) : null;
    return {
        ...values,
        ...(!isDrug && { strength: '', form: '', unit: '' }),
        ...(isDrug && whenNeeded
            ? rangeIn(values)
            : { amount, upTo: '', dailyMax: '', minGap: '' }),
        times: (whenNeeded ? [] : values.times).map((row) => ({
            time: row.time,
            amount: perTime ? bare(row.amount) : null,
        })),
        whenNeeded: whenNeeded || values.times.length ? whenNeeded : null,
        repeat,
        weekdays: repeat === 'weekdays' ? values.weekdays : null,
        weekdayAmounts: repeat === 'weekdayAmounts' ? values.weekdayAmounts.map(bare) : null,
        alternatingAmounts: repeat === 'alternating' ? values.alternatingAmounts.map(bare) : null,
        every:
            repeat === 'interval' || repeat === 'weeks' || repeat === 'months'
                ? { counts: repeat, typed: values.every }
                : null,
        daysOn: repeat === 'cycle' ? values.daysOn : null,
        daysOff: repeat === 'cycle' ? values.daysOff : null,
        firstDay: hasFirstDay(repeat) ? values.firstDay : '',
    };
}

export const dosingAnswers = z
    .object({
        strength: dosing.shape.strength,
        form: dosing.shape.form,
        unit: dosing.shape.unit,
        amount,
        upTo: optionalTypedNumber.pipe(doseAmount.nullable()),
        times,
        whenNeeded: z
            .boolean()
            .nullable()
            .refine((chosen) => chosen !== null, medicineError('frequency')),
        dailyMax: optionalTypedNumber.pipe(asNeeded.shape.dailyMax),
        minGap: optionalTypedNumber,
        minGapUnit: z.enum(['minutes', 'hours']),
        repeat: z.custom<DosingValues['repeat']>().refine(Boolean, medicineError('whichDays')),
        weekdays: z.array(z.number()).min(1, inputError('weekdays')).nullable(),
        weekdayAmounts: weekdayAmounts.nullable(),
        alternatingAmounts: z.array(requiredAmount).nullable(),
        every: every.nullable(),
        daysOn: days.nullable(),
        daysOff: days.nullable(),
        firstDay: optionalDate,
    })
    .refine((answers) => !answers.upTo || answers.upTo >= (answers.amount ?? 0), {
        path: ['upTo'],
        error: medicineError('largestAmount'),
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

function repeatOf(answers: Answers, firstDay: string): Repeat {
    const { repeat, weekdays, weekdayAmounts, alternatingAmounts, every, daysOn, daysOff } =
        answers;
    if (weekdayAmounts) return { kind: 'weekdayAmounts', amounts: weekdayAmounts };
    if (alternatingAmounts) return { kind: 'alternating', amounts: alternatingAmounts, firstDay };
    if (weekdays && weekdays.length < 7) return { kind: 'weekdays', days: weekdays };
    if (every && repeat === 'months') return { kind: 'months', every, firstDay };
    if (every && repeat === 'weeks') return { kind: 'interval', every: every * 7, firstDay };
    if (every && every > 1) return { kind: 'interval', every, firstDay };
    if (daysOn && daysOff) return { kind: 'cycle', on: daysOn, off: daysOff, firstDay };
    return { kind: 'daily' };
}

/** Amounts by day that turn out to be all the same are one amount, on plain days. */
function simplest(
    repeat: Repeat,
    amount: number | null,
): { repeat: Repeat; amount: number | null } {
    const [only, ...others] = new Set('amounts' in repeat ? repeat.amounts.filter(Boolean) : []);
    return only && !others.length ? { repeat: daysOf(repeat), amount: only } : { repeat, amount };
}

/** Days are counted from `startsOn`, unless the answers name another first day. */
export function dosingOf(answers: Answers, startsOn: string): Dosing {
    const { strength, form, unit, whenNeeded, upTo, dailyMax, firstDay } = answers;
    const { repeat, amount } = simplest(repeatOf(answers, firstDay ?? startsOn), answers.amount);
    const doses = answers.times.map((row) => ({ ...row, amount: row.amount ?? amount }));
    const range = upTo && upTo !== amount ? { amount, upTo } : { amount };
    return {
        strength,
        form,
        unit,
        slots: identifySlots(doses, []),
        repeat,
        asNeeded: whenNeeded ? { ...range, dailyMax, minGapMinutes: gapOf(answers) } : null,
    };
}
