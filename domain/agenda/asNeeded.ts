import type { Medicine } from 'domain/medicines/records';
import type { AsNeeded, Dosing } from 'domain/medicines/regimen';
import { amountsOf } from 'domain/medicines/schedule';
import type { Write } from 'domain/records/writes';
import { DAY, MINUTE, SECOND } from 'domain/time/units';
import { localDate } from 'domain/time/zone';

import { confirm } from './commands';
import { UNANSWERED, type Occurrence } from './occurrence';

/** A dose with no time in the plan, yet to be confirmed: an as-needed use, or else an extra dose. */
export function unplannedDose(
    id: string,
    { id: taskId, name, kind }: Medicine,
    dosing: Dosing,
    at: Date,
    zone: string,
): Occurrence {
    const { asNeeded, unit, strength, form } = dosing;
    const [amount = null] = amountsOf(dosing);
    const dose = { amount, unit, strength, form, kind, asNeeded: true };
    return {
        ...UNANSWERED,
        id,
        taskId,
        type: 'dose',
        title: name,
        date: localDate(at, zone),
        timeZone: zone,
        dueAt: at.toISOString(),
        dose: asNeeded ? dose : { ...dose, extra: true },
    };
}

/** One use, now, of the usual amount. */
export function recordUse(
    id: string,
    medicine: Medicine,
    dosing: Dosing,
    now: Date,
    zone: string,
): Write {
    return confirm(unplannedDose(id, medicine, dosing, now, zone), now);
}

const MOST_CHOICES = 3;

/** The amounts to offer for a use. Of a wide range, only its ends. */
export function amountChoices({ amount, upTo }: AsNeeded): (number | null)[] {
    if (amount === null || upTo === undefined) return [amount];
    const steps = Math.ceil(upTo - amount);
    const below = Array.from(
        { length: steps < MOST_CHOICES ? steps : 1 },
        (_, step) => amount + step,
    );
    return [...below, upTo];
}

interface Usage {
    lastAt: string | null;
    inLastDay: number;
    /** One more use now would go past the maximum. */
    atMaximum: boolean;
    /** When the minimum gap ends, if it has not yet. */
    waitUntil: Date | null;
    /** So soon after the last that it is an unsteady finger, not another use. */
    isSameTap: boolean;
}

const DOUBLE_TAP = 2 * SECOND;

/** The maximum is for any 24 hours, so that midnight does not start it afresh. */
export function usageOf(uses: Occurrence[], limits: AsNeeded, now: Date): Usage {
    const times = uses.flatMap(({ doneAt }) => doneAt ?? []).sort();
    const lastAt = times.at(-1) ?? null;
    const inLastDay = times.filter((time) => now.getTime() - Date.parse(time) < DAY).length;
    // In whole minutes, as the screen shows them: five minutes after 14:02 is 14:07.
    const lastMinute = lastAt === null ? 0 : Math.floor(Date.parse(lastAt) / MINUTE);
    const gapEnds = new Date((lastMinute + (limits.minGapMinutes ?? 0)) * MINUTE);
    return {
        lastAt,
        inLastDay,
        atMaximum: inLastDay >= (limits.dailyMax ?? Infinity),
        waitUntil: limits.minGapMinutes !== null && gapEnds > now ? gapEnds : null,
        isSameTap: lastAt !== null && Math.abs(now.getTime() - Date.parse(lastAt)) < DOUBLE_TAP,
    };
}
