import { dequal } from 'dequal';

import { derivedId } from 'domain/records/derivedId';
import type { Actor } from 'domain/records/recordType';
import { put, type Write } from 'domain/records/writes';

import type { MedicinePlan, Period } from './plan';
import type { RegimenChange, RegimenCheck } from './records';

export type ChangeKind =
    'added' | 'changed' | 'moved' | 'paused' | 'resumed' | 'stopped' | 'restarted';

/** What a change's author set out to do. `moved` is a move to another time zone. */
export function changeKind({ regimen, replaces }: RegimenChange): ChangeKind {
    if (!replaces) return 'added';
    if (regimen.stops.length > replaces.stops.length) return 'stopped';
    if (regimen.stops.length < replaces.stops.length) return 'restarted';
    if (replaces.endDate && regimen.startDate > replaces.endDate) return 'restarted';
    if (!dequal(regimen.pause, replaces.pause)) return regimen.pause ? 'paused' : 'resumed';
    return dequal(regimen, { ...replaces, zone: regimen.zone }) ? 'moved' : 'changed';
}

/** Changes to one medicine that someone has yet to look at. */
export interface UncheckedChanges {
    plan: MedicinePlan;
    /** Oldest first, and never empty. */
    periods: Period[];
    /** Record that they have been looked at. */
    writes: Write[];
}

/** A change that turns out to be in conflict is news again, even to someone who had seen it. */
export function checkOf(regimenId: string, conflict: boolean, viewerId: string): Write {
    const id = derivedId('regimen-checks', viewerId, regimenId, String(conflict));
    return put('regimen-checks', id, { regimenId, conflict });
}

/** Everyone is shown conflicts. The patient is also shown whatever the care team changed. */
export function changesToCheck(
    plans: MedicinePlan[],
    checks: RegimenCheck[],
    viewer: Actor,
): UncheckedChanges[] {
    const own = checks.filter(({ createdBy }) => createdBy === viewer.id);
    const checked = new Set(own.map(({ regimenId, conflict }) => `${regimenId}${conflict}`));
    const isNews = ({ change, conflict }: Period): boolean =>
        (conflict || (viewer.role === 'patient' && change.createdBy !== viewer.id)) &&
        !checked.has(`${change.id}${conflict}`);

    return plans.flatMap((plan) => {
        const periods = plan.periods.filter(isNews);
        const writes = periods.map(({ change, conflict }) =>
            checkOf(change.id, conflict, viewer.id),
        );
        return periods.length ? [{ plan, periods, writes }] : [];
    });
}
