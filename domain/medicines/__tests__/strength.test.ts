import { at } from 'test/support/medicineDevice';

import { blankValues, medicineForm } from '../editor/medicineForm';
import { packFrom } from '../editor/packFrom';
import { unlistedStrengths } from '../editor/unlistedStrengths';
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
    ['GTN 400 micrograms/dose spray', '', 'GTN', '400 micrograms/dose'],
    ['Vitamin D3 1000 IU', '', 'Vitamin D3', '1000 IU'],
    ['Entresto 49/51 mg', '', 'Entresto', '49/51 mg'],
    ['Paracetamol 250 mg/5 ml', '', 'Paracetamol', '250 mg/5 ml'],
])('the strength typed in the name %s moves to its own field', (typed, beside, name, strength) => {
    expect(read(typed, beside).data).toMatchObject({ details: { name }, dosing: { strength } });
});

test.each([
    'Vitamin B12',
    'Vitamin D 1 000 IU',
    'Calcium 500 mg + D3 400 IU',
    'Omega 3',
    'Metoprolol 50 mg XL',
    '5 mg',
])('the name %s is left whole', (name) =>
    expect(splitStrength(name)).toEqual({ name, strength: '' }),
);

test('a name and a strength that disagree are not saved', () => {
    expect(read('Bisoprolol 5 mg', '2.5 mg').error?.issues).toMatchObject([{ path: ['name'] }]);
});

const TABLETS = { strength: null, forms: ['tablet'] };
const SPRAYS = { strength: null, forms: ['spray', 'tablet'] };

test.each([
    ['aspirin 162 mg', TABLETS, false, { strength: '162 mg', form: 'tablet' }],
    ['aspirin 162mg chewable tablets', TABLETS, false, { strength: '162 mg', form: 'tablet' }],
    ['GTN 0.6 mg sublingual tablet', SPRAYS, false, { strength: '0.6 mg', form: 'tablet' }],
    ['furosemide 10 mg per ml liquid', TABLETS, false, { strength: '', form: 'liquid' }],
    ['nitroglycerin tablet', SPRAYS, false, { strength: '', form: 'tablet' }],
    ['nitro', SPRAYS, false, { strength: '', form: 'spray' }],
    ['Nitroglycerin spray', null, false, { form: 'spray' }],
    ['Soft gel capsules', null, false, {}],
    ['Rosu', null, true, { strength: '', form: 'tablet' }],
])('"%s", with the match %j and an earlier one %s, sets %j', (typed, match, dropsPick, pack) => {
    expect(packFrom(typed, match, { isNew: true, dropsPick })).toEqual(pack);
});

test('correcting the name of a saved medicine leaves its strength and form', () => {
    expect(packFrom('nitro', SPRAYS, { isNew: false, dropsPick: true })).toEqual({});
});

test.each([
    ['80 mg', ['80 mg']],
    ['40 mcg', ['40 mcg']],
    ['40MG', []],
    ['2,5', []],
    ['', []],
])('against a label’s 2.5 and 40 mg, the strength "%s" has %j queried', (strength, queried) => {
    expect(unlistedStrengths(read('Rosuvastatin', strength).data!, ['2.5 mg', '40 mg'])).toEqual(
        queried,
    );
});
