import { addDays } from 'domain/time/calendar';
import { instantAt } from 'domain/time/zone';

/** Both dates are included. */
export interface DateRange {
    first: string;
    last: string;
}

export function daysUpTo(last: string, days: number): DateRange {
    return { first: addDays(last, 1 - days), last };
}

/** The instants at which a range starts and stops, as the store's lists take them. */
export function instantsOf({ first, last }: DateRange, zone: string): { from: string; to: string } {
    const midnight = (date: string): string => instantAt(date, '00:00', zone).toISOString();
    return { from: midnight(first), to: midnight(addDays(last, 1)) };
}
