import { dequal } from 'dequal';

import { derivedId } from 'domain/records/derivedId';
import type { Actor } from 'domain/records/recordType';
import { put, type Write } from 'domain/records/writes';

import { changedGaps, type Gap } from './gaps';
import { pausesOnlyIn } from './pauses';
import { currentRegimen, type MedicinePlan, type Period } from './plan';
import type { Recommendation, RegimenChange, RegimenCheck } from './records';

type ChangeKind =
    'added' | 'changed' | 'moved' | 'paused' | 'resumed' | 'stopped' | 'restarted' | 'deleted';

/** What a change's author set out to do. `moved` is a move to another time zone. */
export function changeKind({ regimen, replaces, renamed, deletedName }: RegimenChange): ChangeKind {
    if (deletedName) return 'deleted';
    if (!replaces) return 'added';
    if (regimen.stops.length > replaces.stops.length) return 'stopped';
    if (regimen.stops.length < replaces.stops.length) return 'restarted';
    if (replaces.endDate && regimen.startDate > replaces.endDate) return 'restarted';
    if (pausesOnlyIn(regimen, replaces).length) return 'paused';
    if (pausesOnlyIn(replaces, regimen).length) return 'resumed';
    return !renamed && dequal(regimen, { ...replaces, zone: regimen.zone }) ? 'moved' : 'changed';
}

/** The stop or the pause that stands, if there is one. */
export function interruptionOf(plan: MedicinePlan, now: Date): RegimenChange | undefined {
    const { stops, pause } = currentRegimen(plan, now);
    const isInterruption = (change: RegimenChange): boolean =>
        stops[0]
            ? changeKind(change) === 'stopped' && change.regimen.stops.includes(stops[0])
            : changeKind(change) === 'paused' && pause !== null;
    return plan.periods.findLast(({ change }) => isInterruption(change))?.change;
}

/** Changes to one medicine that someone has yet to look at. */
export interface UncheckedChanges {
    plan: MedicinePlan;
    /** Oldest first. */
    periods: [Period, ...Period[]];
    /** Record that they have been looked at. */
    writes: Write[];
}

/** A change that turns out to be in conflict is news again, even to someone who had seen it. */
export function checkOf(regimenId: string, conflict: boolean, viewerId: string): Write {
    const id = derivedId('regimen-checks', viewerId, regimenId, String(conflict));
    return put('regimen-checks', id, { regimenId, conflict });
}

type Authored = Pick<RegimenChange, 'id' | 'createdBy'>;

/** A recommendation is checked like a change, and is a new one each time that it is reworded. */
export function asChange({
    id,
    text,
    createdBy,
}: Pick<Recommendation, keyof Authored | 'text'>): Authored {
    return { id: derivedId(id, text), createdBy };
}

/** Everyone is shown conflicts. The patient is also shown whatever the care team changed. */
export function unseenBy(
    viewer: Actor,
    checks: RegimenCheck[],
): (change: Authored, conflict: boolean) => boolean {
    const own = checks.filter(({ createdBy }) => createdBy === viewer.id);
    const checked = new Set(own.map(({ regimenId, conflict }) => `${regimenId}${conflict}`));
    return (change, conflict) =>
        (conflict || (viewer.role === 'patient' && change.createdBy !== viewer.id)) &&
        !checked.has(`${change.id}${conflict}`);
}

export function changesToCheck(
    plans: MedicinePlan[],
    checks: RegimenCheck[],
    viewer: Actor,
): UncheckedChanges[] {
    const isUnseen = unseenBy(viewer, checks);
    return plans.flatMap((plan) => {
        const [first, ...rest] = plan.periods.filter((one) => isUnseen(one.change, one.conflict));
        if (!first) return [];
        const writes = [first, ...rest].map((one) =>
            checkOf(one.change.id, one.conflict, viewer.id),
        );
        return [{ plan, periods: [first, ...rest], writes }];
    });
}

/** The shortest gap still to come that any of these changes has shortened. */
export function gapAhead(
    plan: MedicinePlan,
    [first]: UncheckedChanges['periods'],
    now: Date,
): Gap | null {
    const without = { ...plan, periods: plan.periods.slice(0, plan.periods.indexOf(first)) };
    return changedGaps(without, plan, now).shortened;
}
