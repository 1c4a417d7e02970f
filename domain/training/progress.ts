import type { Task } from 'domain/agenda/task';
import { PROGRESS } from 'domain/clinical/training';
import type { Measurement } from 'domain/measurements/records';
import { addDays, datesFrom, weekdayOf } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';

import { sessionMinutes, sessionSeconds } from './duration';
import { ACTIVITIES, type Activity } from './fields';
import { minutesPlannedBy } from './plan';
import type { TrainingPlan } from './planFields';
import type { SessionFields } from './records';
import { plannedSessions } from './workouts';

/** A figure is `null` for a week that has nothing to work it out from. */
export interface TrainingWeek {
    monday: string;
    /** Of sessions, and of exercise typed in as a reading. */
    minutes: number;
    /** The typed exercise alone. */
    typedMinutes: number;
    sessions: number;
    planned: { minutes: number; sessions: number };
    effort: number | null;
    restingBpm: number | null;
    /** Of walks that have a distance, in km/h. */
    pace: number | null;
}

export interface TrainingHistory {
    plan: TrainingPlan | null;
    /** Those of the plan, which remember what it asked for before it was last changed. */
    planTasks: Task[];
    sessions: SessionFields[];
    readings: Measurement[];
    /** The dates that the lists cover, where those cut a week short. */
    range?: { first: string; last: string };
}

export const mondayOf = (date: string): string => addDays(date, 1 - weekdayOf(date));

/** Oldest first, ending with this week's. */
export function recentMondays(today: string, count: number): string[] {
    return Array.from({ length: count }, (_, week) =>
        addDays(mondayOf(today), 7 * (week + 1 - count)),
    );
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function mean(values: (number | null | undefined)[]): number | null {
    const known = values.filter((value) => typeof value === 'number');
    return known.length ? sum(known) / known.length : null;
}

/** One session that was cut short should not pass for a trend. */
function median(values: (number | null)[]): number | null {
    const known = values.filter((value) => value !== null).sort((a, b) => a - b);
    const middle = (known.length - 1) / 2;
    return mean([known[Math.floor(middle)], known[Math.ceil(middle)]]);
}

/** In km/h, over those that have a distance. */
export function paceOf(sessions: SessionFields[]): number | null {
    const measured = sessions.filter(
        (session) => session.distanceMetres && sessionSeconds(session),
    );
    const metres = sum(measured.map(({ distanceMetres }) => distanceMetres ?? 0));
    return metres ? (metres / sum(measured.map(sessionSeconds))) * 3.6 : null;
}

/** The app sets no goal of its own, and a plan asks for nothing before it was made. */
function plannedIn(
    monday: string,
    { plan, planTasks, range }: TrainingHistory,
    zone: string,
): TrainingWeek['planned'] {
    if (!plan) return { minutes: 0, sessions: 0 };
    const madeOn = localDate(plan.createdAt, zone);
    const dates = datesFrom(monday, addDays(monday, 6))
        .filter((date) => date >= madeOn)
        .filter((date) => !range || (date >= range.first && date <= range.last));
    const changedOn = localDate(plan.updatedAt, zone);
    const earlier = planTasks.length ? dates.filter((date) => date <= changedOn) : [];
    const lengths = [
        ...minutesPlannedBy(planTasks, earlier, zone),
        ...plannedSessions(plan, dates.slice(earlier.length)).map(({ minutes }) => minutes),
    ];
    return { minutes: sum(lengths), sessions: lengths.length };
}

export function trainingWeeks(
    history: TrainingHistory,
    mondays: string[],
    zone: string,
): TrainingWeek[] {
    const { sessions, readings } = history;
    const weekOf = (instant: string): string => mondayOf(localDate(instant, zone));
    const timed = sessions.map((session) => ({ week: weekOf(session.startedAt), session }));
    // A session has an exercise reading of its own, which must not count again.
    const typed = readings.flatMap((reading) =>
        reading.kind === 'exercise' && !reading.sessionId
            ? { week: weekOf(reading.takenAt), minutes: reading.values.minutes }
            : [],
    );
    return mondays.map((monday) => {
        const own = timed.filter(({ week }) => week === monday).map(({ session }) => session);
        const extra = typed.filter(({ week }) => week === monday).map(({ minutes }) => minutes);
        return {
            monday,
            minutes: sum([...own.map(sessionMinutes), ...extra]),
            typedMinutes: sum(extra),
            sessions: own.length,
            planned: plannedIn(monday, history, zone),
            effort: mean(own.map(({ effort }) => effort)),
            restingBpm: mean(own.map(({ restingBpm }) => restingBpm)),
            pace: paceOf(own.filter(({ activity }) => activity === 'walk')),
        };
    });
}

/** A difference too small to mean anything is `same`. */
export interface Change {
    first: number;
    latest: number;
    direction: 'up' | 'down' | 'same';
}

export interface Comparison {
    minutes: Change;
    /** `null` unless both ends have an effort. */
    effort: Change | null;
}

function changeBetween(first: number | null, latest: number | null, least: number): Change | null {
    if (first === null || latest === null) return null;
    const way = latest > first ? 'up' : 'down';
    return { first, latest, direction: Math.abs(latest - first) < least ? 'same' : way };
}

export function sessionsOf(activity: Activity, sessions: SessionFields[]): SessionFields[] {
    return sessions.filter((session) => session.activity === activity);
}

/** The commonest of late: one that was given up months ago says nothing about today. */
export function usualActivity(oldestFirst: SessionFields[]): Activity {
    const recent = oldestFirst.slice(-PROGRESS.usualAmong);
    return ACTIVITIES.reduce((usual, each) =>
        sessionsOf(each, recent).length > sessionsOf(usual, recent).length ? each : usual,
    );
}

/** The first sessions of the usual activity against the latest. `null` while the two overlap. */
export function compareSessions(oldestFirst: SessionFields[]): Comparison | null {
    const alike = sessionsOf(usualActivity(oldestFirst), oldestFirst);
    if (alike.length < 2 * PROGRESS.sessions) return null;
    const compare = (figure: (session: SessionFields) => number | null, least: number) =>
        changeBetween(
            median(alike.slice(0, PROGRESS.sessions).map(figure)),
            median(alike.slice(-PROGRESS.sessions).map(figure)),
            least,
        );
    const minutes = compare(sessionMinutes, PROGRESS.minutes);
    return minutes && { minutes, effort: compare(({ effort }) => effort, PROGRESS.effort) };
}
