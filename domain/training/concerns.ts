import { FLAG_ABOVE_ZONE_SECONDS } from 'domain/clinical/training';

import type { SessionFields, Symptom } from './records';

export type TrainingConcern =
    | { kind: 'training-symptoms'; symptoms: Symptom[] }
    | { kind: 'training-above-zone'; minutes: number };

/** Why a session flags the patient to the care team, gravest first. Most give no reason. */
export function sessionConcerns({
    symptoms,
    secondsAbove,
}: Pick<SessionFields, 'symptoms' | 'secondsAbove'>): TrainingConcern[] {
    const concerns: TrainingConcern[] = [];
    if (symptoms.length) concerns.push({ kind: 'training-symptoms', symptoms });
    if (secondsAbove > FLAG_ABOVE_ZONE_SECONDS) {
        concerns.push({ kind: 'training-above-zone', minutes: Math.round(secondsAbove / 60) });
    }
    return concerns;
}
