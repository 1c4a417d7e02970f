import { z } from 'zod';

import { plannedOccurrences } from 'domain/agenda/expand';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isAhead } from 'domain/agenda/status';
import { withLogEntries } from 'domain/agenda/withLogEntries';
import { PHONE_WHEN_DOSE_WITHIN } from 'domain/clinical/delivery';
import { type MedicinePlan, planOf, plansOf, unsavedPlan } from 'domain/medicines/plan';
import type { Medicine, RegimenChange } from 'domain/medicines/records';
import { addDays } from 'domain/time/calendar';

/** Whether the care team's changes have reached the patient. */
export const delivery = z.object({
    undelivered: z.boolean(),
    appOutdated: z.boolean(),
    /** The first dose, if one is near, that the patient's device has wrong. */
    affectedDose: z.object({ name: z.string(), dueAt: z.iso.datetime() }).nullable(),
});

export type Delivery = z.output<typeof delivery>;

interface Sources {
    medicines: Medicine[];
    changes: RegimenChange[];
    /** Of the dates in `datesAround`. */
    logEntries: Occurrence[];
    /** The ids of the changes and log entries that have yet to reach the patient. */
    undelivered: Set<string>;
}

/** Wide enough for any zone's doses that are still due or near. */
export function datesAround(now: Date): [first: string, last: string] {
    const today = now.toISOString().slice(0, 10);
    return [addDays(today, -1), addDays(today, 2)];
}

/** A deleted medicine has left only the notice of its deletion, which holds its last regimen. */
function planBeforeDeletion(change: RegimenChange): MedicinePlan[] {
    const { medicineId, deletedName: name, replaces: regimen } = change;
    if (!name || !regimen) return [];
    const longAgo = new Date(0);
    const medicine = { ...unsavedPlan(medicineId, longAgo).medicine, name };
    return [planOf(medicine, [{ ...change, regimen, from: longAgo.toISOString() }])];
}

/** Compares the doses that the patient's device asks for with those that the care team wants. */
export function firstAffectedDose(sources: Sources, now: Date): Delivery['affectedDose'] {
    const { medicines, changes, logEntries, undelivered } = sources;
    const isDelivered = ({ id }: { id: string }): boolean => !undelivered.has(id);

    function nearDoses(plans: MedicinePlan[], entries: Occurrence[]): Map<string, Occurrence> {
        const plan = { medicines: plans, tasks: [], zone: 'UTC' };
        const near = withLogEntries(plannedOccurrences(plan, ...datesAround(now)), entries).filter(
            (dose) =>
                isAhead(dose, now) &&
                Date.parse(dose.dueAt) - now.getTime() <= PHONE_WHEN_DOSE_WITHIN,
        );
        return new Map(near.map((one) => [JSON.stringify([one.taskId, one.dueAt, one.dose]), one]));
    }

    const deleted = changes.filter((change) => !isDelivered(change)).flatMap(planBeforeDeletion);
    const onDevice = nearDoses(
        [...plansOf(medicines, changes.filter(isDelivered)), ...deleted],
        logEntries.filter(isDelivered),
    );
    const wanted = nearDoses(plansOf(medicines, changes), logEntries);
    const [first] = [...onDevice, ...wanted]
        .filter(([key]) => onDevice.has(key) !== wanted.has(key))
        .map(([, { title, dueAt }]) => ({ name: title, dueAt }))
        .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
    return first ?? null;
}
