import { z } from 'zod';

import { inputError } from 'domain/input/errors';
import { calendarDate, instant, text, timeOfDay, timeZone } from 'domain/input/fields';

import { medicineError } from './errors';

export const MOST_TIMES = 12;
export const MOST_STEPS = 24;
export const MOST_ALTERNATING_DAYS = 7;

const AMOUNT_RANGE = medicineError('amountRange', { max: 100_000 });
export const doseAmount = z.number(AMOUNT_RANGE).positive(AMOUNT_RANGE).max(100_000, AMOUNT_RANGE);

const DAY_RANGE = inputError('dayCount', { max: 366 });
export const dayCount = z.int(DAY_RANGE).min(1, DAY_RANGE).max(366, DAY_RANGE);

const MONTH_RANGE = medicineError('monthCount', { max: 12 });
export const monthCount = z.int(MONTH_RANGE).min(1, MONTH_RANGE).max(12, MONTH_RANGE);

function isRising(values: (string | number)[]): boolean {
    return values.every((value, index) => index === 0 || value > (values[index - 1] ?? value));
}

/** One time of day. Its id outlasts a change of time or amount, so a moved dose is still one dose. */
const slot = z.object({
    id: z.int().min(0).max(9999),
    time: timeOfDay,
    /** A treatment has none, nor has a medicine whose `repeat` gives each day's amount. */
    amount: doseAmount.nullable(),
});

const repeat = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('daily') }),
    z.object({
        kind: z.literal('weekdays'),
        days: z.array(z.int().min(1).max(7)).min(1).refine(isRising, medicineError('daysInOrder')),
    }),
    z.object({ kind: z.literal('interval'), every: dayCount, firstDay: calendarDate }),
    z.object({ kind: z.literal('cycle'), on: dayCount, off: dayCount, firstDay: calendarDate }),
    /** On `firstDay`'s day of the month, or on the last day of a month too short to have it. */
    z.object({ kind: z.literal('months'), every: monthCount, firstDay: calendarDate }),
    z.object({
        kind: z.literal('weekdayAmounts'),
        /** Monday first. A day with 0 has no doses. */
        amounts: z
            .array(z.union([doseAmount, z.literal(0)], AMOUNT_RANGE))
            .length(7)
            .refine((amounts) => amounts.some(Boolean), medicineError('noDayHasAmount')),
    }),
    z.object({
        kind: z.literal('alternating'),
        /** One for each day in turn. `firstDay` has the first. */
        amounts: z.array(doseAmount).min(2).max(MOST_ALTERNATING_DAYS),
        firstDay: calendarDate,
    }),
]);

const USES_RANGE = medicineError('usesRange', { max: 100 });
const GAP_RANGE = medicineError('gapRange');

export const asNeeded = z.object({
    amount: doseAmount.nullable(),
    /** Makes `amount` the lower end of a range: 1–2 puffs. */
    upTo: doseAmount.optional(),
    /** The most uses in any 24 hours. */
    dailyMax: z.int(USES_RANGE).min(1, USES_RANGE).max(100, USES_RANGE).nullable(),
    minGapMinutes: z.int(GAP_RANGE).min(1, GAP_RANGE).max(10_080, GAP_RANGE).nullable(),
});

/** How much to take, and when. */
export const dosing = z
    .object({
        strength: text(60),
        form: text(60),
        /** What amounts count: tablet, puff, ml. With no amounts, the dose in its own words. */
        unit: text(200),
        slots: z.array(slot).max(MOST_TIMES),
        repeat,
        asNeeded: asNeeded.nullable(),
    })
    .refine(({ slots }) => isRising(slots.map(({ time }) => time)), medicineError('timesInOrder'))
    .refine(
        ({ slots }) => new Set(slots.map(({ id }) => id)).size === slots.length,
        medicineError('slotIds'),
    )
    .refine((value) => !value.asNeeded || !value.slots.length, medicineError('asNeededWithTimes'))
    .refine(
        (value) =>
            !('amounts' in value.repeat) || value.slots.every(({ amount }) => amount === null),
        medicineError('amountsTwice'),
    )
    .refine(
        ({ asNeeded: use }) => !use?.upTo || use.upTo > (use.amount ?? Infinity),
        medicineError('rangeOrder'),
    );

const instructions = text(2000);

const step = z.object({
    from: calendarDate,
    dosing,
    /** When left out, the instructions before it go on. */
    instructions: instructions.optional(),
});

const pause = z.object({
    from: calendarDate,
    /** With none, it lasts until someone resumes the medicine. */
    resumeOn: calendarDate.nullable(),
    /** Tells apart two people's pauses of the same days, so that ending one leaves the other. */
    madeAt: instant.optional(),
});

/** Everything that is planned for one medicine, from now on. */
export const regimen = z.object({
    dosing,
    /** Dosings that take over on later dates. */
    steps: z
        .array(step)
        .max(MOST_STEPS)
        .refine((steps) => isRising(steps.map(({ from }) => from)), medicineError('stepsInOrder')),
    instructions,
    startDate: calendarDate,
    /** The last day with doses. */
    endDate: calendarDate.nullable(),
    zone: timeZone,
    /** The earliest pause. Read them all with `pausesOf`, and set them with `pauseFields`. */
    pause: pause.nullable(),
    laterPauses: z.array(pause).max(100).optional(),
    /** When each stop that still stands was made. A restart lifts only those its author saw. */
    stops: z.array(instant).max(100),
});

export type Slot = z.output<typeof slot>;
export type Repeat = z.output<typeof repeat>;
export type AsNeeded = z.output<typeof asNeeded>;
export type Dosing = z.output<typeof dosing>;
export type Regimen = z.output<typeof regimen>;
export type Step = z.output<typeof step>;
export type Pause = z.output<typeof pause>;

/** The part of a regimen that the editor sets. */
export type Schedule = Omit<Regimen, 'zone' | 'pause' | 'laterPauses' | 'stops'>;
