import { dequal } from 'dequal';

import { pauseFields, pausesOf } from './pauses';
import type { RegimenChange } from './records';
import type { Regimen, Schedule } from './regimen';
import { scheduleIn } from './schedule';

/*
 * Two changes cross when neither author knew of the other's. One of their schedules then stands
 * whole, because a mixture would be a schedule that nobody chose.
 */

/** Whether its author decided what is taken and when, unlike one who stopped, paused or renamed it. */
export function setsSchedule({ regimen, replaces }: RegimenChange): boolean {
    if (!replaces) return true;
    if (regimen.stops.length) return false;
    return replaces.stops.length > 0 || !dequal(scheduleIn(regimen), scheduleIn(replaces));
}

const isByPatient = ({ createdBy, patientId }: RegimenChange): boolean => createdBy === patientId;

/** A professional's schedule stands over a patient's, and otherwise the later one. */
export function prevailing(earlier: RegimenChange, later: RegimenChange): RegimenChange {
    return isByPatient(later) && !isByPatient(earlier) ? earlier : later;
}

/** What is in force, with what an author added, and without what they saw and took away. */
function withEdits<Item>(inForce: Item[], seen: Item[], wanted: Item[]): Item[] {
    const has = (list: Item[], item: Item): boolean => list.some((one) => dequal(one, item));
    return [
        ...inForce.filter((item) => has(wanted, item) || !has(seen, item)),
        ...wanted.filter((item) => !has(seen, item) && !has(inForce, item)),
    ];
}

/** The schedule that stands, with every stop, pause and move of time zone that either author made. */
export function crossedRegimen(
    schedule: Schedule,
    inForce: Regimen,
    seen: Regimen,
    wanted: Regimen,
): Regimen {
    const stops = withEdits(inForce.stops, seen.stops, wanted.stops);
    return {
        ...schedule,
        steps: stops.length ? [] : schedule.steps,
        zone: (seen.zone === wanted.zone ? inForce : wanted).zone,
        ...pauseFields(withEdits(pausesOf(inForce), pausesOf(seen), pausesOf(wanted))),
        stops,
    };
}
