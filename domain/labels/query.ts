import { parseAmount } from 'domain/input/amount';

import { simplify, wordsOf } from './words';

export const LONGEST_QUERY = 200;
const MOST_WORDS = 6;

/** A number that stands apart or has a unit, so not the 3 of "D3". */
const STRENGTH = /(?:^|\s|[a-z]{4})(\d*[.,]?\d+)\s*(mg|mcg|μg|ug|micrograms?|g|iu|meq|%)?/g;
const UNIT_WORD = /^(mg|mcg|ug|micrograms?|g|ml|iu|meq)$/;
const MILLIGRAMS: Record<string, number> = { g: 1000, mg: 1 };

/** The words of a name or a query that a search goes by: no numbers, and no units after them. */
export function nameWords(text: string): string[] {
    const isNumber = (word = ''): boolean => /^\d/.test(word);
    return wordsOf(text).filter(
        (word, at, all) => !isNumber(word) && !(UNIT_WORD.test(word) && isNumber(all[at - 1])),
    );
}

export function queryWords(typed: string): string[] {
    return nameWords(typed.slice(0, LONGEST_QUERY)).slice(0, MOST_WORDS);
}

interface Quantity {
    amount: number | null;
    unit?: string;
}

function quantitiesIn(text: string): Quantity[] {
    return [...simplify(text).matchAll(STRENGTH)].map(([, digits = '', unit]) => ({
        amount: parseAmount(digits),
        unit,
    }));
}

function inMilligrams({ amount, unit = '' }: Quantity): string {
    const factor = /^(mc|μ|u|mi)/.test(unit) ? 0.001 : MILLIGRAMS[unit];
    return factor ? ((amount ?? 0) * factor).toPrecision(6) : `${amount} ${unit}`;
}

/** The one strength of a label that was typed after its name, as in "bisoprolol 2,5". */
export function typedStrength(typed: string, strengths: string[]): string | null {
    const wanted = quantitiesIn(typed).pop();
    if (!wanted?.amount) return null;
    const fitting = strengths.filter((strength) => {
        const [offered] = quantitiesIn(strength);
        if (!offered) return false;
        return wanted.unit && offered.unit
            ? inMilligrams(offered) === inMilligrams(wanted)
            : offered.amount === wanted.amount;
    });
    return fitting.length === 1 ? (fitting[0] ?? null) : null;
}
