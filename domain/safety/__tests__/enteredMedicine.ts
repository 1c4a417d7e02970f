import { checkMedicines } from 'domain/labels/checkMedicines';
import { identifierFor } from 'domain/labels/identify';
import { medicinesToCheck } from 'domain/labels/medicinesToCheck';
import { planOf } from 'domain/medicines/plan';
import { revise } from 'domain/medicines/revise';
import { bundled } from 'server/labels/bundled/bundled';
import { prescribe, tablets } from 'test/support/agenda';

export const identify = identifierFor(bundled);

export const listOf = (plans, allergies = []) => ({
    plans,
    allergies,
    identify,
    check: (some, time) => checkMedicines(medicinesToCheck(some, time), bundled),
});

export const TWICE_DAILY = tablets('90 mg', ['08:00', '20:00']);

/** The plan of a medicine that `createdBy`, the "patient" or the "nurse", entered at midnight. */
export function entered(name, createdBy, { dosing = TWICE_DAILY, ...regimen } = {}) {
    const { medicine, periods } = prescribe(name, dosing, regimen).plan;
    const author = { patientId: 'patient', createdBy };
    return planOf({ ...medicine, ...author }, [{ ...periods[0].change, ...author }]);
}

export function changed(plan, changes, time, { by = 'patient', ...options } = {}) {
    const { id, fields } = revise(plan, changes, time, options).write;
    const medicine = { ...plan.medicine, name: options.renamed?.after ?? plan.medicine.name };
    return planOf(medicine, [
        ...plan.periods.map(({ change }) => change),
        { ...fields, id, createdBy: by },
    ]);
}
