import type { Label, Sections } from 'domain/labels/label';
import { distinct } from 'domain/labels/words';

import { officialUrl } from '../addresses';
import { bundled } from '../bundled/bundled';
import type { SplFacts } from '../import/splDocument';
import { ingredientsOf } from '../ingredients';
import { classesByName } from '../rules/classes';
import { warningsFor } from '../rules/rules';

interface ImportedRow {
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
    const known = contained.flatMap((label) => label.ingredients);
    const unbundled = ingredients.filter((name) => !known.includes(name));
    const classes = distinct([
        ...contained.flatMap((label) => label.classes),
        ...unbundled.flatMap(classesByName),
    ]);
    return {
        ...shown,
        labelSetId: setId,
        origin: 'imported',
        subtitle: `Official US label (${[...facts.forms, maker].filter(Boolean).join(', ')})`,
        ingredients,
        classes,
        unbundled,
        knownAs: distinct([...unbundled, ...contained.flatMap((label) => label.knownAs)]),
        warnings: warningsFor([...ingredients, ...classes]),
        sections,
        imageUrls: [],
        pictures: [],
        officialUrl: officialUrl(setId),
    };
}
