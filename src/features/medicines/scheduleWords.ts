import type { AsNeeded, Dosing, Repeat, Schedule, Step } from 'domain/medicines/regimen';
import { amountOn, daysOf, nextDayOf } from 'domain/medicines/repeat';
import { addDays, daysBetween } from 'domain/time/calendar';
import { MINUTE } from 'domain/time/units';
import { formatDate, formatDuration, formatList, formatWeekday } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import { amountWords, strengthWords } from './doseWords';

const t = i18n.getFixedT(null, 'medicines');

function clauses(...parts: (string | false | null)[]): string {
    return parts.filter(Boolean).join(t('schedule.comma'));
}

export function capitalised(words: string): string {
    return words.charAt(0).toUpperCase() + words.slice(1);
}

/**
 * A date inside a sentence: today, tomorrow, 12 January, 12 January 2028. Without `today` it is in
 * full, as a record of the past needs it.
 */
export function dayWords(date: string, today?: string): string {
    if (!today) return formatDate(date);
    const near = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, date) + 1];
    if (near) return t(`schedule.${near}`);
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full');
}

function weekdaysWords(days: number[]): string {
    return formatList(days.map((day) => formatWeekday(day)));
}

function daysWords(repeat: Repeat): string {
    const days = daysOf(repeat);
    switch (days.kind) {
        case 'daily':
            return t('schedule.every', { count: 1 });
        case 'interval':
            return days.every % 7
                ? t('schedule.every', { count: days.every })
                : t('schedule.everyWeeks', { count: days.every / 7 });
        case 'months':
            return t('schedule.everyMonths', { count: days.every });
        case 'weekdays':
            return t('schedule.weekdays', { days: weekdaysWords(days.days) });
        case 'cycle':
            return t('schedule.cycle', { count: days.on, off: days.off });
    }
}

function asNeededWords({ dailyMax, minGapMinutes }: AsNeeded, amount: string): string {
    return clauses(
        t('schedule.whenNeeded', { amount }).trim(),
        dailyMax !== null && t('schedule.dailyMax', { count: dailyMax }),
        minGapMinutes !== null &&
            t('schedule.minGap', { gap: formatDuration(minGapMinutes * MINUTE) }),
    );
}

/** 1 tablet at 18:00 on Monday and Friday; ½ tablet at 18:00 on the other days */
function byWeekdayWords(amounts: number[], doseWords: (amount: number) => string): string {
    const groups = [...new Set(amounts.filter(Boolean))]
        .map((amount) => ({
            dose: doseWords(amount),
            days: amounts.flatMap((own, index) => (own === amount ? index + 1 : [])),
        }))
        .sort((a, b) => a.days.length - b.days.length);
    const rest = groups.length > 1 && !amounts.includes(0) ? groups.pop() : undefined;
    return [
        ...groups.map(({ dose, days }) =>
            t('schedule.onDays', { dose, days: weekdaysWords(days) }),
        ),
        ...(rest ? [t('schedule.onOtherDays', { dose: rest.dose })] : []),
    ].join(t('schedule.semicolon'));
}

/** 1 tablet at 18:00 one day, 2 tablets at 18:00 the next, in turn */
function inTurnWords(doses: string[]): string {
    const days = doses.map((dose, index) =>
        t(index ? 'schedule.nextDay' : 'schedule.oneDay', { dose }),
    );
    return clauses(...days, t('schedule.inTurn'));
}

/** 1 tablet of 5 mg at 08:00, every day */
export function strengthAndDosingWords({
    strength,
    slots,
    unit,
    repeat,
    asNeeded,
}: Dosing): string {
    function howMuch(amount: number | null, upTo?: number): string {
        const words = amountWords({ amount, upTo, unit });
        return words && strength
            ? t('schedule.ofStrength', { amount: words, strength: strengthWords(strength) })
            : words || strength;
    }
    function atTimes(amount: number | null): string {
        const own = slots.filter((slot) => (slot.amount ?? amount) === amount);
        const times = formatList(own.map(({ time }) => time));
        return t('schedule.atTimes', { amount: howMuch(amount), times }).trim();
    }
    if (asNeeded) return asNeededWords(asNeeded, howMuch(asNeeded.amount, asNeeded.upTo));
    if (!slots.length) return t('schedule.none');
    if (repeat.kind === 'weekdayAmounts') return byWeekdayWords(repeat.amounts, atTimes);
    if (repeat.kind === 'alternating') return inTurnWords(repeat.amounts.map(atTimes));
    const amounts = [...new Set(slots.map(({ amount }) => amount))];
    return clauses(...amounts.map(atTimes), daysWords(repeat));
}

/** 1 tablet at 08:00 and 20:00, every day */
export function dosingWords(dosing: Dosing): string {
    return strengthAndDosingWords({ ...dosing, strength: '' });
}

function newInstructionsWords(instructions: Step['instructions']): string | false {
    if (instructions === undefined) return false;
    return instructions
        ? t('schedule.instructions', { instructions })
        : t('schedule.noInstructions');
}

/** "One day" is read as the day that a stage begins, so amounts in turn are told from that day's. */
function asBegun({ from, dosing }: Step): Dosing {
    const { repeat } = dosing;
    if (repeat.kind !== 'alternating') return dosing;
    const amounts = repeat.amounts.flatMap(
        (_, days) => amountOn(repeat, addDays(from, days)) ?? [],
    );
    return { ...dosing, repeat: { ...repeat, amounts, firstDay: from } };
}

/** A line for each: From 21 January, 1 capsule of 5 mg at 20:00, every day */
export function stepsWords(steps: Step[], today?: string): string {
    const line = ({ from, dosing, instructions }: Step): string =>
        clauses(
            t('steps.from', { day: dayWords(from, today) }),
            strengthAndDosingWords(asBegun({ from, dosing })),
            newInstructionsWords(instructions),
        );
    return steps.map(line).join('\n');
}

/** Days that are counted from another date may begin well after their schedule does. */
function firstDayOf({ from, dosing: { repeat } }: Step): string {
    return 'firstDay' in repeat ? nextDayOf(repeat, from) : from;
}

/** A whole regimen as one sentence: 1 tablet at 08:00, every day, from today until 12 January. */
export function regimenSentence(regimen: Schedule, today: string): string {
    const { dosing, steps, startDate, endDate } = regimen;
    const strengthChanges = steps.some((step) => step.dosing.strength !== dosing.strength);
    const words = strengthChanges ? strengthAndDosingWords : dosingWords;
    const stages = [{ from: startDate, dosing }, ...steps].map((stage: Step) =>
        clauses(
            words(stage.from >= today ? asBegun(stage) : stage.dosing),
            stage.from >= today && t('schedule.from', { day: dayWords(firstDayOf(stage), today) }),
            newInstructionsWords(stage.instructions),
        ),
    );
    const plan = capitalised(stages.join(t('schedule.then')));
    return endDate
        ? t('schedule.sentenceWithEnd', { plan, day: dayWords(endDate, today) })
        : t('schedule.sentence', { plan });
}

/** Next: 1 injection on Thursday 21 January. For counted days that the sentence does not place. */
export function nextDoseWords({ dosing, startDate }: Schedule, today: string): string {
    const { repeat, slots, unit } = dosing;
    const begins = today > startDate ? today : startDate;
    if (!('firstDay' in repeat)) return '';
    const opensWithDayOne = repeat.kind !== 'alternating' || repeat.firstDay === startDate;
    if (begins === startDate && opensWithDayOne) return '';

    const date = nextDayOf(repeat, begins);
    const dose = amountWords({ amount: amountOn(repeat, date) ?? slots[0]?.amount ?? null, unit });
    const days = formatDate(date, 'day');
    return t('schedule.next', { dose: t('schedule.onDays', { dose, days }).trim() });
}
