import { recordWorkout } from 'domain/measurements/exercise';
import { put, remove } from 'domain/records/writes';
import { platformHealthStore as android } from 'src/services/health-store/platformHealthStore.android';
import { platformHealthStore as ios } from 'src/services/health-store/platformHealthStore.ios';
import { phone as androidPhone } from 'test/fakes/healthConnect';
import { phone as iPhone } from 'test/fakes/healthKit';
import { openTestStore } from 'test/support/store';

import { copyToHealthStore } from '../copyToHealthStore';

jest.mock('react-native-health-connect', () => jest.requireActual('test/fakes/healthConnect'));
jest.mock('@kingstinct/react-native-healthkit', () => jest.requireActual('test/fakes/healthKit'));

const takenAt = '2027-01-07T08:00:00.000Z';
const [ID, OTHER_ID] = [crypto.randomUUID(), crypto.randomUUID()];

const reading = (kind, values, id = crypto.randomUUID(), more = {}) =>
    put('measurements', id, { kind, values, takenAt, ...more });

async function openApp(healthStore) {
    const store = await openTestStore({ id: crypto.randomUUID(), role: 'patient' });
    const copy = (now = takenAt) => copyToHealthStore(store, healthStore, new Date(now));
    const reply = { changes: [], rejected: [], until: 1, more: false, epoch: 'first' };
    return {
        copy,
        save: (...writes) => store.folder(store.owner.id).save(...writes),
        sync: () =>
            store.replica.sync(store.owner.id, async () => ({
                ...reply,
                serverTime: new Date().toISOString(),
            })),
    };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
    ['Health Connect', android, androidPhone],
    ['HealthKit', ios, iPhone],
])('%s', (_name, healthStore, phone) => {
    let app;

    async function after(...writes) {
        await app.save(...writes);
        await app.copy();
        return phone.contents();
    }

    beforeEach(async () => {
        phone.reset();
        await healthStore.requestPermission();
        app = await openApp(healthStore);
    });

    test('gets weight, blood pressure, heart rate and workouts, and nothing else', async () => {
        expect(
            await after(
                reading('weight', { kg: 82.5 }),
                reading('bp', { systolic: 124, diastolic: 78, pulse: 66 }),
                reading('hr', { bpm: 61 }),
                reading('exercise', { type: 'Gardening', minutes: 25 }),
                recordWorkout({ sessionId: ID, type: 'walking', minutes: 40, endedAt: takenAt }),
                reading('smoking', { cigarettes: 0 }),
                reading('weight', { kg: 90 }, OTHER_ID, { source: 'healthStore' }),
            ),
        ).toEqual([
            '124/78 mmHg',
            '25 min other',
            '40 min walking',
            '61 count/min',
            '66 count/min',
            '82.5 kg',
        ]);
    });

    test('is sent each reading once', async () => {
        const write = jest.spyOn(healthStore, 'write');
        await after(reading('weight', { kg: 82 }));
        await app.sync();
        await after(reading('hr', { bpm: 61 }));
        await app.copy();
        expect(write).toHaveBeenCalledTimes(2);
    });

    test('holds one copy when a write that seemed to fail had gone through', async () => {
        const { write } = healthStore;
        const spy = jest.spyOn(healthStore, 'write').mockImplementationOnce(async (sample) => {
            await write(sample);
            throw new Error('The reply was lost');
        });
        await after(reading('bp', { systolic: 124, diastolic: 78 }));
        expect(await after()).toEqual(['124/78 mmHg']);
        expect(spy).toHaveBeenCalledTimes(2);
    });

    test('follows a correction and a deletion', async () => {
        await after(reading('bp', { systolic: 142, diastolic: 78, pulse: 66 }, ID));
        expect(await after(reading('bp', { systolic: 124, diastolic: 78 }, ID))).toEqual([
            '124/78 mmHg',
        ]);
        await app.save(remove('measurements', ID));
        await app.sync();
        expect(await after()).toEqual([]);
    });

    test('is asked again for a deletion that failed', async () => {
        await after(reading('weight', { kg: 128 }, ID));
        await app.save(remove('measurements', ID));
        await app.sync();
        jest.spyOn(healthStore, 'remove').mockRejectedValueOnce(new Error('The phone is locked'));
        expect(await after()).toEqual(['128 kg']);
        expect(await after()).toEqual([]);
    });

    test('follows a correction and a deletion made months later', async () => {
        await after(reading('weight', { kg: 88 }, ID), reading('hr', { bpm: 61 }, OTHER_ID));
        await app.sync();
        await app.copy('2027-06-01');
        expect(phone.contents()).toEqual(['61 count/min', '88 kg']);

        await app.save(reading('weight', { kg: 83 }, ID), remove('measurements', OTHER_ID));
        await app.copy('2027-06-01');
        expect(phone.contents()).toEqual(['83 kg']);
    });

    test('gets the last 30 days once the patient allows it', async () => {
        phone.reset();
        expect(await healthStore.permission()).toBe('undecided');
        expect(
            await after(
                reading('weight', { kg: 84 }, ID, { takenAt: '2026-12-08T07:59:00.000Z' }),
                reading('weight', { kg: 83 }, OTHER_ID, { takenAt: '2026-12-08T08:00:00.000Z' }),
            ),
        ).toEqual([]);
        await app.sync();

        expect(await healthStore.requestPermission()).toBe('granted');
        expect(await healthStore.permission()).toBe('granted');
        expect(await after()).toEqual(['83 kg']);
    });

    test.each([
        [{ allows: ['heartRate'] }, 'granted', ['66 count/min']],
        [{ allows: [] }, 'denied', []],
        [{ available: false }, 'unavailable', []],
    ])(
        'on a phone where %j, is %s and gets only what it may',
        async (setup, permission, contents) => {
            phone.reset(setup);
            expect(await healthStore.requestPermission()).toBe(permission);
            expect(await after(reading('bp', { systolic: 124, diastolic: 78, pulse: 66 }))).toEqual(
                contents,
            );
        },
    );
});

test('a pressure that Health Connect refuses holds up nothing else', async () => {
    androidPhone.reset();
    await android.requestPermission();
    const app = await openApp(android);
    await app.save(
        reading('bp', { systolic: 210, diastolic: 115, pulse: 90 }),
        reading('weight', { kg: 82 }),
    );
    await app.copy();
    expect(androidPhone.contents()).toEqual(['82 kg', '90 count/min']);
});
