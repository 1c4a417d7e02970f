import type { UseQueryResult } from '@tanstack/react-query';

import { firstDayOf, medicineUse, type MedicineUse } from 'domain/medicine-review/medicineReview';
import { MINUTE } from 'domain/time/units';
import { localDate } from 'domain/time/zone';
import { useFolder } from 'src/context/folder';
import { readOccurrences } from 'src/features/agenda/readOccurrences';
import { PLAN_TYPES, readMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import type { FolderReader } from 'src/store/folderReader';

type UseByMedicine = Record<string, MedicineUse>;

async function readMedicineUse(
    records: FolderReader,
    zone: string,
    now: Date,
): Promise<UseByMedicine> {
    const today = localDate(now, zone);
    const medicines = await readMedicinePlans(records);
    const month = await readOccurrences(
        records,
        { medicines, tasks: [], zone },
        firstDayOf('month', today),
        today,
    );
    return Object.fromEntries(
        medicines.map(({ medicine: { id } }) => {
            const own = month.filter(({ taskId }) => taskId === id);
            return [id, medicineUse(own, today, now)];
        }),
    );
}

/** How each medicine was taken in the last 7 and 30 days, by its id. */
export function useMedicineUse(now: Date): UseQueryResult<UseByMedicine> {
    const { zone } = useFolder();
    const minute = Math.floor(now.getTime() / MINUTE);
    return useFolderQuery(
        ['medicine-use', zone, minute],
        [...PLAN_TYPES, 'occurrences'],
        (records) => readMedicineUse(records, zone, new Date(minute * MINUTE)),
        { keepPrevious: true },
    );
}
