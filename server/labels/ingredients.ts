import { distinct, phraseOf } from 'domain/labels/words';

import { bundled } from './bundled/bundled';

/** An active ingredient as an official source names it. */
export interface Substance {
    /** With its salt, such as "LOSARTAN POTASSIUM". */
    name: string;
    /** Without. */
    base: string;
}

/** In the bundled labels' spelling wherever they know the substance, so that their rules apply. */
export function ingredientsOf(substances: Substance[]): string[] {
    return distinct(
        substances.flatMap(({ name, base }) => {
            const known = bundled.recognise(`${name}, ${base}`);
            return known.length ? known.flatMap(({ ingredients }) => ingredients) : phraseOf(base);
        }),
    );
}

/** Equal for medicines with just the same ingredients, so a combination's photo stays its own. */
export function ingredientKey(ingredients: string[]): string {
    return [...ingredients].sort().join(' + ');
}
