import { MISSED_DOSE_RULES } from 'domain/clinical/missedDoses';
import { groupsOf } from 'domain/labels/groups';
import { leafletsFor } from 'domain/labels/identify';
import { SECTION_NAMES } from 'domain/labels/label';
import { subjectsOf } from 'domain/labels/vocabulary';

import { bundled, bundledData, drawings } from '../bundled/bundled';

const { labels } = bundled;
const {
    vocabulary: { entries, wordLists },
    rules,
} = bundledData;
const text = (labelSetId: string, section: string) =>
    bundled.find(labelSetId).sections[section].join(' ');

test('at least 80 labels pass the schema, each with a drawing', () => {
    expect(labels.length).toBeGreaterThanOrEqual(80);
    for (const { pictures } of labels) {
        expect(pictures).toEqual([expect.objectContaining({ kind: 'drawing' })]);
        expect(drawings.get(pictures[0].url.split('/').pop()).bytes.toString()).toMatch(/^<svg/);
    }
});

test('the vocabulary has over 600 ingredients, and no row twice', () => {
    expect(new Set(entries.flatMap(({ ingredients }) => ingredients)).size).toBeGreaterThan(600);
    expect(new Set(entries.map(({ title }) => title)).size).toBe(entries.length);
});

test('each name is read as its own row alone, unless it is marked as shared', () => {
    const misread = entries.flatMap(({ title, names, brands }) =>
        [title, ...names, ...brands].filter((name) => {
            const { found, unknownWords, couldBe } = bundled.read(name);
            return [...found.map((one) => one.title), ...unknownWords, ...couldBe].join() !== title;
        }),
    );
    expect(misread).toEqual([]);
});

test('a shared name has several meanings, and naming any of them settles it', () => {
    for (const { title, sharedNames = [] } of entries) {
        for (const name of sharedNames) {
            expect([name, bundled.read(name).couldBe.length > 1]).toEqual([name, true]);
            expect(bundled.read(`${name} (${title})`)).toMatchObject({
                found: [{ title }],
                couldBe: [],
            });
        }
    }
});

test('no word that may stand beside a name is itself a medicine', () => {
    const words = wordLists.flatMap((list) => list.words);
    expect(words.filter((word) => bundled.read(word).found.length)).toEqual([]);
});

test('every class, and everything that a rule names, is in the vocabulary', () => {
    const subjects = new Set(entries.flatMap(subjectsOf));
    const named = [
        ...Object.keys(rules.classWords),
        ...rules.pairs.flatMap((rule) => [...rule.carriedBy, ...rule.about]),
        ...rules.own.flatMap((rule) => rule.carriedBy),
    ];
    expect(named.filter((subject) => !subjects.has(subject))).toEqual([]);
});

test('every leaflet has text in each of the main sections', () => {
    const thin = labels.filter(({ sections }) =>
        SECTION_NAMES.some((name) => !sections[name].length),
    );
    expect(thin.map(({ title }) => title)).toEqual([]);
});

test('every heart medicine has a leaflet that covers a missed dose', () => {
    const uncovered = entries
        .filter((entry) => groupsOf(subjectsOf(entry)).includes('heart'))
        .map(({ title }) => title)
        .filter(
            (title) =>
                !leafletsFor(title, bundled).some((id) => bundled.find(id).sections.missedDose),
        );
    expect(uncovered).toEqual([]);
});

test.each([
    ['ticagrelor', 'missedDose', /^Leave it out/],
    ['apixaban', 'missedDose', /on the same day/],
    ['warfarin', 'missedDose', /on the same day/],
    [
        'rivaroxaban',
        'missedDose',
        /same day.*2\.5 mg twice a day, leave it.*15 mg twice a day, take it now/,
    ],
    ['clopidogrel', 'missedDose', /unless the next dose is nearly due/],
    ['dabigatran', 'missedDose', /6 hours or more/],
    ['evolocumab', 'missedDose', /7 days/],
    ['semaglutide', 'missedDose', /5 days/],
    ['inclisiran', 'missedDose', /3 months/],
    ['sacubitril-valsartan', 'precautions', /36 hours/],
    ['nitroglycerin', 'precautions', /again every 5 minutes/],
])('%s has in %s: %s', (labelSetId, section, words) => {
    expect(text(labelSetId, section)).toMatch(words);
});

test('a leaflet gives the same advice on a missed dose as the dose’s own screen', () => {
    const wordings = {
        never: /leave it out,? and take the next/i,
        'same-day': /on the same day/,
        'with-next': /together with the next/,
        'unless-nearly-due': /nearly due/,
        'before-next': /remain before the next/,
        'up-to': /\d (hours|days|months) late/,
    };
    for (const { ingredients, take } of MISSED_DOSE_RULES) {
        for (const id of ingredients) expect(text(id, 'missedDose')).toMatch(wordings[take]);
    }
});

test('every anti-inflammatory’s leaflet warns of bypass surgery', () => {
    const nsaids = labels.filter(
        ({ classes, ingredients }) => classes.includes('nsaid') && ingredients.length === 1,
    );
    expect(nsaids.length).toBeGreaterThan(5);
    for (const { labelSetId } of nsaids) expect(text(labelSetId, 'precautions')).toMatch(/bypass/);
});

test('a combination has all the classes of its ingredients', () => {
    for (const combination of labels.filter(({ ingredients }) => ingredients.length > 1)) {
        const parts = labels.filter(({ ingredients }) =>
            ingredients.every((name) => combination.ingredients.includes(name)),
        );
        expect(combination.classes).toEqual(
            expect.arrayContaining(parts.flatMap(({ classes }) => classes)),
        );
    }
});

test('no two labels say the same of their uses', () => {
    expect(new Set(labels.map(({ sections }) => sections.uses.join())).size).toBe(labels.length);
});

test('aspirin does not link to the official label, which gives amounts for pain', () => {
    expect(bundled.find('aspirin').officialUrl).toBeNull();
    expect(bundled.find('ticagrelor').officialUrl).toMatch(/^https:\/\/dailymed\.nlm\.nih\.gov\//);
});
