import fc from 'fast-check';

import { checkMedicines } from 'domain/labels/checkMedicines';
import { identifierFor, leafletsFor } from 'domain/labels/identify';

import { bundled, bundledData } from '../bundled/bundled';

const identify = identifierFor(bundled);

const check = (...names: string[]) =>
    checkMedicines(
        names.map((name, at) => ({ id: String(at), name })),
        bundled,
    ).get('0');

test.each([
    ['Amlodipine-Benazepril', 'Entresto', 'avoid'],
    ['Quinapril-HCTZ', 'Entresto', 'avoid'],
    ['captopril', 'Entresto', 'avoid'],
    ['Triamterene-HCTZ', 'spironolactone', 'avoid'],
    ['Benicar HCT', 'ramipril', 'avoid'],
    ['Sildenafilo', 'Trinispray', 'avoid'],
    ['Spirapril', 'Entresto', 'avoid'],
    ['Fimasartán potásico', 'ramipril', 'avoid'],
    ['Udenafilo', 'GTN', 'avoid'],
    ['Isosorbide', 'Viagra', 'avoid'],
    ['My angina spray', 'Viagra', 'avoid'],
    ['tramadol', 'amiodarone', 'caution'],
    ['tramadol', 'dronedarone', 'caution'],
    ['tramadol', 'sotalol', 'caution'],
    ['amiodarone', 'eplerenone', 'caution'],
    ['ciprofloxacin', 'simvastatin', 'caution'],
    ['ciprofloxacin', 'ivabradine', 'avoid'],
    ['Marcumar', 'Ibuflam 600', 'avoid'],
    ['Cosopt', 'bisoprolol', 'caution'],
    ['Paxlovid', 'Plavix', 'avoid'],
    ['Nizoral', 'Eliquis', 'avoid'],
    ['Canesten 150 mg capsule', 'warfarin', 'avoid'],
    ['Daktacort', 'warfarin', 'caution'],
    ['Mavyret', 'atorvastatin', 'avoid'],
    ['Propanolol', 'Ventolin', 'avoid'],
    ['clonidine', 'moxonidine', 'caution'],
])('%s with %s gives %s', (one, other, level) => {
    expect(check(one, other).clashes).toMatchObject([{ level }]);
});

test.each([
    ['Restasis', 'atorvastatin'],
    ['Nizoral shampoo', 'Eliquis'],
    ['Erythromycin eye ointment', 'simvastatin'],
    ['Ibuleve', 'aspirin'],
    ['Cetaphil', 'GTN'],
])('%s, for the skin or eyes, gives no warning with %s', (one, other) => {
    expect(check(one, other)).toMatchObject({ understood: 'whole', clashes: [] });
    expect(check(other, one).clashes).toEqual([]);
});

test('a gel that is stored as a capsule is checked as swallowed', () => {
    expect(identify({ name: 'Ibuprofen gel', form: 'capsule' }).classes).toContain('nsaid');
});

test.each([
    ['Atorvastatina Cinfa 40 mg comprimidos recubiertos con película EFG', 'Atorvastatin'],
    ['Metoprololsuccinat - 1 A Pharma® 47,5 mg Retardtabletten', 'Metoprolol'],
    ['METOPROLOL SUCC ER 25 MG TAB', 'Metoprolol'],
    ['Ácido acetilsalicílico', 'Aspirin'],
    ['Acetylsalicylsäure', 'Aspirin'],
    ['ASS-ratiopharm protect 100', 'Aspirin'],
    ['Mononitrato de isosorbida', 'Isosorbide mononitrate'],
    ['Isosorbidmononitrat', 'Isosorbide mononitrate'],
    ['Isosorbide DN', 'Isosorbide dinitrate'],
    ['Espironolactona', 'Spironolactone'],
    ['Hidroclorotiazida', 'Hydrochlorothiazide'],
    ['Kaliumchlorid', 'Potassium chloride'],
    ['Spirapril', 'Spirapril'],
    ['Gliclazide_Tab 30mg M/R', 'Gliclazide'],
    ['Lasix (water pill)', 'Furosemide'],
    ['Vitamina K', 'Vitamin K'],
    ['Tylenol 3 times a day', 'Acetaminophen'],
    ['Tylenol #3 tablets', 'Acetaminophen/codeine'],
    ['Vitamin B12 daily', 'Vitamin B12'],
    ['Losartan, potassium', 'Losartan'],
    ['Losartan-Kalium TAD', 'Losartan'],
    ['Losartan and potassium', 'Losartan + Potassium chloride'],
    ['Furosemide, potassium', 'Furosemide + Potassium chloride'],
    ['Ramipril plus amlodipine', 'Ramipril + Amlodipine'],
    ['Entresto (sacubitril and valsartan) 49/51', 'Sacubitril/valsartan'],
    ['Voltaren Arthritis Pain', 'Diclofenac gel'],
    ['Ibuprofen 5% gel', 'Ibuprofen gel'],
    ['Ibuprofen gel caps', 'Ibuprofen'],
    ['Advil Liqui-Gels', 'Ibuprofen'],
    ['Daktarin gel', 'Miconazole oral gel'],
    ['Furosemide 40 mg/5 ml oral solution', 'Furosemide'],
    ['Bisoprolol 1/2 tablet', 'Bisoprolol'],
    ['Humulin 70/30', 'Insulin'],
    ['NovoRapid (Insulin)', 'Insulin aspart'],
    ['Advil gel', 'Ibuprofen'],
    ['Ibuprofen gel 200 mg', 'Ibuprofen'],
    ['Diclofenac 140 mg patch', 'Diclofenac gel'],
    ['Diclofenac gel 11,6 mg/g', 'Diclofenac gel'],
    ['Prednisolone 5 mg (eyes)', 'Prednisolone'],
    ['Ciprofloxacin for ear infection', 'Ciprofloxacin'],
    ['Lisinopril-HCTZ 20-12.5 mg', 'Lisinopril + Hydrochlorothiazide'],
    ['ASS 100-1A Pharma 1-0-0', 'Aspirin'],
    ['Paracetamol 1-2 every 4-6 hours', 'Acetaminophen'],
    ['Diltiazem 24H ER', 'Diltiazem'],
    ['Nitroglycerin 0.4 mg/hr', 'Nitroglycerin patch'],
    ['Spironol_Tab 25mg', 'Spironolactone'],
    ['Hydrocodone-Acetamin 5-325 mg', 'Hydrocodone + Acetaminophen'],
    ['Piriton Allergy', 'Chlorpheniramine'],
    ['Dolormin für Frauen', 'Naproxen'],
    ['Motrin Arthritis Pain gel', 'Diclofenac gel'],
])('"%s" is checked as %s', (name, titles) => {
    expect(check(name).checkedAs.join(' + ')).toBe(titles);
});

test.each([
    ['Ramipril comp', 'comp'],
    ['Ramipril-ratiopharm plus', 'plus'],
    ['Exforge plus', 'plus'],
    ['Co-Lisinopril', 'Co'],
    ['Diovan 160/12.5 mg', '160/12.5 mg'],
    ['Ramipril and heart tablet', 'and'],
    ['Ramipril/water tablet', 'water tablet'],
    ['Metformin HCT', 'HCT'],
    ['Levetiracetam ACC', 'ACC'],
    ['Amlodipine плюс', 'плюс'],
    ['Sinvastatin', 'Sinvastatin'],
    ['Olmedipin', 'Olmedipin'],
    ['OlmeAmlodipin', 'OlmeAmlodipin'],
    ['Diovan 160-12.5 mg', '160-12.5 mg'],
    ['Lisinopril 1/2 tablet 20/12.5', '20/12.5'],
    ['Losartan H', 'H'],
    ['Nifidipine', 'Nifidipine'],
    ['Tylenol Allergy', 'Allergy'],
    ['Ramipril Hydroxy', 'Hydroxy'],
])('"%s" is partly checked, because of "%s"', (name, word) => {
    expect(check(name, 'Bisoprolol')).toMatchObject({
        understood: 'part',
        checkedAs: [],
        unknownWords: [word],
        clashes: [],
    });
    expect(check('Bisoprolol', name).notCheckedWith).toEqual([name]);
});

test.each([
    'April',
    'adrenal',
    'Exemplarine potassium',
    'vitamin K antagonist',
    'water tablet',
    '',
    '+',
])('"%s" is no medicine that is known', (name) =>
    expect(identify({ name })).toMatchObject({ understood: 'none', ingredients: [] }),
);

test('a name with several meanings is checked only for what they share', () => {
    expect(check('Cartia', 'Bisoprolol')).toMatchObject({
        understood: 'none',
        couldBe: ['Diltiazem', 'Aspirin'],
        clashes: [],
    });
    expect(identify({ name: 'Tylenol 3 tablets' })).toMatchObject({
        understood: 'part',
        ingredients: ['acetaminophen'],
    });
    expect(check('Cartia XT').checkedAs).toEqual(['Diltiazem']);
    expect(identify({ name: 'Cartia', labelSetId: 'aspirin' })).toMatchObject({
        understood: 'whole',
        ingredients: ['aspirin'],
    });
});

describe('an unknown word beside a known name', () => {
    const names = bundledData.vocabulary.entries.flatMap(({ labelSetId, title, names, brands }) =>
        [title, ...names, ...brands].map((name) => ({ name, labelSetId })),
    );
    const others = [
        'Aspirin',
        'Ticagrelor',
        'Atorvastatin',
        'Bisoprolol',
        'Entresto',
        'Warfarin',
    ].map((name) => ({ id: name, name }));
    const checks = (medicine) => checkMedicines([{ ...medicine, id: 'it' }, ...others], bundled);

    test('is noticed beside every one of them', () => {
        expect(
            names.filter(({ name }) => identify({ name: `${name} Zorblat` }).understood !== 'part'),
        ).toEqual([]);
    });

    test('keeps every warning, and ends all reassurance, with or without a label', () => {
        const word = fc.stringMatching(/^[a-z]{0,9}(qx|jq|wq)$/);
        const between = fc.constantFrom(' ', '-', '/', ', ', ' + ', ' with ', ' 10 mg ', ' (');
        fc.assert(
            fc.property(
                fc.constantFrom(...names),
                word,
                between,
                fc.boolean(),
                (known, unknown, joint, isChosen) => {
                    const labelSetId = isChosen ? known.labelSetId : null;
                    const before = checks({ name: known.name, labelSetId }).get('it');
                    const after = checks({ name: known.name + joint + unknown, labelSetId });
                    expect(after.get('it')).toMatchObject({
                        checkedAs: [],
                        unknownWords: [unknown],
                        warnings: before.warnings,
                        clashes: before.clashes.filter(({ level }) => level !== 'expected'),
                    });
                    for (const { id } of others)
                        expect(after.get(id).notCheckedWith).toHaveLength(1);

                    const first = checks({ name: unknown + joint + known.name }).get('it');
                    expect(first.checkedAs).toEqual([]);
                    expect(first.clashes.map(({ level }) => level)).not.toContain('expected');
                },
            ),
            { seed: 14, numRuns: 500 },
        );
    });
});

test('any text can be read and searched', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
            expect(check(text).checkedAs).toEqual([]);
            expect(bundled.search(text).length).toBeLessThanOrEqual(8);
        }),
        { seed: 14 },
    );
});

test.each([
    ['Brilique', 'tablet', ['clot', 'heart']],
    ['Marcumar', 'tablet', ['clot', 'heart']],
    ['Leqvio', 'injection', ['heart']],
    ['GTN', 'spray', ['heart', 'nitrate', 'shortActingNitrate']],
    ['GTN', 'patch', ['heart', 'nitrate']],
    ['Nitro-Dur (Nitroglycerin)', 'spray', ['heart', 'nitrate']],
    ['Isoket spray', 'tablet', ['heart', 'nitrate', 'shortActingNitrate']],
    ['Imdur', 'tablet', ['heart', 'nitrate']],
    ['Tadalafilo', 'tablet', ['erection']],
    ['Concor Plus', 'tablet', ['heart', 'rateSlowing']],
    ['Timolol eye drops', 'drops', []],
    ['Excedrin', 'tablet', []],
])('%s as a %s is in the groups %j', (name, form, groups) => {
    expect(identify({ name, form }).groups).toEqual(groups);
});

test.each([
    ['Lotrel', ['amlodipine', 'benazepril']],
    ['Hyzaar', ['losartan-hydrochlorothiazide']],
    ['Ciprodex', []],
    ['Cartia', []],
])('%s has the leaflets %j', (name, ids) => {
    expect(leafletsFor(name, bundled)).toEqual(ids);
});
