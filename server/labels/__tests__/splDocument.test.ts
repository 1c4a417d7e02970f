import fc from 'fast-check';

import { findInteractions } from 'domain/labels/interactions';
import { section, splXml } from 'test/support/labelFiles';

import { bundled } from '../bundled/bundled';
import { BadFile } from '../import/outcome';
import { readSplDocument } from '../import/splDocument';
import { importedLabel } from '../imported/importedLabel';

const sectionsOf = (...sections: string[]) =>
    readSplDocument(splXml({ sections: sections.join('') })).sections;
const labelOf = (options) => importedLabel(readSplDocument(splXml(options)));

test('a document gives its product, and its pack picture but not its chart', () => {
    expect(readSplDocument(splXml({ milligrams: [10, 2.5] }))).toMatchObject({
        facts: {
            title: 'Exemplar',
            names: ['Exemplarine'],
            maker: 'Sample Maker & Co',
            substances: [{ name: 'EXEMPLARINE HYDROCHLORIDE', base: 'EXEMPLARINE' }],
            strengths: ['2.5 mg', '10 mg'],
            forms: ['tablet'],
        },
        packPictures: ['pack.jpg'],
    });
});

test('subsections, lists and tables become plain paragraphs without cross-references', () => {
    const text = `<paragraph>Levels <content>rise</content> &gt; 10<sup>3</sup> &#181;g
            [see <linkHtml>Warnings (5.1)</linkHtml>].</paragraph>
        <list><item><caption>-</caption>Watch the pulse (<linkHtml>7.1</linkHtml>, <linkHtml>5</linkHtml>)</item></list>
        <table><tbody><tr><td>Nausea</td><td><paragraph>12 (5.1)</paragraph></td></tr></tbody></table>`;
    const inner = section('42229-5', '7.1 Other medicines', text);
    expect(sectionsOf(section('34073-7', '7 DRUG INTERACTIONS', '', inner)).interactions).toEqual([
        'Other medicines',
        'Levels rise > 10^3 µg.',
        '• Watch the pulse',
        'Nausea | 12 (5.1)',
    ]);
});

test('an older label’s interactions are taken out of its precautions, and dosing is left out', () => {
    const inner = section('42229-5', 'Drug Interactions:', 'Take care with lithium.');
    const dosing = section(
        '34068-7',
        'Directions',
        'Take two.',
        section('34071-1', '', 'Or three.'),
    );
    expect(sectionsOf(section('42232-9', '', 'Mind the liver.', inner), dosing)).toEqual({
        uses: [],
        precautions: ['Mind the liver.'],
        sideEffects: [],
        interactions: ['Take care with lithium.'],
    });
});

test('a document that is cut short anywhere is refused', () => {
    const xml = splXml();
    fc.assert(
        fc.property(fc.nat(xml.length - 1), (length) => {
            expect(() => readSplDocument(xml.slice(0, length))).toThrow(BadFile);
        }),
        { seed: 4, numRuns: 300 },
    );
});

describe('mentions in an imported label', () => {
    const found = (text: string, other: string, code = '34073-7') =>
        findInteractions([labelOf({ sections: section(code, '', text) }), bundled.find(other)]);

    test.each([
        [
            'Take with food. Warfarin levels can double within a week.',
            'warfarin',
            'Warfarin levels can double within a week.',
        ],
        [
            'NSAIDs may add to the harm to the kidneys.',
            'naproxen',
            'NSAIDs may add to the harm to the kidneys.',
        ],
        ['Avoid St. John’s Wort.', 'st-johns-wort', 'Avoid St. John’s Wort.'],
        [
            'It did not affect warfarin, but monitor the INR.',
            'warfarin',
            'It did not affect warfarin, but monitor the INR.',
        ],
        [
            'Although it did not alter the INR, use with warfarin increases the risk of bleeding.',
            'warfarin',
            expect.stringMatching(/^Although/),
        ],
    ])('"%s" is quoted for %s', (text, other, reason) => {
        expect(found(text, other)).toMatchObject([
            { level: 'mentioned', reason, quotedFrom: 'Exemplar' },
        ]);
    });

    test.each([
        [
            '<paragraph>Digoxin</paragraph>It had no clinically relevant effect on digoxin.',
            'digoxin',
        ],
        [
            'Neither it nor its metabolites have been found to interact with simvastatin.',
            'simvastatin',
        ],
        ['Esomeprazole can halve its level in the blood.', 'omeprazole'],
        ['Calcium channel blockers can add to its effect.', 'calcium-carbonate'],
    ])('"%s" is no mention of %s', (text, other) => {
        expect(found(text, other)).toEqual([]);
    });

    test('the warnings are read where there is no section on interactions', () => {
        expect(
            found('Ask a pharmacist first if you take warfarin.', 'warfarin', '34071-1'),
        ).toHaveLength(1);
    });
});

test('an imported label that warns of nothing still has every warning of its bundled ingredient', () => {
    const singles = bundled.labels.filter(
        ({ ingredients, forms }) => ingredients.length === 1 && forms[0] !== 'gel',
    );
    const levels = (label) =>
        bundled.labels.map((other) => findInteractions([label, other])[0]?.level);
    for (const own of singles) {
        const substance = `${own.ingredients[0].toUpperCase()} SODIUM`;
        const imported = labelOf({ substance, base: 'SOME ACTIVE MOIETY' });
        expect([substance, levels(imported)]).toEqual([substance, levels(own)]);
    }
});

test('an imported ingredient that is not bundled gets the rules of the class that its name shows', () => {
    const benazepril = labelOf({ substance: 'BENAZEPRIL HYDROCHLORIDE', base: 'BENAZEPRILAT' });
    expect(findInteractions([benazepril, bundled.find('sacubitril-valsartan')])).toMatchObject([
        { level: 'avoid' },
    ]);
});

test('a calm rule gives way to the text only where an ingredient is not bundled', () => {
    const sections = section('34073-7', '', 'Use beta blockers with caution.');
    const levelOf = (base: string) =>
        findInteractions([
            labelOf({ substance: base, base, sections }),
            bundled.find('bisoprolol'),
        ])[0].level;
    expect([levelOf('AMLODIPINE'), levelOf('CILNIDIPINE')]).toEqual(['expected', 'mentioned']);
});
