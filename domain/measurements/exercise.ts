import { READING_RANGES } from 'domain/clinical/measurements';
import { derivedId } from 'domain/records/derivedId';
import { put, type Write } from 'domain/records/writes';

export const EXERCISE_TYPES = ['walking', 'cycling', 'running', 'swimming', 'strength'] as const;

export type ExerciseType = (typeof EXERCISE_TYPES)[number] | 'other';

export function exerciseTypeOf(typed: string): ExerciseType {
    return EXERCISE_TYPES.find((type) => type === typed.toLowerCase()) ?? 'other';
}

interface Workout {
    sessionId: string;
    type: string;
    minutes: number;
    endedAt: string;
}

/**
 * The exercise reading of a training session. Saving it twice leaves one, and its minutes are
 * brought into range so that it can never keep the session itself from being saved.
 */
export function recordWorkout({ sessionId, type, minutes, endedAt }: Workout): Write {
    const { min, max } = READING_RANGES.minutes;
    return put('measurements', derivedId(sessionId, 'exercise'), {
        kind: 'exercise',
        values: { type, minutes: Math.min(max, Math.max(min, Math.round(minutes))) },
        takenAt: endedAt,
        source: 'monitor',
        sessionId,
    });
}
