import type { Identify } from 'domain/labels/identify';
import { type PlannedDose, plannedDoses } from 'domain/medicines/doses';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import type { Regimen } from 'domain/medicines/regimen';
import { daysInRound } from 'domain/medicines/repeat';
import { isActive, type MedicineState } from 'domain/medicines/schedule';
import { addDays } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';

export interface CardMedicine {
    plan: MedicinePlan;
    regimen: Regimen;
    state: MedicineState;
    /** An antiplatelet or an anticoagulant, which an ambulance crew or a surgeon asks about first. */
    isClotMedicine: boolean;
}

/** The medicines on the list, paused ones too. Clot medicines come first, and then it is by name. */
export function cardMedicines(
    plans: MedicinePlan[],
    identify: Identify,
    now: Date,
): CardMedicine[] {
    return plans
        .map((plan) => ({
            plan,
            regimen: currentRegimen(plan, now),
            state: currentState(plan, now),
        }))
        .filter(({ plan, state }) => plan.medicine.kind === 'drug' && isActive(state))
        .map((entry) => ({
            ...entry,
            isClotMedicine: identify(entry.plan.medicine).groups.includes('clot'),
        }))
        .sort(
            (a, b) =>
                Number(b.isClotMedicine) - Number(a.isClotMedicine) ||
                a.plan.medicine.name.localeCompare(b.plan.medicine.name),
        );
}

/** "Every 2 weeks" and "in turn" do not say which day is which, so the card gives their next dose. */
export function nextDoseToState(
    { plan, regimen }: CardMedicine,
    now: Date,
): PlannedDose | undefined {
    const { repeat } = regimen.dosing;
    if (!('firstDay' in repeat)) return undefined;
    const today = localDate(now, regimen.zone);
    const first =
        repeat.kind !== 'alternating' && repeat.firstDay > today ? repeat.firstDay : today;
    return plannedDoses(plan, first, addDays(first, daysInRound(repeat))).find(
        ({ dueAt }) => dueAt > now.toISOString(),
    );
}
