import type { UseQueryResult } from '@tanstack/react-query';

import { deletedMedicine, type DeletedMedicine, deleteMedicine } from 'domain/medicines/deletion';
import type { MedicinePlan } from 'domain/medicines/plan';
import { DELETIONS, type Reason } from 'domain/medicines/records';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import type { FolderReader } from 'src/store/folderReader';

/** The latest first. A medicine that two people deleted is listed once. */
export async function readDeletedMedicines(records: FolderReader): Promise<DeletedMedicine[]> {
    const notices = await records.list('regimens', { groupKey: DELETIONS, newestFirst: true });
    const byMedicine = new Map(notices.map((notice) => [notice.medicineId, notice]));
    return Promise.all(
        [...byMedicine].map(async ([groupKey, notice]) =>
            deletedMedicine(notice, await records.list('regimens', { groupKey })),
        ),
    );
}

export function useDeletedMedicines(): UseQueryResult<DeletedMedicine[]> {
    return useFolderQuery(['deleted-medicines'], ['regimens'], readDeletedMedicines);
}

export function useDeleteMedicine(plan: MedicinePlan): (why: Reason) => Promise<void> {
    const { records, viewer } = useFolder();
    return async (why) => {
        const advice = await records.list('recommendations', { groupKey: plan.medicine.id });
        await records.save(...deleteMedicine(plan, advice, viewer, new Date(), why));
    };
}
