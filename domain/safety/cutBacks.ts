import { dequal } from 'dequal';

import { CORRECT_AS_NEEDED_WITHIN, MOST_CORRECTIONS } from 'domain/clinical/safety';
import { parseAmount } from 'domain/input/amount';
import type { Identify } from 'domain/labels/identify';
import { plannedDoses } from 'domain/medicines/doses';
import { pauseFields, pausesOf, pausesOnlyIn } from 'domain/medicines/pauses';
import { currentRegimen, type MedicinePlan } from 'domain/medicines/plan';
import type { Dosing, Regimen, Repeat } from 'domain/medicines/regimen';
import { daysInRound, fewestDaysApart } from 'domain/medicines/repeat';
import { dosingOn, isActive, slotsOn, stateOn } from 'domain/medicines/schedule';
import { addDays, datesFrom } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';

/** The ways of coming to take less of a medicine. `replaced` is renaming it as another. */
export type CutBack = 'deleted' | 'stopped' | 'replaced' | 'paused' | 'ended' | 'lessened';

const MILLIGRAMS: Record<string, number> = {
    g: 1000,
    mg: 1,
    mcg: 0.001,
    µg: 0.001,
    μg: 0.001,
    ug: 0.001,
    microgram: 0.001,
    micrograms: 0.001,
};

/** Each figure in a strength, since "49/51 mg" has two. */
function figuresIn(strength: string): number[] {
    return [...strength.toLowerCase().matchAll(/([.,]?\d[\d.,]*)\s*([a-zµμ]*)/g)].map(
        ([, figure = '', unit = '']) => (parseAmount(figure) ?? NaN) * (MILLIGRAMS[unit] ?? 1),
    );
}

/** For an amount that is kept word for word, such as "half a tablet". */
function amountIn(words: string): number {
    return /half|quarter|[½¼]/i.test(words) ? 0.5 : (figuresIn(words)[0] ?? 1);
}

/** People often leave the strength empty and put it in the name, as in "Adiro 100". */
function withStrengthIn(name: string, regimen: Regimen): Regimen {
    const filled = (dosing: Dosing): Dosing => ({ ...dosing, strength: dosing.strength || name });
    const steps = regimen.steps.map((step) => ({ ...step, dosing: filled(step.dosing) }));
    return { ...regimen, dosing: filled(regimen.dosing), steps };
}

/** The days in which a repeat gives each of its doses exactly once. */
function daysToAverage(repeat: Repeat): number {
    if ('amounts' in repeat) return repeat.amounts.length;
    return repeat.kind === 'months' ? fewestDaysApart(repeat) : daysInRound(repeat);
}

/** How much a dosing gives on an average day: the amount, and then each figure of its strength. */
function dailyAverage(regimen: Regimen, dosing: Dosing, date: string): number[] {
    const { repeat, unit, strength } = dosing;
    const fromDate = 'firstDay' in repeat ? { ...repeat, firstDay: date } : repeat;
    const unbroken = { startDate: date, endDate: null, ...pauseFields([]), stops: [], steps: [] };
    const alone = { ...regimen, ...unbroken, dosing: { ...dosing, repeat: fromDate } };
    const days = daysToAverage(repeat);
    const inThoseDays = datesFrom(date, addDays(date, days - 1))
        .flatMap((day) => slotsOn(alone, day))
        .reduce((sum, { amount }) => sum + (amount ?? amountIn(unit)), 0);
    const total = inThoseDays / days;
    const byWeight = MILLIGRAMS[unit.toLowerCase()];
    const each = byWeight ? [byWeight] : figuresIn(strength);
    return [total, ...each.map((figure) => figure * total)];
}

/** Two tablets of 2.5 mg are no less than one of 5 mg. Without both strengths, the amounts decide. */
function givesLess(before: Regimen, after: Regimen, date: string): boolean {
    const [was, is] = [dosingOn(before, date), dosingOn(after, date)];
    if (dequal(was, is)) return false;
    const [amountBefore = 0, ...contentBefore] = dailyAverage(before, was, date);
    const [amountAfter = 0, ...contentAfter] = dailyAverage(after, is, date);
    // Sums of decimal amounts differ in their last digits.
    const isLess = (one: number, other: number): boolean => one < other * (1 - 1e-9);
    return contentBefore.length && contentBefore.length === contentAfter.length
        ? contentAfter.some((content, place) => isLess(content, contentBefore[place] ?? 0))
        : isLess(amountAfter, amountBefore);
}

/** Today, and each later date on which either regimen turns to something else. */
function turningPoints(regimens: Regimen[], today: string): string[] {
    const dates = regimens.flatMap((regimen) => [
        regimen.startDate,
        ...pausesOf(regimen).flatMap(({ from, resumeOn }) => [from, resumeOn ?? today]),
        ...regimen.steps.map(({ from }) => from),
    ]);
    return [...new Set([today, ...dates.filter((date) => date > today)])];
}

/** How `after` gives less than `before` would have, on any day from `today`. */
function cutBackBetween(before: Regimen, after: Regimen, today: string): CutBack | null {
    if (!isActive(stateOn(before, today))) return null;
    if (after.stops.length) return 'stopped';
    if (after.endDate && (!before.endDate || after.endDate < before.endDate)) return 'ended';

    const isTaken = (regimen: Regimen, date: string): boolean =>
        ['taking', 'asNeeded'].includes(stateOn(regimen, date));
    const dates = turningPoints([before, after], today).filter((date) => isTaken(before, date));
    if (dates.some((date) => !isTaken(after, date))) return 'paused';
    return dates.some((date) => givesLess(before, after, date)) ? 'lessened' : null;
}

/** The patient entered it, nobody else has changed it, and its first dose has yet to fall due. */
function isOwnNewEntry(plan: MedicinePlan, now: Date): boolean {
    const { medicine, periods } = plan;
    if (periods.length > MOST_CORRECTIONS) return false;
    const authors = [medicine, ...periods.map(({ change }) => change)];
    if (authors.some(({ createdBy }) => createdBy !== medicine.patientId)) return false;

    const enteredAt = periods[0]?.change.from ?? medicine.createdAt;
    const { zone, dosing } = currentRegimen(plan, now);
    if (dosing.asNeeded && +now - Date.parse(enteredAt) > CORRECT_AS_NEEDED_WITHIN) return false;
    const today = localDate(now, zone);
    return !datesFrom(localDate(enteredAt, zone), today).some((date) =>
        plannedDoses(plan, date, date).some(({ dueAt }) => Date.parse(dueAt) <= +now),
    );
}

/** What the patient is about to save, or has saved. A `regimen` of `null` deletes the medicine. */
export interface Intended {
    regimen: Regimen | null;
    name?: string;
    labelSetId?: string | null;
}

export interface HeartCutBack {
    how: CutBack;
    isClot: boolean;
}

/**
 * Whether the patient's change to `plan` cuts back a heart medicine, whoever entered it. If so they
 * are warned and asked why before it is saved, and the care team is told afterwards.
 */
export function heartCutBack(
    plan: MedicinePlan,
    { regimen, ...naming }: Intended,
    identify: Identify,
    now: Date,
): HeartCutBack | null {
    const before = currentRegimen(plan, now);
    const today = localDate(now, before.zone);
    const medicine = { ...plan.medicine, form: before.dosing.form };
    const { groups, ingredients } = identify(medicine);
    if (!groups.includes('heart') || !isActive(stateOn(before, today))) return null;

    const kept = identify({ ...medicine, ...naming }).ingredients;
    const replaced = ingredients.every((one) => kept.includes(one)) ? null : 'replaced';
    const was = withStrengthIn(medicine.name, before);
    const wanted = regimen && withStrengthIn(naming.name ?? medicine.name, regimen);
    const how = wanted ? (replaced ?? cutBackBetween(was, wanted, today)) : 'deleted';
    // Nobody corrects a slip with Stop or Pause.
    const isMeant =
        regimen && (regimen.stops.length > 0 || pausesOnlyIn(regimen, before).length > 0);
    if (!how || (!isMeant && isOwnNewEntry(plan, now))) return null;
    return { how, isClot: groups.includes('clot') };
}
