/** Which help an urgent answer calls for. */
export type Concern = 'self-harm' | 'heart';

/** By question id: from this option on, an answer shows help at once and flags the patient. */
export const URGENT_ANSWERS: Record<string, { from: number; concern: Concern }> = {
    phq9: { from: 1, concern: 'self-harm' },
    chest: { from: 2, concern: 'heart' },
    breath: { from: 2, concern: 'heart' },
};

/** By question id: the options that the care team is warned of, each with the code of its reason. */
export const WARNING_ANSWERS = {
    overall: { 0: 'veryUnwell' },
    chest: { 1: 'chestPainOnEffort' },
    medicines: { 2: 'sideEffects', 3: 'medicineStopped' },
} as const;

/** For PHQ-9 and GAD-7 alike. */
export const WARNING_SCORE_FROM = 10;
