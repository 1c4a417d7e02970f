import { phraseOf } from 'domain/labels/words';

import { bundled, drawings } from '../bundled/bundled';
import { CLASS_WORDS } from '../rules/classes';
import { RULES } from '../rules/rules';

const { labels } = bundled;
const subjects = new Set(
    labels.flatMap(({ ingredients, classes }) => [...ingredients, ...classes]),
);

test('at least 80 labels pass the schema, each with a drawing', () => {
    expect(labels.length).toBeGreaterThanOrEqual(80);
    for (const { pictures } of labels) {
        expect(pictures).toEqual([expect.objectContaining({ kind: 'drawing' })]);
        expect(drawings.get(pictures[0].url.split('/').pop()).bytes.toString()).toMatch(/^<svg/);
    }
});

test('no name belongs to two labels, and each is recognised as its own label alone', () => {
    const names = labels.flatMap((label) =>
        [label.title, ...label.names].map((name) => ({ name, label })),
    );
    expect(new Set(names.map(({ name }) => phraseOf(name))).size).toBe(names.length);
    for (const { name, label } of names) {
        expect([name, ...bundled.recognise(name).map(({ title }) => title)]).toEqual([
            name,
            label.title,
        ]);
    }
});

test('every class, and everything that a rule names, has a label', () => {
    const named = [
        ...Object.keys(CLASS_WORDS),
        ...RULES.flatMap((rule) => [...rule.carriedBy, ...rule.about]),
    ];
    expect(named.filter((subject) => !subjects.has(subject))).toEqual([]);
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
