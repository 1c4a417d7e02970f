import type { UseQueryResult } from '@tanstack/react-query';

import type { Recommendation } from 'domain/medicines/records';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

export function useRecommendations(medicineId: string): UseQueryResult<Recommendation[]> {
    return useFolderQuery(['recommendations', medicineId], ['recommendations'], (records) =>
        records.list('recommendations', { groupKey: medicineId, newestFirst: true }),
    );
}
