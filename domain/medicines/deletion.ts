import type { Actor } from 'domain/records/recordType';
import { remove, type Write } from 'domain/records/writes';

import { currentRegimen, type MedicinePlan } from './plan';
import type { Reason, Recommendation, RegimenChange } from './records';
import type { Regimen } from './regimen';
import { revise } from './revise';
import { stopped } from './stopOrPause';

/**
 * Removes an entry made by mistake, with its history, supply, photo and those of its recommendations
 * that the person may delete. Confirmations stay, and so does one notice of what was deleted: a
 * medicine that just vanished would be taken out of habit, or be missed by the care team.
 */
export function deleteMedicine(
    plan: MedicinePlan,
    recommendations: Recommendation[],
    by: Actor,
    now: Date,
    why: Reason = {},
): Write[] {
    const { id: medicineId, name } = plan.medicine;
    const last = stopped(currentRegimen(plan, now), now);
    return [
        revise(plan, last, now, { ...why, deletedName: name }).write,
        remove('medicines', medicineId),
        remove('supplies', medicineId),
        remove('medicine-photos', medicineId),
        ...plan.periods.map(({ change }) => remove('regimens', change.id)),
        ...recommendations
            .filter(({ authorId }) => by.role === 'patient' || authorId === by.id)
            .map(({ id }) => remove('recommendations', id)),
    ];
}

/** What is left of a deleted medicine. */
export interface DeletedMedicine {
    id: string;
    name: string;
    /** As it stood just before. */
    regimen: Regimen;
    notice: RegimenChange;
    /** The last change made by someone who had not heard of the deletion. */
    crossedWith: RegimenChange | undefined;
}

/** A deletion takes away every change that its author knew of, so any `leftOver` crossed it. */
export function deletedMedicine(notice: RegimenChange, leftOver: RegimenChange[]): DeletedMedicine {
    return {
        id: notice.medicineId,
        name: notice.deletedName ?? '',
        regimen: notice.replaces ?? notice.regimen,
        notice,
        crossedWith: leftOver.at(-1),
    };
}
