import { dequal } from 'dequal';

import { pausesOf } from 'domain/medicines/pauses';
import type { Period } from 'domain/medicines/plan';
import type { Regimen } from 'domain/medicines/regimen';
import { dosingOn, stateOn } from 'domain/medicines/schedule';
import { addDays } from 'domain/time/calendar';
import { instantAt, localDate } from 'domain/time/zone';
import { targetZone } from 'domain/training/zone';

import type { Detection } from './detection';
import type { MedicineMove, TrainingPlanFinding, TrainingSetting } from './trainingPlan';

/** A moment from which the patient takes more or less of a medicine. */
export interface IntakeChange {
    at: string;
    move: MedicineMove;
    /** It came with its date, and not with a save: a planned start, step, pause or end. */
    wasPlanned: boolean;
}

type SavedRegimen = Pick<Period, 'change' | 'before' | 'regimen'>;

/** How much is taken, whatever the times and instructions. `null` for none. */
function intakeOn(regimen: Regimen | null, date: string): object | null {
    if (!regimen || !['taking', 'asNeeded'].includes(stateOn(regimen, date))) return null;
    const { slots, ...dosing } = dosingOn(regimen, date);
    return { ...dosing, amounts: slots.map(({ amount }) => amount).sort() };
}

function moveBetween(was: object | null, is: object | null): MedicineMove | null {
    if (dequal(was, is)) return null;
    if (was && is) return 'changed';
    return is ? 'started' : 'stopped';
}

function changeAtSave({ change, before, regimen }: SavedRegimen): IntakeChange[] {
    const date = localDate(change.from, regimen.zone);
    const intake = intakeOn(regimen, date);
    // Under another name it may be another medicine.
    const move =
        moveBetween(intakeOn(before, date), intake) ?? (intake && change.renamed && 'changed');
    return move ? [{ at: change.from, move, wasPlanned: false }] : [];
}

function plannedChanges(regimen: Regimen): IntakeChange[] {
    const { startDate, endDate, steps, zone } = regimen;
    const dates = [
        startDate,
        endDate && addDays(endDate, 1),
        ...steps.map(({ from }) => from),
        ...pausesOf(regimen).flatMap(({ from, resumeOn }) => [from, resumeOn]),
    ].filter((date) => date !== null);
    return dates.sort().flatMap((date) => {
        const move = moveBetween(intakeOn(regimen, addDays(date, -1)), intakeOn(regimen, date));
        return move
            ? { at: instantAt(date, '00:00', zone).toISOString(), move, wasPlanned: true }
            : [];
    });
}

/** The last that has come about by `now`. `saved` is of one medicine, oldest first. */
export function latestIntakeChange(saved: SavedRegimen[], now: Date): IntakeChange | undefined {
    let until = now.toISOString();
    for (const one of [...saved].reverse()) {
        const { from } = one.change;
        const planned = plannedChanges(one.regimen).filter(({ at }) => at > from && at <= until);
        const latest = [...changeAtSave(one), ...planned].at(-1);
        if (latest) return latest;
        until = from;
    }
    return undefined;
}

/** A zone was set for the heart on the medicines of that day. An estimate was set by nobody. */
export function detectZoneToReview(
    { plan, profile }: TrainingSetting,
    rateSlowing: { id: string; name: string },
    { at, move }: IntakeChange,
): Detection<TrainingPlanFinding>[] {
    const { origin, ...zone } = targetZone(plan, profile, localDate(at, profile.timeZone));
    const setIn = { plan, profile, estimate: null }[origin];
    if (!setIn || plan?.stopBpm || at < setIn.createdAt) return [];
    return [
        {
            key: `${rateSlowing.id}/training-zone-review`,
            severity: 'notice',
            at,
            recordId: rateSlowing.id,
            evidence: [`${move} ${at}`],
            finding: { kind: 'training-zone-review', medicine: rateSlowing.name, move, ...zone },
        },
    ];
}
