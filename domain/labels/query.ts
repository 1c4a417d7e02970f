import { simplify, wordsOf } from './words';

export const LONGEST_QUERY = 200;
const MOST_WORDS = 6;

/** Such as "2,5" or "49/51 mg", but not the 3 of "D3". */
const STRENGTH = /(?:^|\s|[a-z]{4})([\d.,/]*\d)\s*(mg|mcg|μg|ug|microgram|g|iu|meq|%)?/g;
const UNIT_WORD = /^(mg|mcg|ug|micrograms?|g|ml|iu|meq)$/;
const MILLIGRAMS: Record<string, number> = {
    g: 1000,
    mg: 1,
    mcg: 0.001,
    μg: 0.001,
    ug: 0.001,
    microgram: 0.001,
};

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

interface Strength {
    /** One for each ingredient. */
    amounts: number[];
    unit?: string;
}

export function strengthsIn(text: string): Strength[] {
    return [...simplify(text).matchAll(STRENGTH)].map(([, digits = '', unit]) => ({
        // Always decimals, as in carvedilol 3.125. Read so, a thousand fits no strength on offer.
        amounts: digits.split('/').map((amount) => Number(amount.replace(',', '.'))),
        unit,
    }));
}

export const milligramsIn = (unit = ''): number => MILLIGRAMS[unit] ?? NaN;

/** Without a unit, only the very numbers on the pack fit. */
function fits(wanted: Strength, offered: Strength): boolean {
    const isSameUnit = !wanted.unit || wanted.unit === offered.unit;
    const factor = isSameUnit ? 1 : milligramsIn(wanted.unit) / milligramsIn(offered.unit);
    return wanted.amounts.every(
        (amount, at) => Number((amount * factor).toPrecision(9)) === offered.amounts[at],
    );
}

/** The one strength of a label that was typed with its name, as in "bisoprolol 2,5". */
export function typedStrength(typed: string, strengths: string[]): string | null {
    const [wanted, ...others] = strengthsIn(typed);
    if (!wanted || others.length) return null;
    const [fitting = null, ...rivals] = strengths.filter((strength) => {
        const [offered] = strengthsIn(strength);
        return offered && fits(wanted, offered);
    });
    return rivals.length ? null : fitting;
}
