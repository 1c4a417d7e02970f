import {
    AuthorizationStatus,
    authorizationStatusFor,
    deleteObjects,
    isHealthDataAvailable,
    requestAuthorization,
    saveCorrelationSample,
    saveQuantitySample,
    saveWorkoutSample,
    WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';

import type { Permission } from '../permission';
import { type HealthSample, type HealthStore, SAMPLE_TYPES, type SampleType } from './healthStore';

const BODY_MASS = 'HKQuantityTypeIdentifierBodyMass';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';
const BLOOD_PRESSURE = 'HKCorrelationTypeIdentifierBloodPressure';
const WORKOUT = 'HKWorkoutTypeIdentifier';

/** A correlation has no authorisation of its own: HealthKit asks about its parts. */
const SHARED_TYPES = {
    weight: [BODY_MASS],
    bloodPressure: [SYSTOLIC, DIASTOLIC],
    heartRate: [HEART_RATE],
    workout: [WORKOUT],
} as const;

const ACTIVITIES = {
    walking: WorkoutActivityType.walking,
    cycling: WorkoutActivityType.cycling,
    running: WorkoutActivityType.running,
    swimming: WorkoutActivityType.swimming,
    strength: WorkoutActivityType.traditionalStrengthTraining,
    other: WorkoutActivityType.other,
} as const;

/** One reading can make four objects, and those with one identifier would replace each other. */
const syncIdentifier = (id: string, objectType: string): string => `${id}/${objectType}`;

function save(sample: HealthSample): Promise<unknown> {
    const { at } = sample;
    const metadata = (objectType: string) => ({
        // The library's types offer shorter names, which it passes on unchanged and HealthKit ignores.
        HKMetadataKeySyncIdentifier: syncIdentifier(sample.id, objectType),
        HKMetadataKeySyncVersion: sample.version,
        HKWasUserEntered: sample.typedIn,
    });
    const pressure = (quantityType: typeof SYSTOLIC | typeof DIASTOLIC, quantity: number) => ({
        quantityType,
        quantity,
        unit: 'mmHg',
        startDate: at,
        endDate: at,
        metadata: metadata(quantityType),
    });

    switch (sample.type) {
        case 'weight':
            return saveQuantitySample(BODY_MASS, 'kg', sample.kg, at, at, metadata(BODY_MASS));
        case 'heartRate': {
            const { bpm } = sample;
            return saveQuantitySample(HEART_RATE, 'count/min', bpm, at, at, metadata(HEART_RATE));
        }
        case 'bloodPressure': {
            const { systolic, diastolic } = sample;
            const parts = [pressure(SYSTOLIC, systolic), pressure(DIASTOLIC, diastolic)];
            return saveCorrelationSample(BLOOD_PRESSURE, parts, at, at, metadata(BLOOD_PRESSURE));
        }
        case 'workout': {
            const activity = ACTIVITIES[sample.activity];
            return saveWorkoutSample(activity, [], sample.startedAt, at, {}, metadata(WORKOUT));
        }
    }
}

function typesWith(status: AuthorizationStatus): SampleType[] {
    if (!isHealthDataAvailable()) return [];
    return SAMPLE_TYPES.filter((type) =>
        SHARED_TYPES[type].every((shared) => authorizationStatusFor(shared) === status),
    );
}

function currentPermission(): Permission {
    if (!isHealthDataAvailable()) return 'unavailable';
    if (typesWith(AuthorizationStatus.sharingAuthorized).length) return 'granted';
    return typesWith(AuthorizationStatus.notDetermined).length ? 'undecided' : 'denied';
}

/** HealthKit. */
export const platformHealthStore: HealthStore = {
    permission: () => Promise.resolve(currentPermission()),
    async requestPermission() {
        if (isHealthDataAvailable()) {
            await requestAuthorization({ toShare: Object.values(SHARED_TYPES).flat() });
        }
        return currentPermission();
    },
    allowedTypes: () => Promise.resolve(typesWith(AuthorizationStatus.sharingAuthorized)),
    async write(sample) {
        if (!(await save(sample))) throw new Error('HealthKit did not save the sample');
    },
    async remove(type, id) {
        const correlationTypes = type === 'bloodPressure' ? ([BLOOD_PRESSURE] as const) : [];
        for (const objectType of [...SHARED_TYPES[type], ...correlationTypes]) {
            const value = syncIdentifier(id, objectType);
            await deleteObjects(objectType, {
                metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value },
            });
        }
    },
};
