import { dequal } from 'dequal';

import type { Dosing, Regimen } from './regimen';
import { dosingOn, realSteps } from './schedule';
import { withMovedTimes } from './slots';

/*
 * How release 1.0.0 settled crossed changes. Doses are worked out afresh from every change ever
 * made, so this stays as it is for the changes made then. `crossedChanges.ts` has today's rule.
 */

/** All of a dosing but its times of day. */
function quantityOf({ slots, ...rest }: Dosing): object {
    return { ...rest, amounts: Object.fromEntries(slots.map(({ id, amount }) => [id, amount])) };
}

/**
 * Strength, amounts and days are taken whole from one author. Mixing one's doubled strength with
 * the other's doubled amount would give four times the dose, which nobody asked for.
 */
function mergeDosing(inForce: Dosing, seen: Dosing, wanted: Dosing): Dosing {
    const quantity = dequal(quantityOf(seen), quantityOf(wanted))
        ? inForce
        : withMovedTimes(wanted, seen, inForce);
    return withMovedTimes(quantity, seen, wanted);
}

/**
 * Applies what an author changed, from `seen` to `wanted`, to a regimen that someone else changed
 * meanwhile. The author wins whatever both changed, except that an unseen stop stands.
 */
export function mergeByField(inForce: Regimen, seen: Regimen, wanted: Regimen): Regimen {
    const merged = <Field extends keyof Regimen>(field: Field): Regimen[Field] =>
        (dequal(seen[field], wanted[field]) ? inForce : wanted)[field];

    const stops = [
        ...inForce.stops.filter(
            (stop) => !seen.stops.includes(stop) || wanted.stops.includes(stop),
        ),
        ...wanted.stops.filter((stop) => !seen.stops.includes(stop)),
    ];
    const dosing = mergeDosing(inForce.dosing, seen.dosing, wanted.dosing);
    const stepDates = [inForce, seen, wanted].flatMap(({ steps }) => steps.map(({ from }) => from));
    const steps = [...new Set(stepDates)].sort().map((from) => ({
        from,
        dosing: mergeDosing(dosingOn(inForce, from), dosingOn(seen, from), dosingOn(wanted, from)),
    }));
    return {
        dosing,
        steps: stops.length ? [] : realSteps(dosing, steps),
        instructions: merged('instructions'),
        startDate: merged('startDate'),
        endDate: merged('endDate'),
        zone: merged('zone'),
        pause: merged('pause'),
        laterPauses: merged('laterPauses'),
        stops,
    };
}
