import {
    BloodPressureBodyPosition,
    BloodPressureMeasurementLocation,
    deleteRecordsByUuids,
    ExerciseType,
    getGrantedPermissions,
    getSdkStatus,
    type HealthConnectRecord,
    initialize,
    insertRecords,
    RecordingMethod,
    requestPermission,
    SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { type HealthSample, type HealthStore, SAMPLE_TYPES, type SampleType } from './healthStore';

const RECORD_TYPES = {
    weight: 'Weight',
    bloodPressure: 'BloodPressure',
    heartRate: 'HeartRate',
    workout: 'ExerciseSession',
} as const;

const ACTIVITIES = {
    walking: ExerciseType.WALKING,
    cycling: ExerciseType.BIKING,
    running: ExerciseType.RUNNING,
    swimming: ExerciseType.SWIMMING_POOL,
    strength: ExerciseType.STRENGTH_TRAINING,
    other: ExerciseType.OTHER_WORKOUT,
} as const;

function recordOf(sample: HealthSample): HealthConnectRecord {
    const time = sample.at.toISOString();
    const metadata = {
        clientRecordId: sample.id,
        clientRecordVersion: sample.version,
        recordingMethod: sample.typedIn
            ? RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY
            : RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    };
    switch (sample.type) {
        case 'weight':
            return {
                recordType: 'Weight',
                weight: { value: sample.kg, unit: 'kilograms' },
                time,
                metadata,
            };
        case 'bloodPressure':
            return {
                recordType: 'BloodPressure',
                systolic: { value: sample.systolic, unit: 'millimetersOfMercury' },
                diastolic: { value: sample.diastolic, unit: 'millimetersOfMercury' },
                bodyPosition: BloodPressureBodyPosition.UNKNOWN,
                measurementLocation: BloodPressureMeasurementLocation.UNKNOWN,
                time,
                metadata,
            };
        case 'heartRate':
            return {
                recordType: 'HeartRate',
                samples: [{ time, beatsPerMinute: sample.bpm }],
                startTime: time,
                endTime: time,
                metadata,
            };
        case 'workout':
            return {
                recordType: 'ExerciseSession',
                exerciseType: ACTIVITIES[sample.activity],
                startTime: sample.startedAt.toISOString(),
                endTime: time,
                metadata,
            };
    }
}

/** Asked each time, because Health Connect can be installed or removed while the app runs. */
async function connect(): Promise<boolean> {
    return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function grantedTypes(): Promise<SampleType[]> {
    const writable = (await getGrantedPermissions())
        .filter(({ accessType }) => accessType === 'write')
        .map(({ recordType }) => recordType);
    return SAMPLE_TYPES.filter((type) => writable.includes(RECORD_TYPES[type]));
}

/** Health Connect. */
export const platformHealthStore: HealthStore = {
    // Health Connect does not say whether the user has refused or has never been asked.
    async permission() {
        if (!(await connect())) return 'unavailable';
        return (await grantedTypes()).length ? 'granted' : 'undecided';
    },
    async requestPermission() {
        if (!(await connect())) return 'unavailable';
        const granted = await requestPermission(
            SAMPLE_TYPES.map((type) => ({ accessType: 'write', recordType: RECORD_TYPES[type] })),
        );
        return granted.length ? 'granted' : 'denied';
    },
    allowedTypes: async () => ((await connect()) ? grantedTypes() : []),
    async write(sample) {
        await insertRecords([recordOf(sample)]);
    },
    remove: (type, id) => deleteRecordsByUuids(RECORD_TYPES[type], [], [id]),
};
