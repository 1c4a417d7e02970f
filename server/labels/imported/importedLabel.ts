import type { Label, Sections } from 'domain/labels/label';
import { distinct } from 'domain/labels/words';

import { officialUrl } from '../addresses';
import { bundled } from '../bundled/bundled';
import type { SplFacts } from '../import/splDocument';
import { ingredientsOf } from '../ingredients';
import { warningsFor } from '../rules/rules';

export interface ImportedRow {
    setId: string;
    facts: SplFacts;
    sections: Sections;
}

/** An official label, with all that the bundled labels know of its ingredients. */
export function importedLabel({ setId, facts, sections }: ImportedRow): Label {
    const { maker, substances, ...shown } = facts;
    const ingredients = ingredientsOf(substances);
    const contained = bundled.labels.filter((label) =>
        label.ingredients.every((name) => ingredients.includes(name)),
    );
    const classes = distinct(contained.flatMap((label) => label.classes));
    const known = contained.flatMap((label) => label.ingredients);
    return {
        ...shown,
        labelSetId: setId,
        origin: 'imported',
        subtitle: `Official US label (${[...facts.forms, maker].filter(Boolean).join(', ')})`,
        ingredients,
        classes,
        knownAs: distinct([
            ...ingredients.filter((name) => !known.includes(name)),
            ...contained.flatMap((label) => label.knownAs),
        ]),
        warnings: warningsFor([...ingredients, ...classes]),
        sections,
        imageUrls: [],
        pictures: [],
        officialUrl: officialUrl(setId),
    };
}
