import type { UseQueryResult } from '@tanstack/react-query';

import { takenAmong } from 'domain/safety/nitrates';
import type { RecentSigns } from 'domain/safety/training';
import { addDays } from 'domain/time/calendar';
import { instantAt } from 'domain/time/zone';
import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';
import { readIdentify } from 'src/features/labels/useIdentify';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import { useToday } from 'src/features/records/useToday';

/** What `startCautions` needs to know from the folder. */
export function useRecentSigns(): UseQueryResult<RecentSigns> {
    const { store } = useSession();
    const { zone } = useFolder();
    const today = useToday();
    const since = (daysAgo: number): { from: string } => ({
        from: instantAt(addDays(today, -daysAgo), '00:00', zone).toISOString(),
    });
    return useFolderQuery(
        ['training-signs', today, zone],
        ['measurements', 'occurrences', 'medicines', 'training-sessions'],
        async (records) => {
            const [todaysReadings, occurrences, medicines, sessions, identify] = await Promise.all([
                records.list('measurements', since(0)),
                records.list('occurrences', since(2)),
                records.list('medicines'),
                records.list('training-sessions', since(2)),
                readIdentify(store),
            ]);
            return {
                todaysReadings,
                sessions,
                taken: takenAmong(occurrences, medicines, identify),
            };
        },
    );
}
