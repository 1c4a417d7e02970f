import fc from 'fast-check';

import { checkMedicines, haveSameIngredients } from 'domain/labels/checkMedicines';
import { findInteractions } from 'domain/labels/interactions';

import { bundled } from '../bundled/bundled';

const between = (...ids: string[]) => findInteractions(ids.map(bundled.find));

const checkTyped = (...names: string[]) =>
    checkMedicines(
        names.map((name) => ({ id: name, name })),
        bundled,
    ).get(names[0]);

test.each([
    ['nitroglycerin', 'sildenafil', 'avoid', /blood pressure collapse/],
    ['isosorbide-mononitrate', 'tadalafil', 'avoid', /blood pressure collapse/],
    ['clopidogrel', 'omeprazole', 'avoid', /protect less well/],
    ['warfarin', 'ibuprofen', 'avoid', /bleeding/],
    ['apixaban', 'naproxen', 'avoid', /bleeding/],
    ['simvastatin', 'clarithromycin', 'avoid', /muscle/],
    ['ezetimibe-simvastatin', 'itraconazole', 'avoid', /muscle/],
    ['ramipril', 'spironolactone', 'caution', /potassium/],
    ['metoprolol', 'verapamil', 'avoid', /slow/],
    ['ticagrelor', 'simvastatin', 'caution', /statin can rise/],
    ['ticagrelor', 'clopidogrel', 'avoid', /replaces the other/],
    ['ticagrelor', 'acetaminophen-aspirin-caffeine', 'avoid', /bleeding/],
    ['aspirin', 'ibuprofen', 'caution', /aspirin’s protection/],
    ['aspirin', 'celecoxib', 'caution', /^Together they raise the risk of stomach bleeding/],
    ['sacubitril-valsartan', 'ramipril', 'avoid', /swell/],
    ['ticagrelor', 'st-johns-wort', 'avoid', /stent/],
    ['colchicine', 'clarithromycin', 'avoid', /fatal/],
    ['aspirin', 'ticagrelor', 'expected', /usual protection/],
])('%s with %s gives %s', (one, other, level, reason) => {
    expect(between(one, other)).toMatchObject([{ level, reason: expect.stringMatching(reason) }]);
});

test('an ordinary prescription after a heart attack gives only calm notes', () => {
    const found = between(
        'aspirin',
        'ticagrelor',
        'atorvastatin',
        'bisoprolol',
        'ramipril',
        'pantoprazole',
        'nitroglycerin',
    );
    expect(new Set(found.map(({ level }) => level))).toEqual(new Set(['expected']));
});

test.each([
    ['ramipril', 'simvastatin'],
    ['ticagrelor', 'acetaminophen'],
    ['nitrofurantoin', 'sildenafil'],
    ['atorvastatin', 'azithromycin'],
    ['ezetimibe', 'red-yeast-rice'],
])('%s with %s gives nothing', (one, other) => {
    expect(between(one, other)).toEqual([]);
});

test('the order of the medicines never matters, and adding one never hides a finding', () => {
    const lists = fc.shuffledSubarray(bundled.labels, { minLength: 2, maxLength: 12 });
    fc.assert(
        fc.property(lists, (labels) => {
            const found = findInteractions(labels);
            expect(findInteractions([...labels].reverse())).toEqual(found);
            expect(found).toEqual(expect.arrayContaining(findInteractions(labels.slice(1))));
        }),
        { seed: 4 },
    );
});

describe('medicines typed as free text', () => {
    test.each([
        ['PARACETAMOL 500', 'co-codamol 30/500', 'acetaminophen'],
        ['Lemsip Max', 'Tylenol', 'acetaminophen'],
        ['warfarin 1mg', 'Warfarin 3 mg', 'warfarin'],
        ['Adiro 100', 'Trinomia', 'aspirin'],
        ['amlodipine/valsartan', 'Norvasc', 'amlodipine'],
    ])('%s and %s both contain %s', (one, other, ingredient) => {
        expect(checkTyped(one, other).clashes).toMatchObject([
            { level: 'caution', reason: expect.stringContaining(`Both contain ${ingredient}`) },
        ]);
    });

    test('a brand among other words is checked, and the worst clash comes first', () => {
        const { clashes } = checkTyped('my GTN spray', 'Concor', ' viagra50mg ');
        expect(clashes.map(({ other, level }) => [other.name, level])).toEqual([
            [' viagra50mg ', 'avoid'],
            ['Concor', 'expected'],
        ]);
    });

    test.each([
        ['LOSARTAN POTASSIUM', ['Losartan']],
        ['Esomeprazole magnesium', ['Esomeprazole']],
        ['Potassium tablets', ['Potassium chloride']],
        ['Vitamin D3 with calcium', ['Vitamin D', 'Calcium carbonate']],
        ['st. john’s wort', ["St John's wort"]],
        ['Voltaren gel', ['Diclofenac gel']],
        ['Penicillin V potassium', ['Penicillin V']],
        ['asprin', []],
        ['tylenol 3', ['Acetaminophen/codeine']],
        ['Tylenol 325', ['Acetaminophen']],
        ['5-ASA', ['Mesalamine']],
        ['non-aspirin pain reliever', []],
        ['calcium channel blocker', []],
        ['Beechams Powders', []],
    ])('%s is checked as %j', (name, titles) => {
        expect(checkTyped(name).checkedAs).toEqual(titles);
    });

    test('a check names the medicines that it could not cover', () => {
        expect(checkTyped('Warfarin', 'Herbal drops').notCheckedWith).toEqual(['Herbal drops']);
    });

    test('a combination that is known only in part can warn, but never reassures', () => {
        expect(checkTyped('amlodipine/exemplarine', 'Zocor').clashes).toMatchObject([
            { level: 'caution' },
        ]);
        expect(checkTyped('amlodipine/exemplarine', 'Entresto')).toMatchObject({
            checkedAs: [],
            clashes: [],
        });
        expect(checkTyped('Entresto 49/51 tablets', 'amlodipine/exemplarine')).toMatchObject({
            checkedAs: ['Sacubitril/valsartan'],
            notCheckedWith: ['amlodipine/exemplarine'],
            clashes: [],
        });
    });

    test('a brand with something added can warn, but is otherwise not checked', () => {
        for (const name of ['Xyzal-D', 'Co-Tritace', 'Edarbi Plus', 'Tylenol Sinus']) {
            expect(checkTyped(name, 'Concor')).toMatchObject({ checkedAs: [], clashes: [] });
        }
        expect(checkTyped('Advil Cold & Sinus', 'Eliquis').clashes).toMatchObject([
            { level: 'avoid' },
        ]);
    });

    test('every bundled name is checked when it is typed alone', () => {
        const names = bundled.labels.flatMap(({ title, names }) => [title, ...names]);
        expect(names.filter((name) => !checkTyped(name).checkedAs.length)).toEqual([]);
    });

    test('the name stands in for a label that is not on the device', () => {
        const medicines = [
            { id: 'a', name: 'Viagra', labelSetId: 'not-fetched-yet' },
            { id: 'b', name: 'The red spray', labelSetId: 'nitroglycerin' },
        ];
        expect(checkMedicines(medicines, bundled).get('b').clashes).toMatchObject([
            { level: 'avoid' },
        ]);
    });
});

const named = (name: string) => ({ id: name, name });

test('equal clashes come in one order, however the medicines were read', () => {
    const medicines = ['Ramipril', 'Tritace', 'Altace'].map(named);
    for (const read of [medicines, [...medicines].reverse()]) {
        const { clashes } = checkMedicines(read, bundled).get('Ramipril');
        expect(clashes.map(({ other }) => other.name)).toEqual(['Altace', 'Tritace']);
    }
});

test.each([
    ['Tritace', true],
    ['Warfarin', false],
    ['Ramipril and warfarin', false],
    ['Heart pill', undefined],
])('whether %s has the ingredients of ramipril is %s', (name, answer) => {
    expect(haveSameIngredients(named('Ramipril'), named(name), bundled)).toBe(answer);
});
