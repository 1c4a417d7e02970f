import { z } from 'zod';

import { BELIEVABLE_BPM } from 'domain/clinical/training';

import { trainingError } from './errors';

export const ACTIVITIES = ['walk', 'cycle', 'strength', 'class', 'other'] as const;
export type Activity = (typeof ACTIVITIES)[number];

type Quantity =
    | 'heartRate'
    | 'seconds'
    | 'minutes'
    | 'days'
    | 'weekday'
    | 'percentage'
    | 'effort'
    | 'count'
    | 'metres';

export function whole(min: number, max: number, quantity: Quantity): z.ZodInt {
    const message = trainingError(`${quantity}Range`, { min, max });
    return z.int(message).min(min, message).max(max, message);
}

export const bpm = whole(BELIEVABLE_BPM.low, BELIEVABLE_BPM.high, 'heartRate');
