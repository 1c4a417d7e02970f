import type { UseQueryResult } from '@tanstack/react-query';

import { instantAt } from 'domain/time/zone';
import {
    compareSessions,
    type Comparison,
    recentMondays,
    type TrainingWeek,
    trainingWeeks,
} from 'domain/training/progress';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import { useToday } from 'src/features/records/useToday';

import { readPlan } from './usePlan';

export const WEEKS_SHOWN = 12;

/** Enough from each end to hold several sessions of the usual activity. */
const SESSIONS_READ = 12;

/** Oldest first, ending with this week. */
export function useTrainingWeeks(count: number): UseQueryResult<TrainingWeek[]> {
    const { zone } = useFolder();
    const today = useToday();
    const mondays = recentMondays(today, count);
    return useFolderQuery(
        ['training-weeks', mondays, zone],
        ['training-sessions', 'training-plans', 'measurements'],
        async (records) => {
            const from = instantAt(mondays[0] ?? today, '00:00', zone).toISOString();
            const [plan, sessions, readings] = await Promise.all([
                readPlan(records),
                records.list('training-sessions', { from }),
                records.list('measurements', { from, groupKey: 'exercise' }),
            ]);
            return trainingWeeks({ plan, sessions, readings }, mondays, zone);
        },
    );
}

/** The patient's very first sessions against their latest, without reading those in between. */
export function useComparison(): UseQueryResult<Comparison | null> {
    return useFolderQuery(['training-comparison'], ['training-sessions'], async (records) => {
        const [first, latest] = await Promise.all([
            records.list('training-sessions', { limit: SESSIONS_READ }),
            records.list('training-sessions', { limit: SESSIONS_READ, newestFirst: true }),
        ]);
        const later = latest.filter(({ id }) => !first.some((session) => session.id === id));
        return compareSessions([...first, ...later.reverse()]);
    });
}
