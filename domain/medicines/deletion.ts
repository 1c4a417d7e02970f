import { remove, type Write } from 'domain/records/writes';

import type { RegimenChange } from './records';

/** Removes an entry made by mistake, with its schedule, supply and photo. Confirmations stay. */
export function deleteMedicine(medicineId: string, regimens: RegimenChange[]): Write[] {
    return [
        remove('medicines', medicineId),
        remove('supplies', medicineId),
        remove('medicine-photos', medicineId),
        ...regimens.map(({ id }) => remove('regimens', id)),
    ];
}
