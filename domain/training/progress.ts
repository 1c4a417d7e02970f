import { addDays, weekdayOf } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';

import { sessionMinutes } from './duration';
import { totalOf } from './phases';
import type { PlanFields, SessionFields } from './records';

export interface TrainingWeek {
    monday: string;
    minutes: number;
}

const mondayOf = (date: string): string => addDays(date, 1 - weekdayOf(date));

/** Oldest first, ending with this week's. */
export function recentMondays(today: string, count: number): string[] {
    return Array.from({ length: count }, (_, week) =>
        addDays(mondayOf(today), 7 * (week + 1 - count)),
    );
}

export function weeklyMinutes(
    sessions: SessionFields[],
    mondays: string[],
    zone: string,
): TrainingWeek[] {
    const minutes = new Map<string, number>();
    for (const session of sessions) {
        const monday = mondayOf(localDate(session.startedAt, zone));
        minutes.set(monday, (minutes.get(monday) ?? 0) + sessionMinutes(session));
    }
    return mondays.map((monday) => ({ monday, minutes: minutes.get(monday) ?? 0 }));
}

/** The app sets no goal of its own: without training days there is none. */
export function plannedWeeklyMinutes(plan: PlanFields | null): number | undefined {
    return plan?.weekdays.length ? plan.weekdays.length * totalOf(plan.phaseMinutes) : undefined;
}
