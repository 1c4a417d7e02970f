import type { UseQueryResult } from '@tanstack/react-query';

import type { Occurrence } from 'domain/agenda/occurrence';
import type { Supply } from 'domain/medicines/records';
import { DAY } from 'domain/time/units';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import type { FolderReader } from 'src/store/folderReader';

/** A count, with the log entries that may have drawn on it since. */
export interface CountedSupply {
    supply: Supply;
    logEntries: Occurrence[];
}

/** By medicine id, for those whose supply is counted. */
export async function readSupplies(records: FolderReader): Promise<Map<string, CountedSupply>> {
    const counted = (await records.list('supplies')).map(async (supply) => {
        const from = new Date(Date.parse(supply.countedAt) - 2 * DAY).toISOString();
        const logEntries = await records.list('occurrences', { groupKey: supply.id, from });
        return [supply.id, { supply, logEntries }] as const;
    });
    return new Map(await Promise.all(counted));
}

export function useSupplies(): UseQueryResult<Map<string, CountedSupply>> {
    return useFolderQuery(['supplies'], ['supplies', 'occurrences'], readSupplies);
}
