import { weeklyRule } from 'domain/agenda/repeatRule';
import { MAX_EARLIER_PLANS, type Task } from 'domain/agenda/task';
import { startOf, taskOccurrences } from 'domain/agenda/taskSeries';
import { derivedId } from 'domain/records/derivedId';
import { put, remove, type Write } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { instantAt, localDate } from 'domain/time/zone';

import { ACTIVITIES, type Activity } from './fields';
import type { PlanFields, Workout } from './planFields';
import { type ScheduledWorkout, scheduleOf, type Track, TRACKS, workoutMinutes } from './workouts';

/** Derived, so that two professionals who plan at once leave one set of training days. */
export function planTaskId(patientId: string, track: Track): string {
    return derivedId(patientId, track === 'main' ? 'training-task' : 'training-task-second');
}

/** A planned task's title is a code such as `training:walk:40`, which the app puts into words. */
function titleCode(workout: Workout): string {
    return `training:${workout.activity}:${workoutMinutes(workout)}`;
}

export function parseTitleCode(title: string): { activity: Activity; minutes: number } | null {
    const [, name, minutes] = /^training:(\w+):(\d+)$/.exec(title) ?? [];
    const activity = ACTIVITIES.find((known) => known === name);
    return activity ? { activity, minutes: Number(minutes) } : null;
}

/** The length of each session on these dates. Release 1.0.0 wrote titles in words, with the same figure. */
export function minutesPlannedBy(planTasks: Task[], dates: string[], zone: string): number[] {
    return planTasks
        .flatMap((task) => taskOccurrences(task, dates, zone))
        .map(({ title }) => Number(/\d+/.exec(title)?.[0] ?? 0));
}

interface PlanContext {
    patientId: string;
    zone: string;
    now: Date;
    /** The folder's tasks, or at least those of the plan. */
    tasks: Task[];
}

/** One weekly series of a task. Only the last may be without an end. */
type Series = Omit<Task['earlier'][number], 'until'>;

/** What a task planned up to yesterday. */
function pastSeries(task: Task, today: string, zone: string): Series[] {
    const yesterday = addDays(today, -1);
    return [...task.earlier, { ...task, until: yesterday }]
        .map(({ title, startAt, timeZone, repeatRule, endDate, until }) => {
            const [end = yesterday] = [yesterday, until, endDate ?? until].sort();
            return { title, startAt, timeZone, repeatRule, endDate: end };
        })
        .filter((series) => startOf(series, zone).date <= series.endDate);
}

function seriesFrom(from: string, workout: ScheduledWorkout, zone: string): Series[] {
    const { first, last, time, weekdays } = workout;
    const start = first && first > from ? first : from;
    if (!weekdays.length || (last && last < start)) return [];
    return [
        {
            title: titleCode(workout),
            startAt: instantAt(start, time, zone).toISOString(),
            timeZone: zone,
            repeatRule: weeklyRule(weekdays),
            endDate: last,
        },
    ];
}

function planId(patientId: string): string {
    return derivedId(patientId, 'training-plan');
}

function taskWrites(plan: PlanFields, track: Track, context: PlanContext): Write[] {
    const { patientId, zone, now, tasks } = context;
    const id = planTaskId(patientId, track);
    const existing = tasks.find((task) => task.id === id);
    const today = localDate(now, zone);
    const hadToday = existing && taskOccurrences(existing, [today], zone).length > 0;

    const series = [
        ...(existing ? pastSeries(existing, today, zone) : []),
        ...scheduleOf(plan, track).flatMap((workout) => {
            const includesToday = hadToday || instantAt(today, workout.time, zone) > now;
            return seriesFrom(includesToday ? today : addDays(today, 1), workout, zone);
        }),
    ];
    const final = series.pop();
    if (!final) return existing ? [remove('tasks', id)] : [];
    const earlier = series
        .map((each) => ({ ...each, until: each.endDate ?? today }))
        .slice(-MAX_EARLIER_PLANS);
    return [put('tasks', id, { ...final, type: 'training', sourceId: planId(patientId), earlier })];
}

/**
 * A plan and the Agenda tasks that follow it, each with one series for every stage. Today follows
 * the new plan, but gains no session whose time has passed. Earlier days never change.
 */
export function planWrites(plan: PlanFields, context: PlanContext): Write[] {
    return [
        put('training-plans', planId(context.patientId), plan),
        ...TRACKS.flatMap((track) => taskWrites(plan, track, context)),
    ];
}
