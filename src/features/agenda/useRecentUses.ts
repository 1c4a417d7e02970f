import type { UseQueryResult } from '@tanstack/react-query';

import type { Occurrence } from 'domain/agenda/occurrence';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import type { FolderReader } from 'src/store/folderReader';

/** As many as the highest daily maximum that a regimen can have. */
const LATEST = 100;

export function readRecentUses(records: FolderReader, medicineId: string): Promise<Occurrence[]> {
    return records.list('occurrences', { groupKey: medicineId, newestFirst: true, limit: LATEST });
}

export function useRecentUses(medicineId: string): UseQueryResult<Occurrence[]> {
    return useFolderQuery(['recent-uses', medicineId], ['occurrences'], (records) =>
        readRecentUses(records, medicineId),
    );
}
