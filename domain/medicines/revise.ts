import { derivedId } from 'domain/records/derivedId';
import { put, type Write } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { SECOND } from 'domain/time/units';
import { instantAt, localDate } from 'domain/time/zone';

import type { PlannedDose } from './doses';
import { scheduleOrigin } from './periods';
import { currentRegimen, type MedicinePlan, planOf } from './plan';
import type { RegimenChange } from './records';
import type { Regimen } from './regimen';

/** A change that is ready to save, with the plan that it would give. */
export interface Revision {
    plan: MedicinePlan;
    write: Write;
}

export interface RevisionOptions extends Partial<
    Pick<RegimenChange, 'reasonCode' | 'reason' | 'renamed' | 'purpose' | 'deletedName'>
> {
    /** The regimen that the author began from, if another may have arrived since. */
    seen?: Regimen;
    /** When added doses begin. Only a new medicine can have `today`, which includes past times. */
    adds?: 'today' | 'now' | 'tomorrow';
    leftOut?: PlannedDose[];
}

/** Every change to a schedule is made here. */
export function revise(
    plan: MedicinePlan,
    changes: Partial<Regimen>,
    now: Date,
    options: RevisionOptions = {},
): Revision {
    const { medicine, periods } = plan;
    const { seen = currentRegimen(plan, now), adds = 'tomorrow', leftOut = [] } = options;
    const wanted = { ...seen, ...changes };
    const today = localDate(now, wanted.zone);
    const firstDay = adds === 'today' ? today : addDays(today, 1);
    const known = periods.map(({ change }) => change);
    const fields = {
        medicineId: medicine.id,
        from: now.toISOString(),
        regimen: wanted,
        replaces: periods.length ? seen : null,
        knownChanges: known.length,
        basedOn: scheduleOrigin(periods)?.change.id,
        follows: known
            .filter(({ from }) => Date.parse(from) > now.getTime() - SECOND)
            .map(({ id }) => id),
        addsFrom: (adds === 'now' ? now : instantAt(firstDay, '00:00', wanted.zone)).toISOString(),
        leftOut: leftOut.map(({ id, dueAt }) => ({ id, dueAt })),
        ...(options.reasonCode && { reasonCode: options.reasonCode }),
        reason: options.reason ?? '',
        renamed: options.renamed ?? null,
        ...(options.purpose && { purpose: options.purpose }),
        deletedName: options.deletedName ?? null,
    };
    const id = derivedId('regimens', JSON.stringify(fields));
    // A preview needs no true author, so the medicine's envelope serves.
    const preview = { ...medicine, ...fields, id };
    return { plan: planOf(medicine, [...known, preview]), write: put('regimens', id, fields) };
}
