import type { UseQueryResult } from '@tanstack/react-query';

import { type MedicinePlan, plansOf } from 'domain/medicines/plan';
import type { RegimenChange } from 'domain/medicines/records';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import type { FolderReader } from 'src/store/folderReader';

export const PLAN_TYPES = ['medicines', 'regimens'] as const;

/** A regimen never changes once written, so years of them need reading and folding only once. */
const lastRead = new WeakMap<FolderReader, { regimens: RegimenChange[]; plans: MedicinePlan[] }>();

const MOST_READ_SINGLY = 20;

async function readRegimens(
    records: FolderReader,
    known: RegimenChange[],
): Promise<RegimenChange[]> {
    if (!known.length) return records.list('regimens');
    const unread = new Set(await records.ids('regimens'));
    const kept = known.filter(({ id }) => unread.delete(id));
    if (unread.size > MOST_READ_SINGLY) return records.list('regimens');
    const added = await Promise.all([...unread].map((id) => records.get('regimens', id)));
    return [...kept, ...added.filter((regimen) => regimen !== null)];
}

export async function readMedicinePlans(records: FolderReader): Promise<MedicinePlan[]> {
    const last = lastRead.get(records);
    const [medicines, regimens] = await Promise.all([
        records.list('medicines'),
        readRegimens(records, last?.regimens ?? []),
    ]);
    const plans = plansOf(medicines, regimens, last?.plans);
    lastRead.set(records, { regimens, plans });
    return plans;
}

/** Every medicine, past ones too. All screens share the one read, until a medicine changes. */
export function useMedicinePlans(): UseQueryResult<MedicinePlan[]> {
    return useFolderQuery(['medicine-plans'], PLAN_TYPES, readMedicinePlans);
}
