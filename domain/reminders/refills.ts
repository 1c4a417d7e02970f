import { LAST_REFILL_CALL_DAYS } from 'domain/clinical/agenda';
import type { MedicinePlan } from 'domain/medicines/plan';
import { type CountedSupply, supplyOutlook } from 'domain/medicines/supply';
import { addDays } from 'domain/time/calendar';

/** The days on which to ask for a refill. `supplies` are by their medicine's id. */
export function refillDays(
    plans: MedicinePlan[],
    supplies: Map<string, CountedSupply>,
    now: Date,
): { medicineId: string; name: string; date: string }[] {
    return plans.flatMap((plan) => {
        const { id: medicineId, name } = plan.medicine;
        const counted = supplies.get(medicineId);
        const runsOut = counted && supplyOutlook(plan, counted, now).runsOut;
        if (!runsOut) return [];
        const dates = [runsOut.refillOn, addDays(runsOut.date, -LAST_REFILL_CALL_DAYS)];
        return dates.map((date) => ({ medicineId, name, date }));
    });
}
