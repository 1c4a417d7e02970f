import { AMOUNT_PHRASES } from './amountPhrases';
import { DAY_PHRASES } from './dayPhrases';
import { OTHER_PHRASES } from './otherPhrases';
import { fold, matchAt, type Term, tidy } from './terms';
import { TIME_PHRASES } from './timePhrases';

/** Of two that match the same words, the earlier is meant. */
const PHRASES = [...AMOUNT_PHRASES, ...TIME_PHRASES, ...DAY_PHRASES, ...OTHER_PHRASES];

/** No label's directions are longer. */
export const LONGEST_DIRECTIONS = 400;

/** What a text says, taking the longest known phrase at each place. One unknown word gives `null`. */
export function scan(text: string): Term[] | null {
    if (text.length > LONGEST_DIRECTIONS) return null;
    const typed = tidy(text);
    const folded = fold(typed);
    const terms: Term[] = [];
    for (let at = 0; at < typed.length; at += Number(typed[at] === ' ')) {
        const [longest] = PHRASES.flatMap(({ pattern, meaning }) => {
            const [words, ...groups] = matchAt(pattern, folded, at) ?? [];
            return words ? { length: words.length, groups, meaning } : [];
        }).sort((a, b) => b.length - a.length);
        const meant = longest?.meaning(longest.groups, typed.slice(at, at + longest.length));
        if (!longest || !meant) return null;
        terms.push(...meant);
        at += longest.length;
    }
    return terms;
}
