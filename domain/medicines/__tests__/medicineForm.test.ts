import { decodeError } from 'domain/input/fieldError';
import { at, MedicineDevice, step } from 'test/support/medicineDevice';

import { blankValues, medicineForm } from '../editor/medicineForm';
import { pauseForm } from '../stopOrPauseForm';

const TODAY = '2027-01-11';
const FILLED = { ...blankValues(TODAY), name: 'Aspirin', amount: '1', ...at('08:00') };

const read = (typed: object) => medicineForm(TODAY, false).safeParse({ ...FILLED, ...typed });
const messages = ({ error }: { error?: { issues: { path: PropertyKey[]; message: string }[] } }) =>
    Object.fromEntries(
        error?.issues.map(({ path, message }) => [path.join('.'), decodeError(message).message]) ??
            [],
    );

describe('amounts', () => {
    test.each([
        ['.5', 0.5],
        ['1.5', 1.5],
        ['1,5', 1.5],
        ['1/2', 0.5],
        ['½', 0.5],
        [' 2 Tablets ', 2],
        ['1½ tablet', 1.5],
    ])('%s is %d', (amount, expected) => {
        expect(read({ amount }).data?.dosing.slots).toEqual([
            { id: 0, time: '08:00', amount: expected },
        ]);
    });

    test('1,000 asks which is meant', () => {
        expect(messages(read({ amount: '1,000' })).amount).toMatch(/1000 or 1\?/);
    });

    test.each(['', '0', '-1', '5 mg', '1-2', '1e3'])('"%s" is refused on its field', (amount) => {
        expect(Object.keys(messages(read({ amount })))).toEqual(['amount']);
    });

    test.each([
        ['90 mg', '90'],
        ['2.5 mg', '2,5'],
    ])(
        'tablets of %s, %s at a time, are saved only when the person insists',
        async (strength, amount) => {
            const phone = new MedicineDevice();
            expect(
                await phone.enter({ strength, amount }, { unusualAmount: false }),
            ).toBeUndefined();
            expect(await phone.enter({ strength, amount }, { unusualAmount: true })).toHaveLength(
                2,
            );
            expect(await phone.enter({ reason: 'Not asked again' })).toHaveLength(2);
        },
    );
});

test('an empty editor suggests no dose, and names each thing that is missing', () => {
    expect(messages(read(blankValues(TODAY)))).toEqual({
        name: 'Enter a name',
        amount: 'Enter how much is taken each time',
        whenNeeded: 'Choose how often',
    });
});

test.each([
    [at('08:00', '08:00'), 'times.1.time'],
    [at('08:00', ''), 'times.1.time'],
    [{ endDate: '2027-01-10' }, 'endDate'],
    [{ startDate: '9999-01-01' }, 'startDate'],
    [{ repeat: 'weekdays' }, 'weekdays'],
    [{ repeat: 'interval', every: '1.5' }, 'every'],
    [{ repeat: 'cycle', daysOn: '21', daysOff: '0' }, 'daysOff'],
    [{ whenNeeded: true, minGap: '0' }, 'minGap'],
    [{ changeLater: true, changeFrom: TODAY }, 'changeFrom'],
    [{ endDate: '2027-01-20', steps: [step('2027-01-21', {})] }, 'steps'],
])('%j is refused on %s', (typed, field) => {
    expect(Object.keys(messages(read(typed)))).toEqual([field]);
});

test('what was typed in a field that is now hidden does not hold up the save', () => {
    expect(read({ whenNeeded: true, ...at(''), repeat: 'interval', every: 'x' }).success).toBe(
        true,
    );
});

test('a pause needs a reason, and an end after its start', () => {
    const pause = { from: TODAY, resumeOn: '', reason: '' };
    const refused = (typed: object) =>
        Object.keys(messages(pauseForm(TODAY).safeParse({ ...pause, ...typed })));
    expect(refused({})).toEqual(['reasonCode']);
    expect(refused({ reasonCode: 'other', resumeOn: TODAY })).toEqual(['reason', 'resumeOn']);
    expect(refused({ reasonCode: 'advised' })).toEqual([]);
});
