import { openCatalogue } from 'domain/labels/catalogue';
import { checkMedicines } from 'domain/labels/checkMedicines';

import { catalogueOfLabels } from '../olderCatalogue';

const label = (title: string, names: string[], classes: string[], warnings = []) => ({
    ...{ labelSetId: title.toLowerCase(), title, names, ingredients: [title.toLowerCase()] },
    ...{ subtitle: '', classes, knownAs: [], strengths: ['50 mg'], forms: ['tablet'], warnings },
});
const catalogue = openCatalogue(
    catalogueOfLabels([
        label(
            'Nitroglycerin',
            ['GTN'],
            ['nitrate'],
            [{ about: ['pde5-inhibitor'], level: 'avoid', reason: 'Collapse.', rank: 3 }],
        ),
        label('Sildenafil', ['Viagra'], ['pde5-inhibitor']),
    ]),
);

test('the labels that version 1.0.0 kept still warn, and reassure of no word that they lack', () => {
    const medicines = ['GTN plus', 'Viagra'].map((name) => ({ id: name, name }));
    expect([...checkMedicines(medicines, catalogue).values()]).toMatchObject([
        { understood: 'part', clashes: [{ level: 'avoid', reason: 'Collapse.' }] },
        { checkedAs: ['Sildenafil'], clashes: [{ level: 'avoid' }] },
    ]);
});

test('they can still be searched', () => {
    expect(catalogue.search('viag')).toMatchObject([
        { label: { labelSetId: 'sildenafil', strengths: ['50 mg'] } },
    ]);
});
