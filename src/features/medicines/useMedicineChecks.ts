import type { MedicineCheck, NamedMedicine } from 'domain/labels/checkMedicines';
import { medicinesToCheck } from 'domain/labels/medicinesToCheck';
import { useInteractions } from 'src/features/labels/useInteractions';
import { useNow } from 'src/features/records/useNow';

import { useMedicinePlans } from './useMedicinePlans';

/** The check of each active medicine, by id. A draft stands in for its saved version. */
export function useMedicineChecks(
    ...drafts: NamedMedicine[]
): Map<string, MedicineCheck> | undefined {
    const now = useNow();
    const saved = medicinesToCheck(useMedicinePlans().data ?? [], now).filter(({ id }) =>
        drafts.every((draft) => draft.id !== id),
    );
    return useInteractions([...saved, ...drafts.filter(({ name }) => name)]);
}
