import fc from 'fast-check';

import { typedStrength } from 'domain/labels/query';

import { bundled } from '../bundled/bundled';

test.each([
    ['tic', 'ticagrelor', false],
    ['Brilique', 'ticagrelor', false],
    ['  gtn ', 'nitroglycerin', false],
    ['PARACETAMOL', 'acetaminophen', false],
    ['aspirin', 'aspirin', false],
    ['omeprazole', 'omeprazole', false],
    ['bisoprolol 2,5', 'bisoprolol', false],
    ['ramipril5mg', 'ramipril', false],
    ['St John’s', 'st-johns-wort', false],
    ['vitamin d3', 'vitamin-d', false],
    ['valsartán', 'valsartan', false],
    ['valsartan sacubitril', 'sacubitril-valsartan', false],
    ['Tylenol', 'acetaminophen', false],
    ['asprin', 'aspirin', true],
    ['eloquis', 'apixaban', true],
    ['metropolol', 'metoprolol', true],
    ['st johns wart', 'st-johns-wort', true],
    ['Aleve-Q', 'naproxen', true],
    ['vitamin d tablets', 'vitamin-d', false],
    ['ibuprofeno', 'ibuprofen', false],
    ['clopidgorel', 'clopidogrel', true],
    ['atorba', 'atorvastatin', true],
    ['GTN spray', 'nitroglycerin', false],
    ['losartan potassium', 'losartan', false],
    ['Ácido acetilsalicílico', 'aspirin', false],
    ['Lisnopril', 'lisinopril', true],
    ['sildenfil tablets', 'sildenafil', true],
])('"%s" finds %s first', (typed, labelSetId, near) => {
    const [first] = bundled.search(typed);
    expect([first?.label.labelSetId, first?.near]).toEqual([labelSetId, near]);
});

test.each(['', '   ', '75', '%_\\', 'zzzzqqq', 'Herbal sleep tea', 'malic acid', 'heart pill'])(
    '"%s" finds nothing',
    (typed) => {
        expect(bundled.search(typed)).toEqual([]);
    },
);

test.each([
    'felodipine',
    'Clonazepam',
    'digitoxin',
    'nadolol',
    'Prograf',
    'Calpol',
    'Norvir',
    'folic acid',
])('%s is not taken for a slip of another medicine', (typed) => {
    const names = bundled.search(typed).map(({ name, near }) => [name.toLowerCase(), near]);
    expect(names[0]).toEqual([typed.toLowerCase(), false]);
    for (const [name] of names) expect(name).toContain(typed.toLowerCase());
});

const titles = (typed: string) => bundled.search(typed).map(({ label }) => label.title);

test('a name with several meanings offers each of them', () => {
    expect(titles('Cartia').sort()).toEqual(['Aspirin', 'Diltiazem']);
});

test('a name that promises a second ingredient offers only combinations', () => {
    expect(titles('Ramipril comp')).toContain('Ramipril/hydrochlorothiazide');
    expect(titles('Ramipril comp')).not.toContain('Ramipril');
});

test('a slip offers the generic name before a brand that is spelled much like it', () => {
    expect(bundled.search('asprin')[0].name).toBe('Aspirin');
});

test('a title with any one letter dropped still offers its label', () => {
    const labels = bundled.labels.filter(({ title }) => /^\w{7,}$/.test(title));
    fc.assert(
        fc.property(fc.constantFrom(...labels), fc.nat(), ({ title }, place) => {
            const at = place % title.length;
            const found = bundled.search(title.slice(0, at) + title.slice(at + 1));
            expect(found.map(({ label }) => label.title)).toContain(title);
        }),
        { seed: 4, numRuns: 300 },
    );
});

test.each([
    ['bisoprolol 2,5', '2.5 mg'],
    ['bisoprolol2.50mg', '2.5 mg'],
    ['bisoprolol 25', null],
    ['bisoprolol', null],
    ['carvedilol 3.125', '3.125 mg'],
    ['GTN 400 mcg', '0.4 mg'],
    ['GTN 400', null],
    ['digoxin 0.125 mg', '125 mcg'],
    ['digoxin 125 mg', null],
    ['paracetamol 1g', '1000 mg'],
    ['metformin 1,000', null],
    ['Entresto 49/51', '49/51 mg'],
    ['co-codamol 500', null],
    ['Inegy 10/40', '10/40 mg'],
    ['Hyzaar 50/25', null],
])('"%s" chooses the strength %s', (typed, strength) => {
    expect(typedStrength(typed, bundled.search(typed)[0].label.strengths)).toBe(strength);
});

test('two strengths lead only to combinations', () => {
    expect(bundled.search('Diovan 160/12.5').map(({ label }) => label.title)).toEqual([
        'Valsartan/hydrochlorothiazide',
    ]);
});
