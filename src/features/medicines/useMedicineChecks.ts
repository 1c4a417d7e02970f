import type { MedicineCheck } from 'domain/labels/checkMedicines';
import { currentState } from 'domain/medicines/plan';
import type { Medicine } from 'domain/medicines/records';
import { isActive } from 'domain/medicines/schedule';
import { useInteractions } from 'src/features/labels/useInteractions';
import { useNow } from 'src/features/records/useNow';

import { useMedicinePlans } from './useMedicinePlans';

/** The interactions of each active medicine, by id. `draft` stands in for its saved version. */
export function useMedicineChecks(
    draft?: Pick<Medicine, 'id' | 'name' | 'labelSetId'>,
): Map<string, MedicineCheck> | undefined {
    const now = useNow();
    const saved = (useMedicinePlans().data ?? [])
        .filter((plan) => isActive(currentState(plan, now)))
        .map(({ medicine }) => medicine)
        .filter(({ id, kind }) => kind === 'drug' && id !== draft?.id);
    return useInteractions(draft?.name ? [...saved, draft] : saved);
}
