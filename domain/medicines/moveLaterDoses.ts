import { dequal } from 'dequal';

import { currentRegimen, type MedicinePlan } from './plan';
import type { Dosing } from './regimen';
import { countedFrom } from './repeat';
import { revise, type Revision } from './revise';

/**
 * After a dose was taken late, counts the later ones from the day it was taken. There is no such
 * change where the doses are not evenly spaced, as on Mondays and Thursdays.
 */
export function moveLaterDoses(
    plan: MedicinePlan,
    takenOn: string,
    now: Date,
): Revision | undefined {
    const { dosing, steps } = currentRegimen(plan, now);
    const repeat = countedFrom(dosing.repeat, takenOn);
    if (!repeat) return undefined;
    const moved = (one: Dosing): Dosing =>
        dequal(one.repeat, dosing.repeat) ? { ...one, repeat } : one;
    const movedSteps = steps.map((step) => ({ ...step, dosing: moved(step.dosing) }));
    return revise(plan, { dosing: moved(dosing), steps: movedSteps }, now);
}
