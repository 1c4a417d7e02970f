import type { ExerciseType } from 'domain/measurements/exercise';

import type { NeedsPermission } from '../permission';

export const SAMPLE_TYPES = ['weight', 'bloodPressure', 'heartRate', 'workout'] as const;

export type SampleType = (typeof SAMPLE_TYPES)[number];

/** A store keeps one sample for each type and id: that with the highest version. */
export interface SampleIdentity {
    type: SampleType;
    id: string;
    version: number;
}

export type SampleValues =
    | { type: 'weight'; kg: number }
    | { type: 'bloodPressure'; systolic: number; diastolic: number }
    | { type: 'heartRate'; bpm: number }
    | { type: 'workout'; activity: ExerciseType; startedAt: Date };

export type HealthSample = SampleIdentity & SampleValues & { at: Date; typedIn: boolean };

/** The phone's own store of health data. The app writes to it and never reads from it. */
export interface HealthStore extends NeedsPermission {
    /** Each type is allowed by itself. The permission counts as granted when any of them is. */
    allowedTypes(): Promise<SampleType[]>;
    write(sample: HealthSample): Promise<void>;
    remove(type: SampleType, id: string): Promise<void>;
}
