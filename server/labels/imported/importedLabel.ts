import type { Label, Sections } from 'domain/labels/label';
import { applyRules } from 'domain/labels/vocabulary';
import { distinct } from 'domain/labels/words';

import { officialUrl } from '../addresses';
import { bundled } from '../bundled/bundled';
import type { SplFacts } from '../import/splDocument';
import { ingredientsOf, isKnownIngredient } from '../ingredients';
import { RULES } from '../rules/rules';

interface ImportedRow {
    setId: string;
    facts: SplFacts;
    sections: Sections;
}

/** An official label, with all that the vocabulary knows of its ingredients. */
export function importedLabel({ setId, facts, sections }: ImportedRow): Label {
    const { maker, substances, ...shown } = facts;
    const ingredients = ingredientsOf(substances);
    const [form, ...otherForms] = facts.forms;
    const { found } = bundled.read(ingredients.join(', '), otherForms.length ? '' : form);
    const classes = distinct(found.flatMap((one) => one.classes));
    return {
        ...shown,
        labelSetId: setId,
        origin: 'imported',
        subtitle: `Official US label (${[...facts.forms, maker].filter(Boolean).join(', ')})`,
        ingredients,
        classes,
        unbundled: ingredients.filter((name) => !isKnownIngredient(name)),
        ...applyRules({ ingredients, classes }, RULES),
        sections,
        imageUrls: [],
        pictures: [],
        officialUrl: officialUrl(setId),
    };
}
