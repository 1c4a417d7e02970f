import { localDate } from 'domain/time/zone';

import type { Occurrence } from './occurrence';
import { isOverdue } from './rareDoses';
import { isDrug, isPlannedDrug, OVERDUE_FROM, type Status, statusAt } from './status';

/** Medicines due together, or any other occurrence by itself. */
export type Group = [Occurrence, ...Occurrence[]];

export function asGroup([first, ...rest]: Occurrence[]): Group | undefined {
    return first && [first, ...rest];
}

/** Taken or not, so that a card stays under the finger that confirms it. */
export function isCurrent(occurrence: Occurrence, now: Date): boolean {
    const waited = now.getTime() - Date.parse(occurrence.dueAt);
    return !occurrence.dose?.asNeeded && waited >= 0 && waited < OVERDUE_FROM;
}

/** Of another day, but part of today: due within the last hours, overdue, or taken late today. */
function reachesToday(occurrence: Occurrence, today: string, now: Date): boolean {
    const { dose, doneAt, dueAt, timeZone } = occurrence;
    const wasLate = dose && doneAt && Date.parse(doneAt) - Date.parse(dueAt) >= OVERDUE_FROM;
    if (wasLate) return localDate(doneAt, timeZone) === today;
    return isCurrent(occurrence, now) || isOverdue(occurrence, now);
}

/** A day's list. Today's begins with the medicines of this hour, last night's among them. */
export function dayGroups(nearby: Occurrence[], date: string, today: string, now: Date): Group[] {
    const groups = new Map<string, Group>();
    for (const occurrence of nearby) {
        if (occurrence.date !== date && !(date === today && reachesToday(occurrence, today, now)))
            continue;
        const key = isPlannedDrug(occurrence) ? occurrence.dueAt : occurrence.id;
        const group = groups.get(key);
        // One tap never confirms two doses of one medicine.
        if (group?.some(({ taskId }) => taskId === occurrence.taskId)) {
            groups.set(occurrence.id, [occurrence]);
        } else {
            groups.set(key, group ? [...group, occurrence] : [occurrence]);
        }
    }
    const leads = ([first]: Group): number => Number(isDrug(first) && isCurrent(first, now));
    return [...groups.values()].sort((a, b) => leads(b) - leads(a));
}

export function byDate(occurrences: Occurrence[]): Map<string, Occurrence[]> {
    const days = new Map(occurrences.map(({ date }) => [date, [] as Occurrence[]]));
    for (const occurrence of occurrences) days.get(occurrence.date)?.push(occurrence);
    return days;
}

const MOST_PRESSING_FIRST: Status[] = [
    'missed',
    'due',
    'scheduled',
    'late',
    'done',
    'skipped',
    'withdrawn',
];

/** How many have each status that occurs, the most pressing first. */
export function countByStatus(occurrences: Occurrence[], now: Date): [Status, number][] {
    const statuses = occurrences.map((occurrence) => statusAt(occurrence, now));
    return MOST_PRESSING_FIRST.filter((status) => statuses.includes(status)).map((status) => [
        status,
        statuses.filter((other) => other === status).length,
    ]);
}

export function groupStatus(group: Group, now: Date): Status {
    return countByStatus(group, now)[0]?.[0] ?? 'scheduled';
}
