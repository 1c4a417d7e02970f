import { weekdayOf } from 'domain/time/calendar';

import type { Activity } from './fields';
import { type PhaseLengths, totalOf } from './phases';
import { intervalMinutes, type PlanFields, type Workout } from './planFields';
import { datedStages, positionOn } from './programme';

/** A plan has a main activity and may have a second. Each has its own days and Agenda task. */
export const TRACKS = ['main', 'second'] as const;
export type Track = (typeof TRACKS)[number];

/** A workout, and the dates on which it applies. A date that is `null` sets no limit. */
export interface ScheduledWorkout extends Workout {
    time: string;
    first: string | null;
    last: string | null;
}

type Lengths = Pick<Workout, 'phaseMinutes' | 'intervals'>;

export function phaseMinutesOf({ phaseMinutes, intervals }: Lengths): PhaseLengths {
    return intervals ? { ...phaseMinutes, main: intervalMinutes(intervals) } : phaseMinutes;
}

export function workoutMinutes(workout: Lengths): number {
    return totalOf(phaseMinutesOf(workout));
}

/** In order of date. */
export function scheduleOf(plan: PlanFields, track: Track): ScheduledWorkout[] {
    const { programme, secondActivity: second, time } = plan;
    if (track === 'second')
        return second ? [{ ...second, first: second.startDate, last: null }] : [];
    if (!programme) return [{ ...plan, first: null, last: null }];
    return datedStages(programme).map((stage) => ({
        ...stage,
        time,
        last: stage.index === programme.stages.length - 1 ? null : stage.last,
    }));
}

/** The sessions that a plan asks for on these dates. */
export function plannedSessions(
    plan: PlanFields,
    dates: string[],
): { date: string; track: Track; minutes: number }[] {
    return TRACKS.flatMap((track) =>
        scheduleOf(plan, track).flatMap((workout) =>
            dates
                .filter((date) => date >= (workout.first ?? date) && date <= (workout.last ?? date))
                .filter((date) => workout.weekdays.includes(weekdayOf(date)))
                .map((date) => ({ date, track, minutes: workoutMinutes(workout) })),
        ),
    );
}

/** What a session on this date follows, whether or not it is a training day. */
export function workoutOn(plan: PlanFields, track: Track, date: string): Workout {
    if (track === 'second' && plan.secondActivity) return plan.secondActivity;
    return plan.programme ? positionOn(plan.programme, date).stage : plan;
}

/** The track that a session counts towards: by its activity, or else by the day. */
export function trackFor(plan: PlanFields, date: string, activity?: Activity): Track {
    if (!plan.secondActivity) return 'main';
    const [matching, ...others] = TRACKS.filter(
        (track) => workoutOn(plan, track, date).activity === activity,
    );
    if (matching && !others.length) return matching;
    return plannedSessions(plan, [date])[0]?.track ?? 'main';
}
