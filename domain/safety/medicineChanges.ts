import { dequal } from 'dequal';

import type { Identify } from 'domain/labels/identify';
import { changeKind } from 'domain/medicines/changes';
import { currentRegimen, type MedicinePlan, type Period } from 'domain/medicines/plan';
import type { Medicine, Reason } from 'domain/medicines/records';
import type { Regimen } from 'domain/medicines/regimen';

import type { MedicineList } from './addedMedicines';
import { type CutBack, type HeartCutBack, heartCutBack } from './cutBacks';
import type { Detection } from './detection';
import { type Dangers, newDangers } from './newDangers';

/** Alerts from before the optional fields were added have none of them. */
export interface MedicineChangeFinding extends Reason, Partial<Dangers> {
    kind:
        | 'medicine-stopped'
        | 'medicine-paused'
        | 'medicine-changed'
        | 'medicine-deleted'
        | 'medicine-conflict';
    medicineId: string;
    name: string;
    /** Set when it leaves the patient with less of a heart medicine. */
    how?: CutBack;
    /** Kept here, so that they can be shown when the medicine is gone. */
    before?: Regimen;
    after?: Regimen;
    newName?: string;
}

type Detected = Detection<MedicineChangeFinding>;

function isPrescribed({ createdBy, patientId }: Medicine): boolean {
    return createdBy !== patientId;
}

/** The plan as it was before the period at `place`, under the name that it had then. */
function planBefore({ medicine, periods }: MedicinePlan, place: number): MedicinePlan {
    const name = periods.slice(place).find(({ change }) => change.renamed)?.change.renamed?.before;
    return {
        medicine: name ? { ...medicine, name, labelSetId: null } : medicine,
        periods: periods.slice(0, place),
    };
}

function cutBackIn(plan: MedicinePlan, period: Period, identify: Identify): HeartCutBack | null {
    const place = plan.periods.indexOf(period);
    const { name, labelSetId } = planBefore(plan, place + 1).medicine;
    const { from, regimen, replaces } = period.change;
    // Judged by what the patient saw, since that is what they follow even if their change is set aside.
    const before = planBefore(plan, place);
    const periods = before.periods.map((one) =>
        one === before.periods.at(-1) && replaces ? { ...one, regimen: replaces } : one,
    );
    const intended = { regimen, name, labelSetId };
    return heartCutBack({ ...before, periods }, intended, identify, new Date(from));
}

function doneByPatient(
    { medicine }: MedicinePlan,
    { change }: Period,
): 'stopped' | 'paused' | 'changed' | null {
    const done = changeKind(change);
    if (change.createdBy !== medicine.patientId) return null;
    return done === 'stopped' || done === 'paused' || done === 'changed' ? done : null;
}

function dangersIn(plan: MedicinePlan, period: Period, list: MedicineList): Dangers | undefined {
    const place = plan.periods.indexOf(period);
    return newDangers(
        planBefore(plan, place),
        planBefore(plan, place + 1),
        period.change.from,
        list,
    );
}

function patientsChange(plan: MedicinePlan, period: Period, list: MedicineList): Detected[] {
    const { medicine } = plan;
    const { change } = period;
    const done = doneByPatient(plan, period);
    if (!done) return [];
    const cutBack = cutBackIn(plan, period, list.identify);
    const dangers = dangersIn(plan, period, list);
    const altersPlan = change.renamed || !dequal(change.regimen, change.replaces);
    const matters = cutBack ?? dangers ?? (altersPlan && isPrescribed(medicine));
    if (done === 'changed' && !matters) return [];

    const finding: MedicineChangeFinding = {
        kind: `medicine-${done}`,
        medicineId: medicine.id,
        name: change.renamed?.before ?? medicine.name,
        newName: change.renamed?.after,
        how: cutBack?.how,
        reasonCode: change.reasonCode,
        reason: change.reason,
        before: change.replaces ?? undefined,
        after: change.regimen,
        ...dangers,
    };
    return [detected(`${change.id}/${finding.kind}`, change.from, finding, cutBack)];
}

function detected(
    key: string,
    at: string,
    finding: MedicineChangeFinding,
    cutBack: HeartCutBack | null,
): Detected {
    const { avoidWith = [], warnings = [] } = finding;
    const severity = cutBack?.isClot || avoidWith.length || warnings.length ? 'urgent' : 'warning';
    return { key, severity, at, recordId: finding.medicineId, finding };
}

function conflictIn({ id: medicineId, name }: Medicine, { change, conflict }: Period): Detected[] {
    const finding = { kind: 'medicine-conflict', medicineId, name } as const;
    return conflict ? [detected(`${change.id}/${finding.kind}`, change.from, finding, null)] : [];
}

/** What the changes to one medicine, from `since` on, give the care team to look at. */
export function detectMedicineChanges(
    plan: MedicinePlan,
    list: MedicineList,
    since = '',
): Detected[] {
    return plan.periods
        .filter(({ change }) => change.from >= since)
        .flatMap((period) => [
            ...patientsChange(plan, period, list),
            ...conflictIn(plan.medicine, period),
        ]);
}

/** For a medicine that the patient deleted. Only an entry of their own can go without a word. */
export function detectDeletion(
    plan: MedicinePlan,
    { at, ...why }: Reason & { at: string },
    identify: Identify,
): Detected[] {
    const { medicine } = plan;
    const cutBack = heartCutBack(plan, { regimen: null }, identify, new Date(at));
    // Otherwise deleting a medicine would take away the alert for having stopped it.
    const wasCutBack = plan.periods.some(
        (period) => doneByPatient(plan, period) && cutBackIn(plan, period, identify),
    );
    if (!cutBack && !wasCutBack && !isPrescribed(medicine)) return [];

    const finding: MedicineChangeFinding = {
        kind: 'medicine-deleted',
        medicineId: medicine.id,
        name: medicine.name,
        how: cutBack?.how,
        before: currentRegimen(plan, new Date(at)),
        ...why,
    };
    return [detected(`${medicine.id}/${finding.kind}`, at, finding, cutBack)];
}
