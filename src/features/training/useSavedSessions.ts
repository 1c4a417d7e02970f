import type { UseQueryResult } from '@tanstack/react-query';

import { instantAt } from 'domain/time/zone';
import { recentMondays, type TrainingWeek, weeklyMinutes } from 'domain/training/progress';
import type { TrainingSession } from 'domain/training/records';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import { useToday } from 'src/features/records/useToday';

const TYPE = 'training-sessions';

export function useSavedSession(id: string): UseQueryResult<TrainingSession | null> {
    return useFolderQuery(['training-session', id], [TYPE], (records) => records.get(TYPE, id));
}

export function useLatestSessions(limit: number): UseQueryResult<TrainingSession[]> {
    return useFolderQuery(
        ['training-sessions', limit],
        [TYPE],
        (records) => records.list(TYPE, { newestFirst: true, limit }),
        { keepPrevious: true },
    );
}

export function useTrainingWeeks(count: number): UseQueryResult<TrainingWeek[]> {
    const { zone } = useFolder();
    const today = useToday();
    const mondays = recentMondays(today, count);
    return useFolderQuery(['training-weeks', mondays, zone], [TYPE], async (records) => {
        const from = instantAt(mondays[0] ?? today, '00:00', zone).toISOString();
        return weeklyMinutes(await records.list(TYPE, { from }), mondays, zone);
    });
}
