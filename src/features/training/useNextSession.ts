import { useState } from 'react';

import { SESSION_LENGTHS } from 'domain/clinical/training';
import type { Activity } from 'domain/training/fields';
import type { SessionSetup } from 'domain/training/liveSession';
import { mapPhases, totalOf } from 'domain/training/phases';
import { planTaskId } from 'domain/training/plan';
import type { TrainingPlan, Workout } from 'domain/training/planFields';
import { phaseMinutesOf, trackFor, TRACKS, workoutOn } from 'domain/training/workouts';
import { useFolder } from 'src/context/folder';
import { useToday } from 'src/features/records/useToday';

import { useTargetZone } from './usePlan';

interface NextSession {
    workout: Workout;
    setup: Omit<SessionSetup, 'id'>;
    chooseActivity: (activity: Activity) => void;
    /** Only with no plan: one of `SESSION_LENGTHS`, by its total. */
    chooseMinutes: (minutes: number) => void;
}

function unplannedWorkout(minutes: number | undefined): Workout {
    const chosen = SESSION_LENGTHS.find((lengths) => totalOf(lengths) === minutes);
    return { activity: 'walk', weekdays: [], phaseMinutes: chosen ?? SESSION_LENGTHS[0] };
}

/** What a session started now would follow. `from` is the Agenda task that led here, if one did. */
export function useNextSession(
    plan: TrainingPlan | null,
    from: NonNullable<SessionSetup['task']>,
): NextSession {
    const { patientId } = useFolder();
    const today = useToday();
    const zone = useTargetZone(plan);
    const [activity, chooseActivity] = useState<Activity>();
    const [minutes, chooseMinutes] = useState<number>();

    const opened = TRACKS.find((each) => planTaskId(patientId, each) === from.taskId);
    const track = (!activity && opened) || (plan ? trackFor(plan, today, activity) : 'main');
    const workout = plan ? workoutOn(plan, track, today) : unplannedWorkout(minutes);
    const phaseMinutes = phaseMinutesOf(workout);
    // With two activities, a walk must not tick off the day's strength exercises.
    const followsTrack = plan?.secondActivity && (opened || !from.taskId);
    return {
        workout,
        setup: {
            activity: activity ?? workout.activity,
            zone,
            stopBpm: plan?.stopBpm,
            phaseSeconds: mapPhases((phase) => phaseMinutes[phase] * 60),
            intervals: workout.intervals,
            instructions: workout.instructions,
            plannedMinutes: plan && totalOf(phaseMinutes),
            task: followsTrack ? { ...from, taskId: planTaskId(patientId, track) } : from,
        },
        chooseActivity,
        chooseMinutes,
    };
}
