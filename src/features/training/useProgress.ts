import type { UseQueryResult } from '@tanstack/react-query';

import { PROGRESS } from 'domain/clinical/training';
import { instantAt } from 'domain/time/zone';
import {
    compareSessions,
    type Comparison,
    recentMondays,
    sessionsOf,
    type TrainingWeek,
    trainingWeeks,
    usualActivity,
} from 'domain/training/progress';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import { useToday } from 'src/features/records/useToday';
import type { FolderReader } from 'src/store/folderReader';

import { readPlan, readPlanTasks } from './usePlan';

export const WEEKS_SHOWN = 12;

/** Oldest first, ending with this week. */
export function useTrainingWeeks(count: number): UseQueryResult<TrainingWeek[]> {
    const { zone } = useFolder();
    const today = useToday();
    const mondays = recentMondays(today, count);
    return useFolderQuery(
        ['training-weeks', mondays, zone],
        ['training-sessions', 'training-plans', 'tasks', 'measurements'],
        async (records) => {
            const from = instantAt(mondays[0] ?? today, '00:00', zone).toISOString();
            const [plan, planTasks, sessions, readings] = await Promise.all([
                readPlan(records),
                readPlanTasks(records),
                records.list('training-sessions', { from }),
                records.list('measurements', { from, groupKey: 'exercise' }),
            ]);
            return trainingWeeks({ plan, planTasks, sessions, readings }, mondays, zone);
        },
    );
}

/** Reads the latest sessions, and from the beginning only as far as the first of the same activity. */
export async function readComparison(records: FolderReader): Promise<Comparison | null> {
    const newestFirst = await records.list('training-sessions', {
        limit: PROGRESS.usualAmong,
        newestFirst: true,
    });
    const latest = [...newestFirst].reverse();
    const activity = usualActivity(latest);
    for (let limit: number = PROGRESS.usualAmong; ; limit *= 4) {
        const first = await records.list('training-sessions', { limit });
        if (first.length < limit || sessionsOf(activity, first).length >= PROGRESS.sessions) {
            const earlier = first.filter(({ id }) => !latest.some((session) => session.id === id));
            return compareSessions([...earlier, ...latest]);
        }
    }
}

export function useComparison(): UseQueryResult<Comparison | null> {
    return useFolderQuery(['training-comparison'], ['training-sessions'], readComparison);
}
