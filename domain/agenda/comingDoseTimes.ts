import { plannedDoses } from 'domain/medicines/doses';
import { currentRegimen, type MedicinePlan } from 'domain/medicines/plan';
import { revise } from 'domain/medicines/revise';
import { addDays } from 'domain/time/calendar';
import { DAY } from 'domain/time/units';
import { localDate } from 'domain/time/zone';

import type { Occurrence } from './occurrence';
import { isOpen } from './status';

/** When medicines would fall due in the next 24 hours, if the plan followed `zone` from now on. */
export function comingDoseTimes(
    plans: MedicinePlan[],
    nearby: Occurrence[],
    zone: string,
    now: Date,
): string[] {
    const today = localDate(now, zone);
    const closed = new Set(nearby.filter((one) => !isOpen(one)).map(({ id }) => id));
    const times = plans
        .filter(({ medicine }) => medicine.kind === 'drug')
        .map((plan) =>
            currentRegimen(plan, now).zone === zone ? plan : revise(plan, { zone }, now).plan,
        )
        .flatMap((plan) => plannedDoses(plan, addDays(today, -1), addDays(today, 2)))
        .filter(
            ({ id, dueAt }) =>
                !closed.has(id) && new Date(dueAt) > now && Date.parse(dueAt) <= +now + DAY,
        )
        .map(({ dueAt }) => dueAt);
    return [...new Set(times)].sort();
}
