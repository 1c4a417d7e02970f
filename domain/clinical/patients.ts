import type { Symptom } from 'domain/training/records';

/** In training, any of these makes the alert urgent. */
export const URGENT_SYMPTOMS: readonly Symptom[] = ['chestPain'];
