import { remove, type Write } from 'domain/records/writes';

import { stopped } from './stopOrPause';
import { currentRegimen, type MedicinePlan } from './plan';
import type { RegimenChange } from './records';
import { revise } from './revise';

/** Removes an entry made by mistake, with its schedule, supply and photo. Confirmations stay. */
export function deleteMedicine(medicineId: string, regimens: RegimenChange[]): Write[] {
    return [
        remove('medicines', medicineId),
        remove('supplies', medicineId),
        remove('medicine-photos', medicineId),
        ...regimens.map(({ id }) => remove('regimens', id)),
    ];
}

/** Tells the patient of a deletion. A medicine that just vanished would be taken out of habit. */
export function deletionNotice(plan: MedicinePlan, now: Date): Write {
    const last = stopped(currentRegimen(plan, now), now);
    return revise(plan, last, now, { deletedName: plan.medicine.name }).write;
}
