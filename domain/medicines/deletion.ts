import type { Actor } from 'domain/records/recordType';
import { remove, type Write } from 'domain/records/writes';

import { stopped } from './stopOrPause';
import { currentRegimen, type MedicinePlan } from './plan';
import type { Recommendation } from './records';
import { revise } from './revise';

/** Tells the patient of a deletion. A medicine that just vanished would be taken out of habit. */
function deletionNotice(plan: MedicinePlan, now: Date): Write {
    const last = stopped(currentRegimen(plan, now), now);
    return revise(plan, last, now, { deletedName: plan.medicine.name }).write;
}

/**
 * Removes an entry made by mistake, with its schedule, supply, photo and those of its
 * recommendations that the person may delete. Confirmations stay.
 */
export function deleteMedicine(
    plan: MedicinePlan,
    recommendations: Recommendation[],
    by: Actor,
    now: Date,
): Write[] {
    const { id: medicineId } = plan.medicine;
    return [
        ...(by.role === 'patient' ? [] : [deletionNotice(plan, now)]),
        remove('medicines', medicineId),
        remove('supplies', medicineId),
        remove('medicine-photos', medicineId),
        ...plan.periods.map(({ change }) => remove('regimens', change.id)),
        ...recommendations
            .filter(({ authorId }) => by.role === 'patient' || authorId === by.id)
            .map(({ id }) => remove('recommendations', id)),
    ];
}
