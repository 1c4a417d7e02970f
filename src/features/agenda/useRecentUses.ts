import type { UseQueryResult } from '@tanstack/react-query';

import type { Occurrence } from 'domain/agenda/occurrence';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

/** As many as the highest daily maximum that a regimen can have. */
const LATEST = 100;

export function useRecentUses(medicineId: string): UseQueryResult<Occurrence[]> {
    return useFolderQuery(['recent-uses', medicineId], ['occurrences'], (records) =>
        records.list('occurrences', { topic: medicineId, newestFirst: true, limit: LATEST }),
    );
}
