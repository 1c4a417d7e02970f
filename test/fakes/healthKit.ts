// Stands in for @kingstinct/react-native-healthkit, with the checks that its Swift source and
// HealthKit's documentation describe.
export const AuthorizationStatus = { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 };
export const WorkoutActivityType = { walking: 52, other: 3000 };

const TYPES = {
    HKQuantityTypeIdentifierBodyMass: { name: 'weight', unit: 'kg' },
    HKQuantityTypeIdentifierHeartRate: { name: 'heartRate', unit: 'count/min' },
    HKQuantityTypeIdentifierBloodPressureSystolic: { name: 'bloodPressure', unit: 'mmHg' },
    HKQuantityTypeIdentifierBloodPressureDiastolic: { name: 'bloodPressure', unit: 'mmHg' },
    HKWorkoutTypeIdentifier: { name: 'workout' },
};

const objects = new Map();
let state;

export const phone = {
    /** `allows` is what the user will tick when asked. */
    reset({ available = true, allows = Object.values(TYPES).map(({ name }) => name) } = {}) {
        objects.clear();
        state = { available, allows, statuses: {} };
    },
    /** A part of a correlation is listed only once it has been left behind. */
    contents: () =>
        [...objects.values()]
            .filter(({ partOf }) => !objects.has(partOf))
            .map(({ words }) => words)
            .sort(),
};

export const isHealthDataAvailable = () => state.available;

export const authorizationStatusFor = (type) =>
    state.statuses[type] ?? AuthorizationStatus.notDetermined;

/** Resolves to `true` whatever the user chooses. */
export async function requestAuthorization({ toShare }) {
    if (!state.available) throw new Error('Health data is unavailable on this device');
    for (const type of toShare) {
        if (!TYPES[type]) throw new Error(`Authorization to share ${type} is disallowed`);
        const allowed = state.allows.includes(TYPES[type].name);
        state.statuses[type] ??=
            AuthorizationStatus[allowed ? 'sharingAuthorized' : 'sharingDenied'];
    }
    return true;
}

function check(type, unit?) {
    if (authorizationStatusFor(type) !== AuthorizationStatus.sharingAuthorized)
        throw new Error('Not authorized');
    if (unit !== TYPES[type].unit) throw new Error('Incompatible unit');
}

function keep(
    { HKMetadataKeySyncIdentifier = Math.random(), HKMetadataKeySyncVersion: version = 0 },
    object,
) {
    if (version > (objects.get(HKMetadataKeySyncIdentifier)?.version ?? -1)) {
        objects.set(HKMetadataKeySyncIdentifier, { ...object, version });
    }
    return object;
}

export async function saveQuantitySample(type, unit, value, _start, _end, metadata) {
    check(type, unit);
    return keep(metadata, { type, words: `${value} ${unit}` });
}

export async function saveCorrelationSample(type, parts, _start, _end, metadata) {
    for (const { quantityType, quantity, unit, metadata: own = {} } of parts) {
        check(quantityType, unit);
        keep(own, {
            type: quantityType,
            words: `${quantity}`,
            partOf: metadata.HKMetadataKeySyncIdentifier,
        });
    }
    const of = (name) => parts.find(({ quantityType }) => quantityType.endsWith(name)).quantity;
    return keep(metadata, { type, words: `${of('Systolic')}/${of('Diastolic')} mmHg` });
}

export async function saveWorkoutSample(activity, _quantities, start, end, _totals, metadata) {
    const type = 'HKWorkoutTypeIdentifier';
    check(type);
    if (start > end) throw new Error('endDate must not be less than startDate');
    const [name] = Object.entries(WorkoutActivityType).find(([, value]) => value === activity);
    return keep(metadata, { type, words: `${(end - start) / 60_000} min ${name}` });
}

export async function deleteObjects(type, { metadata: { withMetadataKey, value } }) {
    const matches =
        withMetadataKey === 'HKMetadataKeySyncIdentifier' && objects.get(value)?.type === type;
    return Number(matches && objects.delete(value));
}
