import { currentRegimen, type MedicinePlan } from 'domain/medicines/plan';
import type { Regimen, Schedule } from 'domain/medicines/regimen';
import { dosingOn, isActive, stateOn } from 'domain/medicines/schedule';
import { HOUR } from 'domain/time/units';
import { instantAt, localDate } from 'domain/time/zone';

import type { NamedMedicine } from './checkMedicines';

/** A stopped medicine may have been taken up to the moment of its stop. */
function lastDoseAt(regimen: Regimen): number {
    const { endDate, stops, zone } = regimen;
    const ends = stops.map((stop) => Date.parse(stop));
    if (endDate) {
        const time = dosingOn(regimen, endDate).slots.at(-1)?.time ?? '23:59';
        ends.push(instantAt(endDate, time, zone).getTime());
    }
    return Math.min(...ends);
}

/** A medicine with its doses and dates. An unsaved schedule will do, with the patient's zone. */
export function medicineToCheck(
    { id, name, labelSetId }: Pick<NamedMedicine, 'id' | 'name' | 'labelSetId'>,
    planned: Regimen | (Schedule & Pick<Regimen, 'zone'>),
    now: Date,
): NamedMedicine {
    const regimen = { pause: null, stops: [], ...planned };
    const { startDate, steps, zone } = regimen;
    const today = localDate(now, zone);
    const dosing = dosingOn(regimen, today);
    const hoursTo = (time: number): number => (time - now.getTime()) / HOUR;
    const firstDose =
        startDate < today ? now : instantAt(startDate, dosing.slots[0]?.time ?? '00:00', zone);
    return {
        id,
        name,
        labelSetId,
        form: dosing.form,
        dosings: [dosing, ...steps.filter(({ from }) => from > today).map((step) => step.dosing)],
        startsInHours: Math.max(0, hoursTo(firstDose.getTime())),
        endsInHours: hoursTo(lastDoseAt(regimen)),
        isOver: isActive(stateOn(regimen, today)) ? undefined : true,
    };
}

function wasNeverBegun({ stops, startDate, zone }: Regimen): boolean {
    return stops.some((stop) => localDate(stop, zone) < startDate);
}

/** A patient's drugs as `checkMedicines` takes them. Give it all plans, the stopped ones too. */
export function medicinesToCheck(plans: MedicinePlan[], now: Date): NamedMedicine[] {
    return plans.flatMap((plan) => {
        const regimen = currentRegimen(plan, now);
        if (plan.medicine.kind !== 'drug' || wasNeverBegun(regimen)) return [];
        return medicineToCheck(plan.medicine, regimen, now);
    });
}
