import type { Lexicon, Meaning } from './lexicon';
import { isNumber, type Token, tokensOf } from './tokens';

const MOST_WORDS_IN_A_NAME = 6;
const SHORTEST_PIECE = 4;
const LONGEST_COMPOUND = 40;

/** After a number, these show that it is an amount, and those that it may be one. */
const MEASURES = /^(\d+|times|x|mg|g|ml|h|hours|hourly|veces|mal)$/;
const COUNTS = /^(tablets|tabs|caplets|capsules|caps|pills|a|per|daily)$/;

/** One or more words of a name that mean one thing, with their text as it was typed. */
export type Part = (Meaning | { kind: 'unknown' }) & {
    words: string[];
    text: string;
    start: number;
};

/** German writes a medicine and its salt or form as one word: Metoprololsuccinat. */
function piecesOf(word: string, lexicon: Lexicon): string[] | undefined {
    if (lexicon([word])) return [word];
    if (word.length > LONGEST_COMPOUND) return undefined;
    for (let at = word.length - SHORTEST_PIECE; at >= SHORTEST_PIECE; at -= 1) {
        const [head, tail] = [word.slice(0, at), word.slice(at)];
        if (lexicon([head, tail])?.kind === 'medicine') return [head, tail];
        const kind = lexicon([head])?.kind;
        const rest = (kind === 'medicine' || kind === 'salt') && piecesOf(tail, lexicon);
        if (rest) return [head, ...rest];
    }
    return undefined;
}

/** "Tylenol 3" holds codeine, "Tylenol 3 times a day" does not, and "Tylenol 3 tablets" may. */
function meaningOf(
    text: string,
    tokens: Token[],
    next: string,
    lexicon: Lexicon,
): Meaning | undefined {
    const words = tokens.map(({ word }) => word);
    const meaning = lexicon(words);
    const [before, last] = tokens.slice(-2);
    if (meaning?.kind !== 'medicine' || !before || !last || !isNumber(last.word)) return meaning;

    const standsApart = /^\s+$/.test(text.slice(before.end, last.start));
    const shorter = standsApart ? lexicon(words.slice(0, -1)) : undefined;
    if (shorter?.kind !== 'medicine' || shorter === meaning) return meaning;
    if (MEASURES.test(next)) return undefined;
    if (!COUNTS.test(next)) return meaning;
    return { kind: 'medicine', entries: [...shorter.entries, ...meaning.entries] };
}

/** Divides a text into the longest phrases that mean something. Numbers are left out. */
export function partsOf(text: string, lexicon: Lexicon): Part[] {
    const tokens = tokensOf(text).flatMap((token) =>
        (piecesOf(token.word, lexicon) ?? [token.word]).map((word) => ({ ...token, word })),
    );
    const parts: Part[] = [];
    let taken = 0;
    for (const [at, { word, start }] of tokens.entries()) {
        if (at < taken) continue;
        let meaning: Meaning | undefined;
        taken = Math.min(at + MOST_WORDS_IN_A_NAME, tokens.length) + 1;
        while (!meaning && taken > at + 1) {
            taken -= 1;
            meaning = meaningOf(text, tokens.slice(at, taken), tokens[taken]?.word ?? '', lexicon);
        }
        if (!meaning && isNumber(word)) continue;
        const words = tokens.slice(at, taken).map((token) => token.word);
        const typed = text.slice(start, tokens[taken - 1]?.end);
        parts.push({ ...(meaning ?? { kind: 'unknown' }), words, text: typed, start });
    }
    return parts;
}
