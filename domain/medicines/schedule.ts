import { dequal } from 'dequal';

import { covers, pauseFields, pausesOf } from './pauses';
import type { Dosing, Regimen, Schedule, Slot, Step } from './regimen';
import { amountOn, fewestDaysApart, leastApart, repeatsOn } from './repeat';
import { minuteOfDay } from './slots';

export type MedicineState = 'upcoming' | 'taking' | 'asNeeded' | 'paused' | 'finished' | 'stopped';

export function scheduleIn({
    dosing,
    steps,
    instructions,
    startDate,
    endDate,
}: Schedule): Schedule {
    return { dosing, steps, instructions, startDate, endDate };
}

export function dosingOn(
    { dosing, steps }: Pick<Schedule, 'dosing' | 'steps'>,
    date: string,
): Dosing {
    return steps.findLast((step) => step.from <= date)?.dosing ?? dosing;
}

export function instructionsOn(
    { instructions, steps }: Pick<Schedule, 'instructions' | 'steps'>,
    date: string,
): string {
    const step = steps.findLast((one) => one.from <= date && one.instructions !== undefined);
    return step?.instructions ?? instructions;
}

/** Leaves out each step that changes nothing. */
export function realSteps(dosing: Dosing, steps: Step[]): Step[] {
    return steps.filter(
        (step, index) =>
            step.instructions !== undefined ||
            !dequal(step.dosing, steps[index - 1]?.dosing ?? dosing),
    );
}

export function stateOn(regimen: Regimen, date: string): MedicineState {
    const { stops, endDate, startDate } = regimen;
    if (stops.length) return 'stopped';
    if (endDate && date > endDate) return 'finished';
    if (pausesOf(regimen).some((pause) => covers(pause, date))) return 'paused';
    if (date < startDate) return 'upcoming';
    return dosingOn(regimen, date).asNeeded ? 'asNeeded' : 'taking';
}

/** Still on the patient's list, even if paused or yet to start. */
export function isActive(state: MedicineState): boolean {
    return state !== 'stopped' && state !== 'finished';
}

/** The shortest gap between doses that a dosing has by itself. */
export function shortestGapMinutes({ slots, repeat }: Dosing): number {
    return leastApart(slots.map(minuteOfDay), fewestDaysApart(repeat) * 24 * 60);
}

/** Every amount that a single dose can have. A treatment has none. */
export function amountsOf({ slots, repeat, asNeeded }: Dosing): number[] {
    const planned = 'amounts' in repeat ? repeat.amounts : slots.map(({ amount }) => amount);
    const amounts = asNeeded ? [asNeeded.amount, asNeeded.upTo] : planned;
    return [...new Set(amounts.flatMap((amount) => amount || []))];
}

/** The doses of one date, each with that day's amount. */
export function slotsOn(regimen: Regimen, date: string): Slot[] {
    const { slots, repeat } = dosingOn(regimen, date);
    if (stateOn(regimen, date) !== 'taking' || !repeatsOn(repeat, date)) return [];
    const amount = amountOn(repeat, date);
    return amount ? slots.map((slot) => ({ ...slot, amount })) : slots;
}

/** The same plan, without the steps and pauses that lie behind it on `date`. */
export function seenOn(regimen: Regimen, date: string): Regimen {
    return {
        ...regimen,
        dosing: dosingOn(regimen, date),
        instructions: instructionsOn(regimen, date),
        steps: regimen.steps.filter((step) => step.from > date),
        ...pauseFields(pausesOf(regimen).filter(({ resumeOn }) => !resumeOn || resumeOn > date)),
    };
}
