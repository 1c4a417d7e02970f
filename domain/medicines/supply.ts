import { z } from 'zod';

import type { Occurrence } from 'domain/agenda/occurrence';
import { MISSED_AFTER } from 'domain/clinical/agenda';
import { EXPIRY_LEAD_DAYS, REFILL_LEAD_DAYS } from 'domain/clinical/medicines';
import { typedNumber } from 'domain/input/amount';
import { put, type Write } from 'domain/records/writes';
import { addDays, daysBetween } from 'domain/time/calendar';
import { DAY } from 'domain/time/units';
import { localDate } from 'domain/time/zone';

import { plannedDoses } from './doses';
import { optionalDate } from './editor/dosingForm';
import { medicineError } from './errors';
import { withoutUnit } from './forms';
import { currentRegimen, type MedicinePlan } from './plan';
import { MOST_SUPPLY, type Supply } from './records';
import type { Dosing, Regimen, Step } from './regimen';
import { slotsOn } from './schedule';

export interface CountedSupply {
    supply: Supply;
    /** Since the count. It is added up from the confirmations each time, so an undo gives it back. */
    taken: number;
    /** The medicine's log entries of today, at least. */
    recentLog: Occurrence[];
}

export interface SupplyOutlook {
    left: number;
    /** Absent when the supply outlasts the course or `daysAhead`, or the medicine has no set times. */
    runsOut: { date: string; inDays: number; refillOn: string } | null;
    refillDue: boolean;
}

const LOOK_AHEAD_DAYS = 366;

/** Thirds of a tablet do not add up exactly. */
const rounded = (amount: number): number => Number(amount.toFixed(3));

function total(doses: ({ amount: number | null } | null)[]): number {
    return doses.reduce((sum, dose) => sum + (dose?.amount ?? 1), 0);
}

export function takenAfter(instant: string, logEntries: Occurrence[]): number {
    return total(
        logEntries.filter(({ doneAt }) => doneAt && doneAt > instant).map(({ dose }) => dose),
    );
}

function supplyLeft({ count }: Supply, taken: number): number {
    return Math.max(0, rounded(count - taken));
}

export function supplyOutlook(
    plan: MedicinePlan,
    { supply, taken, recentLog }: CountedSupply,
    now: Date,
    daysAhead = LOOK_AHEAD_DAYS,
): SupplyOutlook {
    const regimen = currentRegimen(plan, now);
    const today = localDate(now, regimen.zone);
    const answered = new Set(
        recentLog.filter((logEntry) => logEntry.status !== 'scheduled').map(({ id }) => id),
    );
    const openToday = plannedDoses(plan, today, today).filter(
        ({ id, dueAt }) => !answered.has(id) && Date.parse(dueAt) + MISSED_AFTER >= now.getTime(),
    );

    const left = supplyLeft(supply, taken);
    let needed = 0;
    for (let inDays = 0; inDays <= daysAhead; inDays += 1) {
        const date = addDays(today, inDays);
        needed += total(inDays === 0 ? openToday : slotsOn(regimen, date));
        if (rounded(needed) > left) {
            const refillOn = addDays(date, -REFILL_LEAD_DAYS);
            return { left, runsOut: { date, inDays, refillOn }, refillDue: refillOn <= today };
        }
    }
    const { asNeeded } = regimen.dosing;
    const oneDayOfUse = asNeeded
        ? (asNeeded.upTo ?? total([asNeeded])) * (asNeeded.dailyMax ?? 1)
        : 0;
    return { left, runsOut: null, refillDue: left < oneDayOfUse };
}

export interface Expiry {
    date: string;
    /** Negative once it has expired. */
    inDays: number;
    replaceOn: string;
    replaceDue: boolean;
}

export function expiryOf({ expiresOn }: Supply, today: string): Expiry | null {
    if (!expiresOn) return null;
    const replaceOn = addDays(expiresOn, -EXPIRY_LEAD_DAYS);
    const inDays = daysBetween(today, expiresOn);
    return { date: expiresOn, inDays, replaceOn, replaceDue: replaceOn <= today };
}

/** Whether the count was of another strength or form than is taken now. */
export function isOfFormerPack(plan: MedicinePlan, { countedAt }: Supply, now: Date): boolean {
    const periods = plan.periods.filter(({ change }, index) => !index || change.from <= countedAt);
    const counted = currentRegimen({ ...plan, periods }, new Date(countedAt)).dosing;
    return !isSamePack(counted, currentRegimen(plan, now).dosing);
}

/** The first planned step that the present pack does not serve. */
export function nextPack({ dosing, steps }: Regimen): Step | undefined {
    return steps.find((step) => !isSamePack(step.dosing, dosing));
}

function isSamePack(one: Dosing, other: Dosing): boolean {
    return one.strength === other.strength && one.unit === other.unit;
}

export interface SupplyAnswers {
    count: number;
    expiresOn: string | null;
}

export function supplyForm(
    unit: string,
): z.ZodType<SupplyAnswers, Record<keyof SupplyAnswers, string>> {
    const count = z
        .string()
        .transform((typed) => withoutUnit(typed, unit))
        .pipe(typedNumber())
        .pipe(z.number().max(MOST_SUPPLY, medicineError('supplyRange', { max: MOST_SUPPLY })));
    return z.object({ count, expiresOn: optionalDate });
}

export function countSupply(
    medicineId: string,
    count: number,
    now: Date,
    expiresOn: string | null = null,
): Write {
    return put('supplies', medicineId, { count, countedAt: now.toISOString(), expiresOn });
}

/** A confirmation this recent may still be undone, or arrive from another device. */
const MAY_STILL_CHANGE = 30 * DAY;

/** "I got more". Older doses are folded into the count, so reading it never takes longer. */
export function addToSupply(
    supply: Supply,
    logEntries: Occurrence[],
    added: number,
    now: Date,
): Write {
    const finalUntil = new Date(now.getTime() - MAY_STILL_CHANGE).toISOString();
    const countedAt = supply.countedAt > finalUntil ? supply.countedAt : finalUntil;
    const left = supplyLeft(supply, takenAfter(supply.countedAt, logEntries));
    const count = left + added + takenAfter(countedAt, logEntries);
    return put('supplies', supply.id, { count, countedAt, expiresOn: supply.expiresOn });
}
