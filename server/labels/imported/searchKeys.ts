import { nameWords } from 'domain/labels/query';
import { distinct } from 'domain/labels/words';

/** Fewer letters would match too much of a full DailyMed release to be of use. */
export const SHORTEST_KEY = 3;
const SHORTEST_WITH_A_SLIP = 5;
const LONGEST_WORD = 30;
const MOST_WORDS = 24;

const startsOf = (word: string): string[] =>
    Array.from(word, (_, index) => word.slice(0, index + 1)).slice(SHORTEST_KEY - 1);

/**
 * The word, and the word without each of its letters. Two words that differ by one added, dropped,
 * changed or swapped letter have such a key in common, so a plain index finds near matches.
 */
export function slipKeys(word: string): string[] {
    if (word.length < SHORTEST_WITH_A_SLIP || word.length > LONGEST_WORD) return [];
    const shortened = Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1));
    return [word, ...shortened].map((key) => `~${key}`);
}

export function searchKeys(names: string[]): string[] {
    const words = distinct(names.flatMap(nameWords)).slice(0, MOST_WORDS);
    return distinct(
        words.flatMap((word) => [...startsOf(word.slice(0, LONGEST_WORD)), ...slipKeys(word)]),
    );
}
