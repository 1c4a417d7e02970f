import { addDays, addMonths, datesFrom, daysBetween, weekdayOf } from 'domain/time/calendar';

import type { Repeat } from './regimen';

type Days = Exclude<Repeat, { amounts: number[] }>;

/** Which days a repeat has doses on, whatever their amounts. */
export function daysOf(repeat: Repeat): Days {
    if (repeat.kind === 'alternating') return { kind: 'daily' };
    if (repeat.kind !== 'weekdayAmounts') return repeat;
    const days = repeat.amounts.flatMap((amount, index) => (amount ? index + 1 : []));
    return days.length < 7 ? { kind: 'weekdays', days } : { kind: 'daily' };
}

const monthNumber = (date: string): number =>
    Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

export function repeatsOn(repeat: Repeat, date: string): boolean {
    const days = daysOf(repeat);
    if ('firstDay' in days && date < days.firstDay) return false;
    switch (days.kind) {
        case 'daily':
            return true;
        case 'weekdays':
            return days.days.includes(weekdayOf(date));
        case 'interval':
            return daysBetween(days.firstDay, date) % days.every === 0;
        case 'cycle':
            return daysBetween(days.firstDay, date) % (days.on + days.off) < days.on;
        case 'months': {
            const months = monthNumber(date) - monthNumber(days.firstDay);
            return months % days.every === 0 && addMonths(days.firstDay, months) === date;
        }
    }
}

/** The amount of each dose on `date`, where it depends on the day. */
export function amountOn(repeat: Repeat, date: string): number | undefined {
    if (repeat.kind === 'weekdayAmounts') return repeat.amounts[weekdayOf(date) - 1];
    if (repeat.kind !== 'alternating') return undefined;
    return repeat.amounts.at(daysBetween(repeat.firstDay, date) % repeat.amounts.length);
}

/** After this many days at most, the pattern of days begins again. */
export function daysInRound(repeat: Repeat): number {
    const days = daysOf(repeat);
    if (days.kind === 'interval') return days.every;
    if (days.kind === 'months') return days.every * 31;
    if (days.kind === 'cycle') return days.on + days.off;
    return days.kind === 'weekdays' ? 7 : 1;
}

/** The first day with doses from `date` on. */
export function nextDayOf(repeat: Repeat, date: string): string {
    const days = daysOf(repeat);
    const first = 'firstDay' in days && days.firstDay > date ? days.firstDay : date;
    const round = datesFrom(first, addDays(first, daysInRound(days)));
    return round.find((day) => repeatsOn(days, day)) ?? first;
}

/** The least distance between neighbours among rising `marks`, which begin again after `round`. */
export function leastApart(marks: number[], round: number): number {
    return Math.min(...marks.map((mark, i) => (marks[i + 1] ?? (marks[0] ?? 0) + round) - mark));
}

export function fewestDaysApart(repeat: Repeat): number {
    const days = daysOf(repeat);
    if (days.kind === 'weekdays') return leastApart(days.days, 7);
    // Only one of the months can be a February.
    if (days.kind === 'months') return days.every * 30 - 2;
    return days.kind === 'cycle' && days.on > 1 ? 1 : daysInRound(days);
}

/** No two days with doses are less than a week apart. */
export function isWeeklyOrRarer(repeat: Repeat): boolean {
    return fewestDaysApart(repeat) >= 7;
}

/** The same rhythm, going on from a dose taken on `date`. Only evenly spaced doses have one. */
export function countedFrom(repeat: Repeat, date: string): Repeat | undefined {
    if (repeat.kind === 'interval') return { ...repeat, firstDay: addDays(date, repeat.every) };
    if (repeat.kind === 'months') return { ...repeat, firstDay: addMonths(date, repeat.every) };
    const isWeekly = repeat.kind === 'weekdays' && repeat.days.length === 1;
    return isWeekly ? { ...repeat, days: [weekdayOf(date)] } : undefined;
}
