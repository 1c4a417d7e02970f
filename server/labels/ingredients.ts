import { howUnderstood } from 'domain/labels/identify';
import { distinct, phraseOf } from 'domain/labels/words';

import { bundled, bundledData } from './bundled/bundled';

/** Beyond this, the ways of spelling a combination are too many to list. */
const MOST_RESPELLED = 3;

const otherNames = new Map<string, string[]>();
for (const { ingredients, names, onlyAs } of bundledData.vocabulary.entries) {
    const own = ingredients.length === 1 && !onlyAs ? names : [];
    for (const name of ingredients) otherNames.set(name, [...(otherNames.get(name) ?? []), ...own]);
}

export const isKnownIngredient = (name: string): boolean => otherNames.has(name);

const spellingsOf = (name: string): string[] =>
    distinct([name, ...[name, ...(otherNames.get(name) ?? [])].map(phraseOf)]);

/** An active ingredient as an official source names it. */
export interface Substance {
    /** With its salt, such as "LOSARTAN POTASSIUM". */
    name: string;
    /** Without. */
    base: string;
}

/** In the vocabulary's spelling wherever it knows the substance, so that its rules apply. */
export function ingredientsOf(substances: Substance[]): string[] {
    return distinct(
        substances.flatMap(({ name, base }) => {
            const readings = [bundled.read(name), bundled.read(base)];
            const known =
                readings.find((reading) => howUnderstood(reading) === 'whole') ??
                readings.find((reading) => howUnderstood(reading) === 'part');
            const ingredients = known?.found.flatMap((found) => found.ingredients);
            return ingredients?.length ? ingredients : phraseOf(base);
        }),
    );
}

/** Equal for medicines with just the same ingredients, so a combination's photo stays its own. */
export function ingredientKey(ingredients: string[]): string {
    return [...ingredients].sort().join(' + ');
}

/** A photo that came before the vocabulary knew its ingredient is filed under the source's name for it. */
export function ingredientKeys(ingredients: string[]): string[] {
    if (ingredients.length > MOST_RESPELLED) return [ingredientKey(ingredients)];
    const spellings = ingredients.reduce<string[][]>(
        (lists, name) => spellingsOf(name).flatMap((one) => lists.map((list) => [...list, one])),
        [[]],
    );
    return spellings.map(ingredientKey);
}
