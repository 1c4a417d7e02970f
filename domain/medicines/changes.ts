import { dequal } from 'dequal';

import { derivedId } from 'domain/records/derivedId';
import type { Actor } from 'domain/records/recordType';
import { put, type Write } from 'domain/records/writes';
import { localDate } from 'domain/time/zone';

import { changedGaps, type Gap } from './gaps';
import { covers, pausesOf, pausesOnlyIn } from './pauses';
import { currentRegimen, type MedicinePlan, type Period } from './plan';
import type { Recommendation, RegimenChange, RegimenCheck } from './records';
import type { Pause } from './regimen';
import { scheduleIn, seenOn } from './schedule';

type ChangeKind =
    'added' | 'changed' | 'moved' | 'paused' | 'resumed' | 'stopped' | 'restarted' | 'deleted';

/** What a change's author set out to do. `moved` is a move to another time zone. */
export function changeKind({ regimen, replaces, deletedName }: RegimenChange): ChangeKind {
    if (deletedName) return 'deleted';
    if (!replaces) return 'added';
    if (regimen.stops.length > replaces.stops.length) return 'stopped';
    if (regimen.stops.length < replaces.stops.length) return 'restarted';
    if (replaces.endDate && regimen.startDate > replaces.endDate) return 'restarted';
    if (pausesOnlyIn(regimen, replaces).length) return 'paused';
    if (pausesOnlyIn(replaces, regimen).length) return 'resumed';
    const { zone } = regimen;
    return zone !== replaces.zone && dequal(regimen, { ...replaces, zone }) ? 'moved' : 'changed';
}

/** The change that made a pause, which has its author and reason. */
export function originOf({ periods }: MedicinePlan, pause: Pause): RegimenChange | undefined {
    const made = ({ regimen, replaces }: RegimenChange): boolean =>
        pausesOnlyIn(regimen, replaces ?? { pause: null }).some((one) => dequal(one, pause));
    return periods.findLast(({ change }) => made(change))?.change;
}

/** The changes that made the stops that stand. */
export function stopsOf({ periods }: MedicinePlan): RegimenChange[] {
    return (periods.at(-1)?.regimen.stops ?? []).flatMap(
        (stop) => periods.find(({ change }) => change.regimen.stops.includes(stop))?.change ?? [],
    );
}

/** The change that made the stop that stands, or else the pause that is running. */
export function interruptionOf(plan: MedicinePlan, now: Date): RegimenChange | undefined {
    const regimen = currentRegimen(plan, now);
    const pause = pausesOf(regimen).find((one) => covers(one, localDate(now, regimen.zone)));
    return stopsOf(plan)[0] ?? (pause && originOf(plan, pause));
}

/** Whether the schedule that a change asked for is the one that applies. */
export function isInForce(change: RegimenChange, plan: MedicinePlan, now: Date): boolean {
    const current = currentRegimen(plan, now);
    const wanted = seenOn(change.regimen, localDate(now, current.zone));
    return dequal(scheduleIn(wanted), scheduleIn(current));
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
