/** Which help an urgent answer calls for. */
export type Concern = 'self-harm' | 'heart';

/** By question id: from this option on, an answer shows help at once and flags the patient. */
export const URGENT_ANSWERS: Record<string, { from: number; concern: Concern }> = {
    phq9: { from: 1, concern: 'self-harm' },
    chest: { from: 2, concern: 'heart' },
    breath: { from: 2, concern: 'heart' },
};
