import type { UseQueryResult } from '@tanstack/react-query';

import type { Occurrence } from 'domain/agenda/occurrence';
import type { Supply } from 'domain/medicines/records';
import {
    addToSupply,
    type CountedSupply,
    countSupply,
    type SupplyAnswers,
} from 'domain/medicines/supply';
import { put, remove } from 'domain/records/writes';
import { DAY, HOUR } from 'domain/time/units';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import type { FolderReader } from 'src/store/folderReader';

/** With a clock change, today began at most this long ago. */
const LONGEST_DAY = 25 * HOUR;

/** The rarest dose can be taken this long after it was due. */
const LATEST_DOSE = 366 * DAY;

/** By medicine id, for those whose supply is counted. */
export async function readSupplies(records: FolderReader): Promise<Map<string, CountedSupply>> {
    const totals = await records.supplyTotals();
    const from = new Date(Date.now() - LONGEST_DAY).toISOString();
    const recent = totals.length ? await records.list('occurrences', { from }) : [];
    return new Map(
        totals.map(({ supply, taken }) => {
            const recentLog = recent.filter(({ taskId }) => taskId === supply.id);
            return [supply.id, { supply, taken, recentLog }];
        }),
    );
}

export function useSupplies(): UseQueryResult<Map<string, CountedSupply>> {
    return useFolderQuery(['supplies'], ['supplies', 'occurrences'], readSupplies);
}

/** Every log entry that may have drawn on a count. */
function readLogSinceCount(records: FolderReader, supply: Supply): Promise<Occurrence[]> {
    const from = new Date(Date.parse(supply.countedAt) - LATEST_DOSE).toISOString();
    return records.list('occurrences', { groupKey: supply.id, from });
}

interface SupplyWrites {
    count: (answers: SupplyAnswers) => Promise<void>;
    add: (supply: Supply, answers: SupplyAnswers) => Promise<void>;
    stopCounting: () => Promise<void>;
    restore: (supply: Supply) => Promise<void>;
}

export function useSupplyWrites(medicineId: string): SupplyWrites {
    const { records } = useFolder();
    return {
        count: ({ count, expiresOn }) =>
            records.save(countSupply(medicineId, count, new Date(), expiresOn)),
        add: async (supply, { count, expiresOn }) => {
            const logEntries = await readLogSinceCount(records, supply);
            await records.save(
                addToSupply({ ...supply, expiresOn }, logEntries, count, new Date()),
            );
        },
        stopCounting: () => records.save(remove('supplies', medicineId)),
        restore: (supply) => records.save(put('supplies', medicineId, supply)),
    };
}
