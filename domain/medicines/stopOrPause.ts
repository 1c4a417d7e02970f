import { dequal } from 'dequal';

import type { Write } from 'domain/records/writes';
import { localDate } from 'domain/time/zone';

import { changedGaps, type GapQuestion } from './gaps';
import { covers, pauseFields, pausesOf } from './pauses';
import { currentRegimen, type MedicinePlan } from './plan';
import type { Reason } from './records';
import type { Pause, Regimen } from './regimen';
import { revise } from './revise';

/** To alter a pause is to end it and add another. Every other pause stays as it is. */
export interface PauseChange extends Reason {
    add?: Omit<Pause, 'madeAt'>;
    end?: Pause[];
}

/**
 * A time that was moved during a pause can put the first dose back too near the last, so this may
 * ask, and gives nothing if the person backs out.
 */
export async function changePauses(
    plan: MedicinePlan,
    { add, end = [], ...why }: PauseChange,
    now: Date,
    ask: GapQuestion,
): Promise<Write | undefined> {
    const regimen = currentRegimen(plan, now);
    const kept = pausesOf(regimen).filter((pause) => !end.some((one) => dequal(one, pause)));
    const pauses = pauseFields(add ? [...kept, { ...add, madeAt: now.toISOString() }] : kept);
    const resumesToday = end.some((pause) => covers(pause, localDate(now, regimen.zone)));
    const options = { ...why, adds: resumesToday ? 'now' : 'tomorrow' } as const;

    const { oneOff, crowded } = changedGaps(plan, revise(plan, pauses, now, options).plan, now);
    const answer = oneOff ? await ask(oneOff, crowded) : 'keep';
    const leftOut = answer === 'leaveOut' ? crowded : [];
    return answer && revise(plan, pauses, now, { ...options, leftOut }).write;
}

/** Also cancels every later step, and every pause. */
export function stopped({ stops }: Regimen, now: Date): Partial<Regimen> {
    return { stops: [...stops, now.toISOString()], steps: [], ...pauseFields([]) };
}

export function stopMedicine(plan: MedicinePlan, why: Reason, now: Date): Write {
    return revise(plan, stopped(currentRegimen(plan, now), now), now, why).write;
}
