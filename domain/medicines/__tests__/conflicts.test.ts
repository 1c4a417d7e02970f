import { remove } from 'domain/records/writes';
import { at, MEDICINE_ID, MedicineDevice, step } from 'test/support/medicineDevice';

import { changesToCheck, gapAhead } from '../changes';

const TOMORROW = '2027-01-12';

let [patient, nurse]: MedicineDevice[] = [];
beforeEach(async () => {
    [patient, nurse] = [new MedicineDevice('patient'), new MedicineDevice('professional')];
    await patient.on('2027-01-11 06:00').enter({ strength: '5 mg' });
    patient.syncWith(nurse);
});

const toCheck = (device: MedicineDevice) =>
    changesToCheck(device.plans, device.list('regimen-checks'), device.actor);

describe.each([
    ['the professional', '12:00', '13:00'],
    ['the patient', '13:00', '12:00'],
])('changes made apart, first by %s', (_, nursesTime, patientsTime) => {
    beforeEach(() => {
        nurse.on(`2027-01-11 ${nursesTime}`);
        patient.on(`2027-01-11 ${patientsTime}`);
    });

    test('a professional’s raised dose stands over the patient’s moved time, and both must check', async () => {
        await nurse.enter({ amount: '2' });
        await patient.enter(at('09:00'));
        patient.syncWith(nurse);

        for (const device of [patient, nurse]) {
            expect(device.doses(TOMORROW)).toEqual(['08:00 2 × 5 mg']);
            expect(toCheck(device)[0].periods.at(-1)?.conflict).toBe(true);
        }
        patient.save(...toCheck(patient)[0].writes);
        patient.syncWith(nurse);
        expect([toCheck(patient).length, toCheck(nurse).length]).toEqual([0, 1]);
    });

    test('so does a dose raised from a later date', async () => {
        await nurse.enter({ steps: [step('2027-01-13', { strength: '10 mg' })] });
        await patient.enter(at('09:00'));
        patient.syncWith(nurse);
        expect(patient.doses(TOMORROW, '2027-01-13')).toEqual([
            '08:00 1 × 5 mg',
            '08:00 1 × 10 mg',
        ]);
    });

    test('a doubled strength and a doubled amount never make four times the dose', async () => {
        await nurse.enter({ strength: '10 mg' });
        await patient.enter({ amount: '2' });
        patient.syncWith(nurse);
        expect(patient.doses(TOMORROW)).toEqual(['08:00 1 × 10 mg']);
    });

    test('an evening dose added by each is one evening dose', async () => {
        const answers = { addedToday: 'now', shorterGap: 'keep' } as const;
        await nurse.enter(at('08:00', '20:00'), answers);
        await patient.enter(at('08:00', '21:00'), answers);
        patient.syncWith(nurse);
        expect(patient.doses('2027-01-11', TOMORROW)).toHaveLength(4);
    });

    test('a stop wins over a moved time', async () => {
        nurse.stop();
        await patient.enter(at('09:00'));
        patient.syncWith(nurse);
        expect([patient.state, nurse.state]).toEqual(['stopped', 'stopped']);
        expect(patient.doses(TOMORROW, '2027-02-28')).toEqual([]);
    });

    test('a stop outlasts a resume and a restart by someone who had not heard of it', async () => {
        nurse.stop();
        await patient.pause({ from: '2027-01-11', resumeOn: null });
        await patient.pause(null);
        patient.stop();
        await patient.enter();
        expect(patient.state).toBe('taking');

        patient.syncWith(nurse);
        expect(patient.state).toBe('stopped');
        await patient.on('2027-01-11 14:00').enter();
        expect(patient.doses(TOMORROW)).toEqual(['08:00 1 × 5 mg']);
    });

    test('the same change made by both is no conflict', async () => {
        await nurse.enter({ amount: '2' });
        await patient.enter({ amount: '2' });
        patient.syncWith(nurse);
        expect(toCheck(nurse)).toEqual([]);
    });

    test('a corrected name is shown to the patient, and leaves their moved time alone', async () => {
        await nurse.enter({ name: 'Tritace' });
        await patient.enter(at('09:00'));
        patient.syncWith(nurse);
        expect(patient.doses(TOMORROW)).toEqual(['09:00 1 × 5 mg']);
        expect(toCheck(patient)[0].periods[0].change.renamed).toEqual({
            before: 'Ramipril',
            after: 'Tritace',
        });
    });

    test('an edit does not bring back a deleted medicine', async () => {
        nurse.save(remove('medicines', MEDICINE_ID));
        await patient.enter({ name: 'Ramipril (Tritace)', amount: '2' });
        patient.syncWith(nurse);
        expect(patient.plans).toEqual([]);
    });
});

test('a confirmation made offline stays when a professional removes the medicine', () => {
    patient.on('2027-01-11 08:05').take();
    nurse.on('2027-01-11 09:00').save(remove('medicines', MEDICINE_ID));
    patient.syncWith(nurse);
    expect(nurse.statuses('2027-01-11', TOMORROW)).toEqual(['done']);
    expect(patient.doses('2027-01-11')).toEqual(['08:00 1 × 5 mg']);
});

test.each([
    ['theirs', '08:00 2 × 5 mg'],
    [undefined, '08:00 2 × 5 mg'],
    ['mine', '09:00 1 × 5 mg'],
] as const)(
    'a change that arrives while the editor is open is shown, and the answer %s gives %s',
    async (changedMeanwhile, dose) => {
        const save = patient.on('2027-01-11 12:00').openEditor();
        await nurse.on('2027-01-11 12:01').enter({ amount: '2' });
        patient.on('2027-01-11 12:02').syncWith(nurse);
        await save(at('09:00'), { changedMeanwhile });
        expect(patient.asked.changedMeanwhile?.[0].createdBy).toBe(nurse.actor.id);
        expect(patient.doses(TOMORROW)).toEqual([dose]);
    },
);

test('a stop takes effect at once, although the change before it came from a clock a year fast', async () => {
    await patient.on('2028-01-11 12:00').enter({ amount: '2' });
    patient.syncWith(nurse);
    nurse.on('2027-01-11 13:00').stop();
    expect(nurse.doses(TOMORROW, '2028-02-01')).toEqual([]);
    expect(toCheck(nurse)).toEqual([]);
});

test('the patient is shown a care team’s change, with the gap that it shortens', async () => {
    await nurse.on('2027-01-11 12:00').enter(at('05:00'), { shorterGap: 'keep' });
    patient.on('2027-01-11 12:30').syncWith(nurse);

    const [{ plan, periods }] = toCheck(patient);
    expect(periods).toMatchObject([{ change: { createdBy: nurse.actor.id }, conflict: false }]);
    expect(gapAhead(plan, periods, patient.now)).toMatchObject({ minutes: 21 * 60 });
    expect(toCheck(nurse)).toEqual([]);
});
