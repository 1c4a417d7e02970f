import { LOOK_BACK } from 'domain/clinical/safety';

import { isGraver, type Severity } from './detection';

export type Stretch<Item> = [Item, ...Item[]];

export function lastOf<Item>(stretch: Stretch<Item>): Item {
    return stretch.at(-1) ?? stretch[0];
}

export function timeBetween(earlier: string, later: string): number {
    return Date.parse(later) - Date.parse(earlier);
}

/** Cuts a list wherever an item does not continue the one before it. */
export function stretchesOf<Item>(
    items: Item[],
    continues: (previous: Item, next: Item) => boolean,
): Stretch<Item>[] {
    const stretches: Stretch<Item>[] = [];
    for (const item of items) {
        const current = stretches.at(-1);
        if (current && continues(lastOf(current), item)) current.push(item);
        else stretches.push([item]);
    }
    return stretches;
}

/** How many of the rising `times` lie in the week that ends with the one at `place`. */
export function countInWeek(times: number[], place: number): number {
    const start = (times[place] ?? 0) - LOOK_BACK;
    let first = place;
    while ((times[first - 1] ?? start) > start) first -= 1;
    return place - first + 1;
}

interface Event {
    severity: Severity;
    since: string;
    at: string;
}

/**
 * Gathers events that recur within a week, so that they make one alert. An urgent one stands alone,
 * and a milder one begins afresh, so that it does not come back at an earlier severity.
 */
export function recurrences<One extends Event>(events: One[]): Stretch<One>[] {
    return stretchesOf(
        events,
        (previous, next) =>
            next.severity !== 'urgent' &&
            !isGraver(previous.severity, next.severity) &&
            timeBetween(previous.at, next.since) < LOOK_BACK,
    );
}
