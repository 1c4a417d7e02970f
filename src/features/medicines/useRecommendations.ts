import type { UseQueryResult } from '@tanstack/react-query';

import type { Recommendation } from 'domain/medicines/records';
import { put, remove } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

export function useRecommendations(medicineId: string): UseQueryResult<Recommendation[]> {
    return useFolderQuery(['recommendations', medicineId], ['recommendations'], (records) =>
        records.list('recommendations', { groupKey: medicineId, newestFirst: true }),
    );
}

interface RecommendationWrites {
    save: (text: string) => Promise<void>;
    withdraw: () => Promise<void>;
}

export function useRecommendationWrites(id: string, medicineId: string): RecommendationWrites {
    const { records, viewer } = useFolder();
    return {
        save: (text) =>
            records.save(put('recommendations', id, { text, medicineId, authorId: viewer.id })),
        withdraw: () => records.save(remove('recommendations', id)),
    };
}
