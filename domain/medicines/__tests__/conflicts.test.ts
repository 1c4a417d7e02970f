import { remove } from 'domain/records/writes';
import { at, MEDICINE_ID, MedicineDevice, step } from 'test/support/medicineDevice';

import { changesToCheck, gapAhead } from '../changes';
import { deletedMedicine, deleteMedicine } from '../deletion';
import { editValues } from '../editor/medicineForm';
import { moveToZone } from '../zoneMove';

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

    test('a dose cut to ½ stands over the patient’s 2, and both see both', async () => {
        await nurse.enter({ amount: '½' });
        await patient.enter({ amount: '2' });
        patient.syncWith(nurse);

        for (const device of [patient, nurse]) {
            expect(device.doses(TOMORROW)).toEqual(['08:00 0.5 × 5 mg']);
            const { change, crossedWith, setAside } = toCheck(device)[0].periods.at(-1)!;
            const versions = [change, crossedWith!].map(({ id, createdBy, regimen }) => [
                regimen.dosing.slots[0].amount,
                createdBy,
                id === setAside,
            ]);
            expect(versions.sort()).toEqual([
                [0.5, nurse.actor.id, false],
                [2, patient.actor.id, true],
            ]);
        }
    });

    test('the version that gave way can be put in force as a new change', async () => {
        await nurse.enter({ amount: '½' });
        await patient.enter({ amount: '2' });
        const own = editValues(patient.plan.medicine, patient.regimen);
        patient.syncWith(nurse);
        await patient.on('2027-01-11 14:00').enter(own);
        expect(patient.doses(TOMORROW)).toEqual(['08:00 2 × 5 mg']);
        expect(patient.plan.periods.at(-1)?.conflict).toBe(false);
    });

    test.each([
        ['changes only its form', [{ form: 'capsule', unit: 'capsule' }]],
        ['halves it too, and then doubles it', [{ strength: '2.5 mg' }, { strength: '10 mg' }]],
        ['gives it an end and instructions', [{ endDate: TOMORROW }, { instructions: 'Take two' }]],
    ])('a halved strength stands whole when the patient %s', async (_, edits) => {
        await nurse.enter({ strength: '2.5 mg' });
        const ordered = nurse.regimen;
        for (const edit of edits) await patient.enter(edit);
        patient.syncWith(nurse);
        expect(patient.regimen).toEqual(ordered);
    });

    test('an added 20:00 keeps the 08:00 that the patient moved to 19:30', async () => {
        await nurse.enter(at('08:00', '20:00'), { addedToday: 'tomorrow', shorterGap: 'keep' });
        await patient.enter(at('19:30'));
        patient.syncWith(nurse);
        expect(patient.reminders('2027-01-11', TOMORROW)).toEqual(['08:00', '20:00']);
    });

    test('each one’s pause stands', async () => {
        await nurse.pause({ from: '2027-01-25', resumeOn: '2027-01-30' });
        await patient.pause({ from: '2027-01-19', resumeOn: '2027-01-21' });
        patient.syncWith(nurse);
        const days = patient
            .occurrences('2027-01-18', '2027-01-30')
            .map(({ date }) => +date.slice(8));
        expect(days).toEqual([18, 21, 22, 23, 24, 30]);
    });

    test('ending one’s own pause leaves another’s of the same days', async () => {
        await nurse.pause({ from: '2027-01-11', resumeOn: null });
        await patient.pause({ from: '2027-01-11', resumeOn: null });
        await patient.pause(null);
        patient.syncWith(nurse);
        expect(patient.state).toBe('paused');
    });

    test('the patient’s move of time zone stands with the professional’s dose', async () => {
        await nurse.enter({ amount: '2' });
        patient.save(...moveToZone(patient.plans, 'America/New_York', patient.now).writes);
        patient.syncWith(nurse);
        expect(nurse.doses(TOMORROW)).toEqual(['14:00 2 × 5 mg']);
    });

    test.each([
        [{ name: 'Tritace' }, 'Tritace', '08:00 1 × 5 mg'],
        [{ amount: '2' }, 'Ramipril', '08:00 2 × 5 mg'],
    ])('%j stands with an edit of what it is for, and both are told', async (edit, name, dose) => {
        await nurse.enter(edit);
        await patient.enter({ reason: 'Blood pressure' });
        patient.syncWith(nurse);
        for (const device of [patient, nurse]) {
            expect(device.plan.medicine).toMatchObject({ name, reason: 'Blood pressure' });
            expect(device.doses(TOMORROW)).toEqual([dose]);
            expect(toCheck(device)[0].periods.at(-1)?.conflict).toBe(true);
        }
    });

    test.each([{ name: 'Tritace' }, { amount: '2' }])(
        '%j outlasts a deletion, to be shown with it',
        async (edit) => {
            await nurse.enter(edit);
            patient.save(...deleteMedicine(patient.plan, [], patient.actor, patient.now));
            patient.syncWith(nurse);

            const [notice] = nurse.list('regimens').filter(({ deletedName }) => deletedName);
            const leftOver = nurse.list('regimens').filter((change) => change !== notice);
            expect(deletedMedicine(notice, leftOver)).toMatchObject({
                name: 'Ramipril',
                regimen: { dosing: { strength: '5 mg' } },
                crossedWith: { createdBy: nurse.actor.id },
            });
        },
    );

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

test('between two professionals the later schedule stands whole', async () => {
    const doctor = new MedicineDevice('professional');
    nurse.syncWith(doctor);
    await nurse.on('2027-01-11 12:00').enter({ amount: '2' });
    await doctor.on('2027-01-11 13:00').enter(at('09:00'));
    nurse.syncWith(doctor);
    expect(nurse.doses(TOMORROW)).toEqual(['09:00 1 × 5 mg']);
});

test('a pause planned during another’s open-ended one leaves it running, and outlasts it', async () => {
    await nurse.on('2027-01-11 12:00').pause({ from: '2027-01-11', resumeOn: null });
    patient.on('2027-01-13 12:00').syncWith(nurse);
    await patient.pause({ from: '2027-02-10', resumeOn: '2027-02-12' });
    expect(patient.doses(TOMORROW, '2027-03-01')).toEqual([]);

    await patient.on('2027-01-20 12:00').pause(null);
    expect(patient.occurrences('2027-02-09', '2027-02-12')).toMatchObject([
        { date: '2027-02-09' },
        { date: '2027-02-12' },
    ]);
});

test('a new name that arrives while the editor is open is not undone by saving', async () => {
    const save = patient.on('2027-01-11 12:00').openEditor();
    await nurse.on('2027-01-11 12:01').enter({ name: 'Tritace', amount: '2' });
    patient.on('2027-01-11 12:02').syncWith(nurse);
    await save({ reason: 'Blood pressure' });
    expect(patient.plan.medicine).toMatchObject({ name: 'Tritace', reason: 'Blood pressure' });
    expect(patient.doses(TOMORROW)).toEqual(['08:00 2 × 5 mg']);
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

test('a step that a professional plans outlasts the patient’s stop before it and restart after it', async () => {
    patient.on('2027-01-11 12:00').stop();
    await nurse
        .on('2027-01-11 13:00')
        .enter({ steps: [step('2027-01-13', { strength: '2.5 mg' })] });
    await patient.on('2027-01-11 14:00').enter();
    patient.syncWith(nurse);
    expect(patient.doses(TOMORROW, '2027-01-13')).toEqual(['08:00 1 × 5 mg', '08:00 1 × 2.5 mg']);
});

test('a professional’s order stands over a device that missed it, after another has moved its time', async () => {
    const tablet = new MedicineDevice('patient');
    tablet.syncWith(patient);
    await nurse.on('2027-01-11 12:00').enter({ amount: '½' });
    patient.syncWith(nurse);
    await patient.on('2027-01-11 13:00').enter(at('09:00'));
    await tablet.on('2027-01-11 14:00').enter({ amount: '2' });
    patient.syncWith(tablet);
    expect(patient.doses(TOMORROW)).toEqual(['09:00 0.5 × 5 mg']);

    await patient.on('2027-01-11 15:00').enter(at('10:00'));
    await tablet.on('2027-01-11 16:00').enter(at('11:00'));
    patient.syncWith(tablet);
    expect(patient.doses(TOMORROW)).toEqual(['11:00 0.5 × 5 mg']);
});
