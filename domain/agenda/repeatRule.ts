import { text } from 'domain/input/fields';
import { addDays, datesFrom, daysBetween, weekdayOf } from 'domain/time/calendar';

import { agendaError } from './errors';

const DAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const DAY_NAME = `(${DAY_NAMES.join('|')})`;
const RULE = new RegExp(`^(daily|weekdays|every [1-9]\\d{0,2} days|${DAY_NAME}(, ?${DAY_NAME})*)$`);

export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export const repeatRule = text(40).toLowerCase().regex(RULE, agendaError('repeatRule'));

export function intervalRule(days: number): string {
    return days === 1 ? 'daily' : `every ${days} days`;
}

/** Monday is 1 and Sunday is 7. */
export function weeklyRule(weekdays: readonly number[]): string {
    const rule = DAY_NAMES.filter((_, index) => weekdays.includes(index + 1)).join();
    return rule === 'mon,tue,wed,thu,fri' ? 'weekdays' : rule;
}

type Repeat = { everyDays: number } | { weekdays: number[] };

export function readRule(rule: string): Repeat {
    if (rule === 'daily') return { everyDays: 1 };
    if (rule === 'weekdays') return { weekdays: MONDAY_TO_FRIDAY };
    if (rule.startsWith('every')) return { everyDays: Number(rule.split(' ')[1]) };
    return { weekdays: rule.split(',').map((name) => DAY_NAMES.indexOf(name.trim()) + 1) };
}

/** Whether a series that starts on `firstDate` has `date` in it. With no rule it has one day. */
export function fallsOn(rule: string | null, firstDate: string, date: string): boolean {
    if (rule === null || date < firstDate) return date === firstDate;
    const repeat = readRule(rule);
    return 'weekdays' in repeat
        ? repeat.weekdays.includes(weekdayOf(date))
        : daysBetween(firstDate, date) % repeat.everyDays === 0;
}

/** Whether a series ends before its first day, which always comes within a week of `firstDate`. */
export function hasNoDay(rule: string | null, firstDate: string, endDate: string | null): boolean {
    if (endDate === null) return false;
    const firstWeek = datesFrom(firstDate, addDays(firstDate, 6));
    return !firstWeek.some((date) => date <= endDate && fallsOn(rule, firstDate, date));
}
