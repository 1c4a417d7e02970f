import { dequal } from 'dequal';
import { z } from 'zod';

import { parseAmount } from 'domain/input/amount';
import { calendarDate, text, timeOfDay } from 'domain/input/fields';
import { scheduleOf } from 'domain/medicines/editor/draftSchedule';
import { draftStep } from 'domain/medicines/editor/stepForm';
import { pluralOf, splitAmount } from 'domain/medicines/forms';
import { stopped } from 'domain/medicines/stopOrPause';
import {
    doseAmount,
    dosing,
    type Dosing,
    MOST_TIMES,
    type Regimen,
} from 'domain/medicines/regimen';
import { daysOf } from 'domain/medicines/repeat';
import { invalid } from 'server/http/refusal';

/** A regimen as the few plain fields that a simple client of the API reads and writes. */
export const flatFields = z
    .object({
        strength: dosing.shape.strength,
        form: dosing.shape.form,
        dosePerIntake: text(200),
        times: z
            .array(timeOfDay, 'Give a list of times')
            .max(MOST_TIMES, `Give at most ${MOST_TIMES} times`)
            .refine((times) => new Set(times).size === times.length, 'List each time only once'),
        startDate: calendarDate,
        endDate: calendarDate.nullable(),
        active: z.boolean('Give true or false'),
    })
    .partial();

type FlatFields = z.output<typeof flatFields>;

/** Joins amounts that differ from time to time. */
const AND = ' + ';

/** Joins amounts that differ from day to day. */
const THEN = ' / ';

const ONE_OR_EACH_DAY =
    'Give one amount or, with set times, one for each of this medicine’s days in its present unit';

function doseText({ slots, repeat, asNeeded, unit }: Dosing): string {
    const spelt = (amount: number | null): string =>
        amount === null ? unit : `${amount} ${amount > 1 ? pluralOf(unit) : unit}`.trim();
    if (asNeeded?.upTo) return `${asNeeded.amount}-${spelt(asNeeded.upTo)}`;
    if ('amounts' in repeat) return repeat.amounts.map(spelt).join(THEN);
    const amounts = (asNeeded ? [asNeeded] : slots).map(({ amount }) => spelt(amount));
    return new Set(amounts).size > 1 ? amounts.join(AND) : (amounts[0] ?? '');
}

/** Anything but plain numbers with one unit, such as `1-2 puffs`, is kept word for word. */
function readDose(words: string, times: number): { amounts: (number | null)[]; unit: string } {
    const parts = words.split(AND).map(splitAmount);
    const amounts = parts.map(
        ({ number }) => doseAmount.safeParse(parseAmount(number)).data ?? null,
    );
    const unit = parts[0]?.unit ?? '';
    const isPlain =
        [1, times].includes(parts.length) &&
        /^[a-z]*$/i.test(unit) &&
        parts.every((part, index) => part.unit === unit && amounts[index] !== null);
    return isPlain ? { amounts, unit } : { amounts: [null], unit: words };
}

export function flatten(regimen: Regimen): Required<FlatFields> {
    const { strength, form, slots } = regimen.dosing;
    return {
        strength,
        form,
        dosePerIntake: doseText(regimen.dosing),
        times: slots.map(({ time }) => time),
        startDate: regimen.startDate,
        endDate: regimen.endDate,
        active: !regimen.stops.length,
    };
}

/** An edit from a client that has not heard of a stop also says `active`, and must not undo it. */
function isRestart(current: Regimen, sent: FlatFields): boolean {
    const asItWas = { ...flatten(current), active: true };
    const wanted = { ...asItWas, ...sent };
    return (
        sent.active === true && (wanted.startDate > asItWas.startDate || dequal(wanted, asItWas))
    );
}

/** Kept as mere words, such a list would be shown as the amount of every single dose. */
function readAmountsByDay(words: string, unit: string, days: number): number[] {
    const amounts = words
        .split(THEN)
        .map(splitAmount)
        .map((part) => (part.unit === unit ? parseAmount(part.number) : null));
    if (amounts.length === days && amounts.every((amount) => amount !== null)) return amounts;
    throw invalid('dosePerIntake', ONE_OR_EACH_DAY);
}

/** Amounts are read from their wording only when that does not come back as it was given. */
function withDoses(current: Dosing, words: string, times: string[]): Dosing {
    const { repeat, asNeeded } = current;
    const slots = times.map((time, id) => ({
        id,
        time,
        amount: current.slots[id]?.amount ?? null,
    }));
    const hasDoses = asNeeded !== null || slots.length > 0;
    if (hasDoses && words === doseText(current) && slots.length === current.slots.length) {
        return { ...current, slots };
    }
    if ('amounts' in repeat && words.includes(THEN)) {
        const days = slots.length ? repeat.amounts.length : 0;
        const amounts = readAmountsByDay(words, current.unit, days);
        return { ...current, slots, repeat: { ...repeat, amounts } };
    }
    const { amounts, unit } = readDose(words, times.length);
    const amountAt = (index: number): number | null => amounts[index] ?? amounts[0] ?? null;
    const { dailyMax = null, minGapMinutes = null } = asNeeded ?? {};
    return {
        ...current,
        unit,
        slots: slots.map((slot) => ({ ...slot, amount: amountAt(slot.id) })),
        repeat: daysOf(repeat),
        asNeeded: times.length ? null : { amount: amountAt(0), dailyMax, minGapMinutes },
    };
}

/** Whatever the fields leave out or cannot say, such as weekdays and later steps, is kept. */
export function withFlatFields(current: Regimen, sent: FlatFields, now: Date): Regimen {
    const { dosePerIntake, times, active, startDate, endDate, ...pack } = {
        ...flatten(current),
        ...sent,
    };
    const draft = {
        dosing: { ...withDoses(current.dosing, dosePerIntake, times), ...pack },
        steps: current.steps.map((step) => draftStep(step, current.dosing.slots)),
    };
    const schedule = scheduleOf(
        { ...current, ...draft, startDate, endDate, changeFrom: null },
        current,
    );
    const wanted = { ...current, ...schedule };
    if (current.stops.length) return isRestart(current, sent) ? { ...wanted, stops: [] } : current;
    return active ? wanted : { ...wanted, ...stopped(current, now) };
}
