import { isKnownAllergen } from 'domain/labels/allergens';
import { identifierFor } from 'domain/labels/identify';
import { bundled } from 'server/labels/bundled/bundled';

import { allergyListOf, findAllergyConflicts } from '../allergies';
import { allergyForm } from '../allergyForm';

const identify = identifierFor(bundled);
const entry = (substance, kind = 'allergy') => ({ substance, kind, reaction: '' });
const conflicts = (name, ...substances) =>
    findAllergyConflicts(
        { name },
        substances.map((substance) => entry(substance)),
        identify,
    ).map(({ allergy, match }) => `${allergy.substance}: ${match}`);

it('tells "none known" from a question that nobody has answered', () => {
    expect(allergyListOf([]).status).toBe('unrecorded');
    expect(allergyListOf([entry(null)])).toEqual({ status: 'noneKnown', allergies: [] });
});

it('lets an allergy outweigh a "none known" that someone else saved afterwards', () => {
    expect(allergyListOf([entry('Penicillin'), entry(null)])).toEqual({
        status: 'some',
        allergies: [entry('Penicillin')],
    });
});

it('lists allergies before intolerances', () => {
    const { allergies } = allergyListOf([entry('Codeine', 'intolerance'), entry('Sulfa')]);
    expect(allergies.map(({ substance }) => substance)).toEqual(['Sulfa', 'Codeine']);
});

it.each([
    ['Brilinta 90 mg', 'ticagrelor', 'ingredient'],
    ['Entresto', 'Valsartan', 'ingredient'],
    ['Ramipril', 'ACE inhibitors', 'class'],
    ['Ramipril', 'lisinopril', 'class'],
    ['Rosuvastatin', 'statins', 'class'],
    ['Aspirin', 'Ibuprofen', 'class'],
    ['Losartan', 'ramipril', 'related'],
    ['Adiro', 'Penicillin, asprin', 'ingredient'],
    ['Bisoprolol', 'β-blockers', 'class'],
    ['Timolol eye drops', 'Concor', 'class'],
    ['Bumetanide', 'Lasix', 'class'],
    ['Eliquis', 'Xarelto', 'class'],
    ['Eplerenone', 'spironolactone', 'class'],
    ['Praluent', 'Repatha', 'class'],
    ['Amoxicillin', 'antibiotics', 'class'],
    ['Furosemide', 'water tablets', 'class'],
    ['Amiodarone', 'iodine', 'class'],
    ['Vazkepa', 'fish', 'class'],
    ['Ramipril', 'Entresto', 'related'],
    ['Ticagrelor', 'Plavix', 'related'],
    ['Aspirin', 'Nolotil', 'related'],
    ['Latex gloves', 'latex', 'ingredient'],
])('finds that %s conflicts with an allergy to %s, by %s', (name, substance, match) => {
    expect(conflicts(name, substance)).toEqual([`${substance}: ${match}`]);
});

it('finds nothing for an unrelated medicine, or for "none known"', () => {
    expect(conflicts('Bisoprolol', 'penicillin', 'statins', null)).toEqual([]);
});

it.each([
    ['Calcium channel blockers', true],
    ['Statins and codeine', true],
    ['Augmentin', true],
    ['Penicillin, ibuprofin', false],
    ['NSAIDs and latex', false],
    ['all tablets', false],
    ['青霉素', false],
])('knows all of "%s": %s', (substance, isKnown) => {
    expect(isKnownAllergen(substance, identify)).toBe(isKnown);
});

it.each(['No allergies', 'nil known', 'NKFDA', 'keine bekannt'])(
    'does not record "%s" as an allergy',
    (words) => {
        expect(allergyForm([]).safeParse(entry(words)).success).toBe(false);
    },
);

it('puts the closest conflict first', () => {
    expect(conflicts('Losartan', 'enalapril', 'losartan', 'candesartan')).toEqual([
        'losartan: ingredient',
        'candesartan: class',
        'enalapril: related',
    ]);
});
