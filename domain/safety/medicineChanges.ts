import { dequal } from 'dequal';

import type { Identify } from 'domain/labels/identify';
import { changeKind, originOf, stopsOf } from 'domain/medicines/changes';
import { pausesOf } from 'domain/medicines/pauses';
import { currentRegimen, type MedicinePlan, type Period } from 'domain/medicines/plan';
import type { Medicine, Reason, RegimenChange } from 'domain/medicines/records';
import type { Pause, Regimen } from 'domain/medicines/regimen';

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
        | 'medicine-resumed'
        | 'medicine-deleted'
        | 'medicine-conflict';
    medicineId: string;
    name: string;
    /** Set when it leaves the patient with less of a heart medicine. */
    how?: CutBack;
    /** What the care team had ordered, if the patient lifted it. The reason is then the care team's. */
    lifted?: 'stop' | 'pause';
    /** Kept here, so that they can be shown when the medicine is gone. */
    before?: Regimen;
    after?: Regimen;
    newName?: string;
}

type Detected = Detection<MedicineChangeFinding>;

/** Additions and deletions have rules of their own, and a move to another zone changes no dose. */
const NOT_JUDGED = ['added', 'deleted', 'moved'];

function isPrescribed({ createdBy, patientId }: Medicine): boolean {
    return createdBy !== patientId;
}

/** One change by the patient, with the plan on either side of it, each under the name that it had. */
interface PatientsChange {
    change: RegimenChange;
    before: MedicinePlan;
    after: MedicinePlan;
    /** The care team had entered or changed the medicine by then. */
    isTeams: boolean;
}

/** The medicine as it was named before each period, and after the last. */
function namesOverTime({ medicine, periods }: MedicinePlan): Medicine[] {
    let then = medicine;
    const earlier = [...periods].reverse().map(({ change: { renamed } }) => {
        if (renamed?.before) then = { ...medicine, name: renamed.before, labelSetId: null };
        return then;
    });
    return [...earlier.reverse(), medicine];
}

/** Gives them one at a time, since each holds a copy of all the periods before it. */
function* changesByPatient(plan: MedicinePlan, since = ''): Generator<PatientsChange> {
    const { medicine, periods } = plan;
    const names = namesOverTime(plan);
    const upTo = (place: number): MedicinePlan => ({
        medicine: names[place] ?? medicine,
        periods: periods.slice(0, place),
    });
    let isTeams = isPrescribed(medicine);
    for (const [place, { change }] of periods.entries()) {
        if (change.createdBy !== medicine.patientId) isTeams = true;
        else if (change.from >= since && !NOT_JUDGED.includes(changeKind(change))) {
            yield { change, before: upTo(place), after: upTo(place + 1), isTeams };
        }
    }
}

function cutBackIn(
    { change: { from, regimen, replaces }, before, after }: PatientsChange,
    identify: Identify,
): HeartCutBack | null {
    const { name, labelSetId } = after.medicine;
    // Judged by what the patient saw, since that is what they follow even if their change is set aside.
    const seen = before.periods
        .slice(-1)
        .map((one) => ({ ...one, regimen: replaces ?? one.regimen }));
    const plan = { ...before, periods: before.periods.slice(0, -1).concat(seen) };
    return heartCutBack(plan, { regimen, name, labelSetId }, identify, new Date(from));
}

/** The care team's stop or pause that a change ends, cancels or shortens. */
function orderLifted({ change, before }: PatientsChange): RegimenChange | undefined {
    const { regimen, replaces } = change;
    if (!replaces || regimen.stops.length) return undefined;
    const stillHolds = ({ from, resumeOn }: Pause): boolean =>
        pausesOf(regimen).some(
            (one) => one.from <= from && (!one.resumeOn || (resumeOn && one.resumeOn >= resumeOn)),
        );
    const orders = replaces.stops.length
        ? stopsOf(before)
        : pausesOf(replaces).flatMap(
              (pause) => (!stillHolds(pause) && originOf(before, pause)) || [],
          );
    return orders.find(({ createdBy }) => createdBy !== before.medicine.patientId);
}

function alterationIn(made: PatientsChange, list: MedicineList): Detected[] {
    const { change, before, after, isTeams } = made;
    const kind = changeKind(change);
    const done = kind === 'stopped' || (kind === 'paused' && !orderLifted(made)) ? kind : 'changed';
    const cutBack = cutBackIn(made, list.identify);
    // A restart is checked as an addition.
    const dangers = kind === 'restarted' ? undefined : newDangers(before, after, change.from, list);
    const altersPlan =
        kind === 'changed' && (change.renamed || !dequal(change.regimen, change.replaces));
    if (done === 'changed' && !cutBack && !dangers && !(altersPlan && isTeams)) return [];

    const finding: MedicineChangeFinding = {
        kind: `medicine-${done}`,
        medicineId: change.medicineId,
        name: before.medicine.name,
        newName: change.renamed?.after,
        how: cutBack?.how,
        reasonCode: change.reasonCode,
        reason: change.reason,
        before: change.replaces ?? undefined,
        after: change.regimen,
        ...dangers,
    };
    return [detected(`${change.id}/${finding.kind}`, change.from, finding, cutBack?.isClot)];
}

/** The care team may have stopped or paused it for bleeding, or for an operation. */
function resumptionIn(made: PatientsChange, identify: Identify): Detected[] {
    const { change, before } = made;
    const { medicine } = before;
    const order = orderLifted(made);
    if (!order) return [];

    const finding: MedicineChangeFinding = {
        kind: 'medicine-resumed',
        medicineId: medicine.id,
        name: medicine.name,
        lifted: changeKind(order) === 'stopped' ? 'stop' : 'pause',
        reasonCode: order.reasonCode,
        reason: order.reason,
        before: change.replaces ?? undefined,
        after: change.regimen,
    };
    const isClot = identify(medicine).groups.includes('clot');
    return [detected(`${change.id}/${finding.kind}`, change.from, finding, isClot)];
}

function detected(
    key: string,
    at: string,
    finding: MedicineChangeFinding,
    isClot = false,
): Detected {
    const { avoidWith = [], warnings = [] } = finding;
    const severity = isClot || avoidWith.length || warnings.length ? 'urgent' : 'warning';
    return { key, severity, at, recordId: finding.medicineId, finding };
}

function conflictIn({ id: medicineId, name }: Medicine, { change, conflict }: Period): Detected[] {
    const finding = { kind: 'medicine-conflict', medicineId, name } as const;
    return conflict ? [detected(`${change.id}/${finding.kind}`, change.from, finding)] : [];
}

/** What the changes to one medicine, from `since` on, give the care team to look at. */
export function detectMedicineChanges(
    plan: MedicinePlan,
    list: MedicineList,
    since = '',
): Detected[] {
    const byPatient = Array.from(changesByPatient(plan, since), (made) => [
        ...alterationIn(made, list),
        ...resumptionIn(made, list.identify),
    ]);
    const conflicts = plan.periods
        .filter(({ change }) => change.from >= since)
        .flatMap((period) => conflictIn(plan.medicine, period));
    return [...byPatient.flat(), ...conflicts];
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
    const wasCutBack = Array.from(changesByPatient(plan), (made) => cutBackIn(made, identify)).some(
        Boolean,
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
    return [detected(`${medicine.id}/${finding.kind}`, at, finding, cutBack?.isClot)];
}
