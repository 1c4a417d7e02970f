import { AMOUNT_PHRASES } from './amountPhrases';
import { DAY_PHRASES } from './dayPhrases';
import { END_PHRASES } from './endPhrases';
import { OTHER_PHRASES } from './otherPhrases';
import { fold, matchAt, type Term, tidy } from './terms';
import { TIME_PHRASES } from './timePhrases';

/** Of two that match the same words, the earlier is meant. */
const PHRASES = [
    ...AMOUNT_PHRASES,
    ...TIME_PHRASES,
    ...DAY_PHRASES,
    ...END_PHRASES,
    ...OTHER_PHRASES,
];

/** No label's directions are longer. */
const LONGEST_DIRECTIONS = 400;

/** The longest known phrase that begins at `at`. Its `terms` are `null` if it has two meanings. */
export function phraseAt(
    typed: string,
    folded: string,
    at: number,
): { length: number; terms: Term[] | null } | undefined {
    const [longest] = PHRASES.flatMap(({ pattern, meaning }) => {
        const [words, ...groups] = matchAt(pattern, folded, at) ?? [];
        return words ? { length: words.length, groups, meaning } : [];
    }).sort((a, b) => b.length - a.length);
    if (!longest) return undefined;
    const { length, groups, meaning } = longest;
    return { length, terms: meaning(groups, typed.slice(at, at + length)) };
}

/** What a text says, phrase by phrase. One unknown word gives `null`. */
export function scan(text: string): Term[] | null {
    if (text.length > LONGEST_DIRECTIONS) return null;
    const typed = tidy(text);
    const folded = fold(typed);
    const terms: Term[] = [];
    for (let at = 0; at < typed.length; at += Number(typed[at] === ' ')) {
        const found = phraseAt(typed, folded, at);
        if (!found?.terms) return null;
        terms.push(...found.terms);
        at += found.length;
    }
    return terms;
}
