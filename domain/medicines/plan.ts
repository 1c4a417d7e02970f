import { localDate } from 'domain/time/zone';

import { type Period, periodsOf } from './periods';
import type { Medicine, RegimenChange } from './records';
import type { Regimen } from './regimen';
import { type MedicineState, seenOn, stateOn } from './schedule';

export type { Period };

/** A medicine with everything ever decided about it, oldest first. */
export interface MedicinePlan {
    medicine: Medicine;
    periods: Period[];
}

export function planOf(medicine: Medicine, changes: RegimenChange[]): MedicinePlan {
    return { medicine, periods: periodsOf(changes) };
}

/** A plan among `earlier` that is made of the same changes is not worked out again. */
export function plansOf(
    medicines: Medicine[],
    changes: RegimenChange[],
    earlier: MedicinePlan[] = [],
): MedicinePlan[] {
    const byMedicine = new Map(medicines.map(({ id }) => [id, new Map<string, RegimenChange>()]));
    for (const change of changes) byMedicine.get(change.medicineId)?.set(change.id, change);
    return medicines.map((medicine) => {
        const own = byMedicine.get(medicine.id);
        const periods = earlier.find((plan) => plan.medicine.id === medicine.id)?.periods ?? [];
        const isSame =
            periods.length === own?.size && periods.every(({ change }) => own.has(change.id));
        return isSame ? { medicine, periods } : planOf(medicine, [...(own?.values() ?? [])]);
    });
}

/** What a new medicine's first regimen is worked out on, before either is saved. */
export function unsavedPlan(id: string, now: Date): MedicinePlan {
    const times = { createdAt: now.toISOString(), updatedAt: now.toISOString() };
    const envelope = { id, patientId: '', createdBy: '', updatedBy: '', ...times };
    return planOf({ ...envelope, name: '', kind: 'drug', labelSetId: null, reason: '' }, []);
}

/** Stands in until a medicine's first regimen has arrived. */
function unscheduled({ createdAt }: Medicine): Regimen {
    const blank = { strength: '', form: '', unit: '' };
    return {
        dosing: { ...blank, slots: [], repeat: { kind: 'daily' }, asNeeded: null },
        steps: [],
        instructions: '',
        startDate: createdAt.slice(0, 10),
        endDate: null,
        zone: 'UTC',
        pause: null,
        stops: [],
    };
}

/** The latest regimen: its `dosing` is today's, and its `steps` are those still to come. */
export function currentRegimen({ medicine, periods }: MedicinePlan, now: Date): Regimen {
    const regimen = periods.at(-1)?.regimen ?? unscheduled(medicine);
    return seenOn(regimen, localDate(now, regimen.zone));
}

export function currentState(plan: MedicinePlan, now: Date): MedicineState {
    const regimen = currentRegimen(plan, now);
    return stateOn(regimen, localDate(now, regimen.zone));
}
