// Stands in for react-native-health-connect, with the checks that its Kotlin source and Health
// Connect's documentation describe.
export * from 'react-native-health-connect/lib/commonjs/constants';
export * from 'react-native-health-connect/lib/commonjs/types/metadata.types';

const NAMES = {
    Weight: 'weight',
    BloodPressure: 'bloodPressure',
    HeartRate: 'heartRate',
    ExerciseSession: 'workout',
};

const records = new Map();
let state;

export const phone = {
    /** `allows` is what the user will tick when asked. */
    reset({ available = true, allows = Object.values(NAMES) } = {}) {
        records.clear();
        state = { available, allows, initialized: false, granted: [] };
    },
    contents: () => [...records.values()].map(({ words }) => words).sort(),
};

function client(recordType?: string) {
    if (!state.initialized) throw new Error('Health Connect client is not initialized');
    if (recordType && !state.granted.some((granted) => granted.recordType === recordType)) {
        throw new Error('SecurityException');
    }
    return state;
}

function inWords(record) {
    const minutes = (Date.parse(record.endTime) - Date.parse(record.startTime)) / 60_000;
    switch (record.recordType) {
        case 'Weight':
            // A unit that it does not know is taken for grams.
            return `${record.weight.value / (record.weight.unit === 'kilograms' ? 1 : 1000)} kg`;
        case 'BloodPressure':
            if (record.systolic.value > 200) throw new Error('systolic must not be more than 200');
            return `${record.systolic.value}/${record.diastolic.value} mmHg`;
        case 'HeartRate':
            if (!(minutes >= 0)) throw new Error('startTime must not be after endTime');
            return `${record.samples[0].beatsPerMinute} count/min`;
        default:
            if (!(minutes > 0)) throw new Error('startTime must be before endTime');
            return `${minutes} min ${{ 0: 'other', 79: 'walking' }[record.exerciseType]}`;
    }
}

export const getSdkStatus = async () => (state.available ? 3 : 1);

export async function initialize() {
    if (!state.available) throw new Error('Service not available');
    return (state.initialized = true);
}

export const getGrantedPermissions = async () => client().granted;

export async function requestPermission(wanted) {
    return (client().granted = wanted.filter(({ recordType }) =>
        state.allows.includes(NAMES[recordType]),
    ));
}

export async function insertRecords(inserted) {
    for (const record of inserted) {
        client(record.recordType);
        const { clientRecordId = Math.random(), clientRecordVersion: version = 0 } =
            record.metadata;
        const key = `${record.recordType}/${clientRecordId}`;
        if (version >= (records.get(key)?.version ?? 0)) {
            records.set(key, { version, words: inWords(record) });
        }
    }
}

export async function deleteRecordsByUuids(recordType, _recordIds, clientRecordIds) {
    client(recordType);
    for (const id of clientRecordIds) {
        if (!records.delete(`${recordType}/${id}`)) throw new Error('Request contains invalid UID');
    }
}
