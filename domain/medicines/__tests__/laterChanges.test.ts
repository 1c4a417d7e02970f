import { at, MedicineDevice, step } from 'test/support/medicineDevice';

const from = (changeFrom: string) => ({ changeLater: true, changeFrom });

let phone: MedicineDevice;
beforeEach(() => {
    phone = new MedicineDevice().on('2027-01-15 06:00');
});

describe('instructions', () => {
    const sundayAndMonday = () =>
        phone
            .occurrences('2027-01-17', '2027-01-18')
            .map(({ dose, instructions }) => [dose!.amount, instructions]);
    beforeEach(() => phone.enter({ amount: '½', instructions: 'Cut it in two' }));

    test.each(['Take a whole tablet', ''])(
        '"%s" waits for Monday, as the dose does',
        async (instructions) => {
            await phone.enter({ amount: '1', instructions, ...from('2027-01-18') });
            expect(sundayAndMonday()).toEqual([
                [0.5, 'Cut it in two'],
                [1, instructions],
            ]);
            expect(phone.on('2027-01-19 12:00').regimen.instructions).toBe(instructions);
        },
    );

    test('may be all that changes, and outlast an edit before their day', async () => {
        await phone.enter({ instructions: 'With food', ...from('2027-01-18') });
        await phone.enter(at('09:00'), { laterSteps: 'keep' });
        expect(sundayAndMonday()).toEqual([
            [0.5, 'Cut it in two'],
            [0.5, 'With food'],
        ]);
    });
});

describe('when 2.5 mg rises to 5 mg on 26 January', () => {
    beforeEach(() =>
        phone.enter({ strength: '2.5 mg', steps: [step('2027-01-26', { strength: '5 mg' })] }),
    );

    test.each(['2027-02-01', '2027-01-26'])(
        'a time that moves from %s is a time for 5 mg',
        async (date) => {
            await phone.enter({ ...at('09:00'), ...from(date) });
            expect(phone.doses('2027-01-25')).toEqual(['08:00 1 × 2.5 mg']);
            expect(phone.doses(date)).toEqual(['09:00 1 × 5 mg']);
        },
    );

    test('a second daily dose from 1 February shows both strengths before it is saved', async () => {
        await phone.enter(
            { ...at('08:00', '20:00'), ...from('2027-02-01') },
            { replacesStep: false },
        );
        expect(phone.asked.replacesStep!.map(({ dosing }) => dosing.strength)).toEqual([
            '5 mg',
            '2.5 mg',
        ]);
        expect(phone.doses('2027-02-01')).toEqual(['08:00 1 × 5 mg']);
    });
});
