import { EXPIRY_REMINDER_EVERY_DAYS, LAST_REFILL_CALL_DAYS } from 'domain/clinical/agenda';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { type CountedSupply, expiryOf, supplyOutlook } from 'domain/medicines/supply';
import { addDays, datesFrom } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';

interface RefillDay {
    kind: 'refill' | 'expiry';
    date: string;
}

function runningOut(plan: MedicinePlan, counted: CountedSupply, now: Date): RefillDay[] {
    const { runsOut } = supplyOutlook(plan, counted, now);
    const dates = runsOut ? [runsOut.refillOn, addDays(runsOut.date, -LAST_REFILL_CALL_DAYS)] : [];
    return dates.map((date) => ({ kind: 'refill', date }));
}

function expiring(plan: MedicinePlan, { supply }: CountedSupply, now: Date): RefillDay[] {
    const expiry = expiryOf(supply, localDate(now, currentRegimen(plan, now).zone));
    if (!expiry || !isActive(currentState(plan, now))) return [];
    return datesFrom(expiry.replaceOn, expiry.date)
        .filter((_, index) => index % EXPIRY_REMINDER_EVERY_DAYS === 0)
        .map((date) => ({ kind: 'expiry', date }));
}

/** The days on which to ask for a new pack. `supplies` are by their medicine's id. */
export function refillDays(
    plans: MedicinePlan[],
    supplies: Map<string, CountedSupply>,
    now: Date,
): (RefillDay & { medicineId: string; name: string })[] {
    return plans.flatMap((plan) => {
        const { id: medicineId, name } = plan.medicine;
        const counted = supplies.get(medicineId);
        if (!counted) return [];
        const days = [...runningOut(plan, counted, now), ...expiring(plan, counted, now)];
        return days.map((day) => ({ ...day, medicineId, name }));
    });
}
