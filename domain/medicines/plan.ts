import { dequal } from 'dequal';

import { localDate } from 'domain/time/zone';

import { mergeRegimens } from './mergeByField';
import type { Medicine, RegimenChange } from './records';
import type { Regimen } from './regimen';
import { type MedicineState, seenOn, stateOn } from './schedule';

/** The time from one change to the next, in which one regimen applies. */
export interface Period {
    change: RegimenChange;
    /** What applied just before, which the change's author may not have seen. */
    before: Regimen | null;
    regimen: Regimen;
    /** Two people changed the medicine in different ways, neither knowing of the other. */
    conflict: boolean;
    /** Doses still ahead that this change or an earlier one left out. */
    leftOut: RegimenChange['leftOut'];
}

/** A medicine with everything ever decided about it, oldest first. */
export interface MedicinePlan {
    medicine: Medicine;
    periods: Period[];
}

function periodAfter(previous: Period | undefined, change: RegimenChange): Period {
    const stillLeftOut = previous?.leftOut.filter(({ dueAt }) => dueAt > change.from) ?? [];
    const period = { change, conflict: false, leftOut: [...stillLeftOut, ...change.leftOut] };
    if (!previous) return { ...period, before: null, regimen: change.regimen };

    const today = localDate(change.from, previous.regimen.zone);
    const before = seenOn(previous.regimen, today);
    const seen = seenOn(change.replaces ?? change.regimen, today);
    const wanted = seenOn(change.regimen, today);
    if (dequal(before, seen)) return { ...period, before, regimen: wanted };
    if (dequal(seen, wanted)) return { ...period, before, regimen: before };

    const agree = dequal(before, wanted) || (before.stops.length > 0 && wanted.stops.length > 0);
    return { ...period, before, regimen: mergeRegimens(before, seen, wanted), conflict: !agree };
}

/** Oldest first. However two clocks differ, a change comes after each one that its author saw. */
function inOrder(changes: RegimenChange[]): RegimenChange[] {
    const byId = new Map(changes.map((change) => [change.id, change]));
    for (const { from, follows } of changes) {
        for (const [index, id] of follows.entries()) {
            const seen = byId.get(id);
            const atLatest = new Date(Date.parse(from) - follows.length + index).toISOString();
            if (seen && seen.from > atLatest) byId.set(id, { ...seen, from: atLatest });
        }
    }
    return [...byId.values()].sort((a, b) => (a.from + a.id < b.from + b.id ? -1 : 1));
}

/** The same records give the same plan, in whatever order they arrived. */
export function planOf(medicine: Medicine, changes: RegimenChange[]): MedicinePlan {
    const periods: Period[] = [];
    for (const change of inOrder(changes)) periods.push(periodAfter(periods.at(-1), change));
    return { medicine, periods };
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
