import type { Write } from 'domain/records/writes';

import { changedGaps, type GapQuestion } from './gaps';
import { pauseFields } from './pauses';
import { currentRegimen, type MedicinePlan } from './plan';
import type { Pause, Regimen } from './regimen';
import { revise } from './revise';

/**
 * Sets a pause, or with `null` ends it. A time that was moved during the pause can put the first
 * dose back too near the last, so this may ask, and gives nothing if the person backs out.
 */
export async function setPause(
    plan: MedicinePlan,
    { pause, reason }: { pause: Pause | null; reason?: string },
    now: Date,
    ask: GapQuestion,
): Promise<Write | undefined> {
    const options = { reason, adds: 'now' } as const;
    const { oneOff, crowded } = changedGaps(plan, revise(plan, { pause }, now, options).plan, now);
    const answer = oneOff ? await ask(oneOff, crowded) : 'keep';
    const leftOut = answer === 'leaveOut' ? crowded : [];
    return answer && revise(plan, { pause }, now, { ...options, leftOut }).write;
}

/** Also cancels every later step, and every pause. */
export function stopped({ stops }: Regimen, now: Date): Partial<Regimen> {
    return { stops: [...stops, now.toISOString()], steps: [], ...pauseFields([]) };
}

export function stopMedicine(plan: MedicinePlan, reason: string, now: Date): Write {
    return revise(plan, stopped(currentRegimen(plan, now), now), now, { reason }).write;
}
