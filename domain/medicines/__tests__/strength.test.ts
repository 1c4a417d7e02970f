import { at } from 'test/support/medicineDevice';

import { blankValues, medicineForm } from '../editor/medicineForm';
import { splitStrength } from '../strength';

const TODAY = '2027-01-11';

const read = (name: string, strength: string) =>
    medicineForm(TODAY, false).safeParse({
        ...blankValues(TODAY),
        ...at('08:00'),
        amount: '1',
        name,
        strength,
    });

test.each([
    ['ASPIRIN 100mg', '', 'ASPIRIN', '100 mg'],
    ['aspirin100mg', '100', 'aspirin', '100 mg'],
    ['Bisoprolol 2,5 mg tablets', '2.5MG', 'Bisoprolol', '2,5 mg'],
    ['Vitamin D3 1000 IU', '', 'Vitamin D3', '1000 IU'],
    ['Entresto 49/51 mg', '', 'Entresto', '49/51 mg'],
    ['Paracetamol 250 mg/5 ml', '', 'Paracetamol', '250 mg/5 ml'],
])('the strength typed in the name %s moves to its own field', (typed, beside, name, strength) => {
    expect(read(typed, beside).data).toMatchObject({ details: { name }, dosing: { strength } });
});

test.each(['Vitamin B12', 'Vitamin D 1 000 IU', 'Calcium 500 mg + D3 400 IU', 'Omega 3', '5 mg'])(
    'the name %s is left whole',
    (name) => expect(splitStrength(name)).toEqual({ name, strength: '' }),
);

test('a name and a strength that disagree are not saved', () => {
    expect(read('Bisoprolol 5 mg', '2.5 mg').error?.issues).toMatchObject([{ path: ['name'] }]);
});
