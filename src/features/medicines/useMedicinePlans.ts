import type { UseQueryResult } from '@tanstack/react-query';

import { type MedicinePlan, planOf, plansOf } from 'domain/medicines/plan';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import type { FolderReader } from 'src/store/folderReader';

export const PLAN_TYPES = ['medicines', 'regimens'] as const;

export async function readMedicinePlans(records: FolderReader): Promise<MedicinePlan[]> {
    return plansOf(...(await Promise.all([records.list('medicines'), records.list('regimens')])));
}

/** Every medicine, past ones too. All screens share the one read, until a medicine changes. */
export function useMedicinePlans(): UseQueryResult<MedicinePlan[]> {
    return useFolderQuery(['medicine-plans'], PLAN_TYPES, readMedicinePlans);
}

/** `null` when there is no such medicine. */
export function useMedicinePlan(medicineId: string): UseQueryResult<MedicinePlan | null> {
    return useFolderQuery(['medicine-plan', medicineId], PLAN_TYPES, async (records) => {
        const medicine = await records.get('medicines', medicineId);
        return medicine && planOf(medicine, await records.list('regimens', { topic: medicineId }));
    });
}
