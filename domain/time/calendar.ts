import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY } from './units';

// Calendar dates are `YYYY-MM-DD` strings. Counting them in UTC keeps the device's zone out of it.
dayjs.extend(utc);

const dayOf = (date: string): dayjs.Dayjs => dayjs.utc(Date.parse(date));
const dateOf = (day: dayjs.Dayjs | Date): string => day.toISOString().slice(0, 10);

export function addDays(date: string, days: number): string {
    return dateOf(new Date(Date.parse(date) + days * DAY));
}

export function addMonths(date: string, months: number): string {
    return dateOf(dayOf(date).add(months, 'month'));
}

/** The first and last dates of the month that `date` is in. */
export function monthOf(date: string): { first: string; last: string } {
    const first = `${date.slice(0, 7)}-01`;
    return { first, last: addDays(addMonths(first, 1), -1) };
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: string, to: string): number {
    return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: string): number {
    return dayOf(date).day() || 7;
}

/** Every date from `first` to `last`, both included. */
export function datesFrom(first: string, last: string): string[] {
    return Array.from({ length: daysBetween(first, last) + 1 }, (_, day) => addDays(first, day));
}
