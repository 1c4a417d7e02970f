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

/** German writes a medicine and its salt or form as one word: Metoprololsuccinat, Folsäure. */
function piecesOf(word: string, lexicon: Lexicon): string[] | undefined {
    if (lexicon.lookUp([word])) return [word];
    if (word.length > LONGEST_COMPOUND) return undefined;
    const acid = [word.replace(/sae?ure$/, 'ic'), 'acid'];
    if (acid[0] !== word && lexicon.lookUp(acid)) return acid;
    for (let at = word.length - SHORTEST_PIECE; at >= SHORTEST_PIECE; at -= 1) {
        const [head, tail] = [word.slice(0, at), word.slice(at)];
        if (lexicon.lookUp([head, tail])?.kind === 'medicine') return [head, tail];
        const kind = lexicon.lookUp([head])?.kind;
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
    const meaning = lexicon.lookUp(words);
    const [before, last] = tokens.slice(-2);
    if (meaning?.kind !== 'medicine' || !before || !last || !isNumber(last.word)) return meaning;

    const standsApart = /^\s+$/.test(text.slice(before.end, last.start));
    const shorter = standsApart ? lexicon.lookUp(words.slice(0, -1)) : undefined;
    if (shorter?.kind !== 'medicine' || shorter === meaning) return meaning;
    if (MEASURES.test(next)) return undefined;
    if (!COUNTS.test(next)) return meaning;
    return { kind: 'medicine', entries: [...shorter.entries, ...meaning.entries] };
}

/** The longest run of tokens from the first that means something, or else the first alone. */
function firstPart(text: string, tokens: Token[], lexicon: Lexicon): Part {
    const firstStandalone = tokens.findIndex(({ word }) => !lexicon.joinsOthers(word));
    const run = tokens.slice(
        0,
        firstStandalone < 0 ? MOST_WORDS_IN_A_NAME : Math.max(firstStandalone, 1),
    );
    const read = (): Meaning | undefined =>
        meaningOf(text, run, tokens[run.length]?.word ?? '', lexicon);
    let meaning = read();
    while (!meaning && run.length > 1) {
        run.pop();
        meaning = read();
    }
    const start = run[0]?.start ?? 0;
    const words = run.map(({ word }) => word);
    return {
        words,
        start,
        text: text.slice(start, run.at(-1)?.end),
        ...(meaning ?? lexicon.complete(words.join()) ?? { kind: 'unknown' }),
    };
}

/** Divides a text into the longest phrases that mean something. Numbers are left out. */
export function partsOf(text: string, lexicon: Lexicon): Part[] {
    const tokens = tokensOf(text).flatMap(
        (token) => piecesOf(token.word, lexicon)?.map((word) => ({ ...token, word })) ?? token,
    );
    const parts: Part[] = [];
    for (let at = 0; at < tokens.length;) {
        const part = firstPart(text, tokens.slice(at, at + MOST_WORDS_IN_A_NAME + 1), lexicon);
        if (part.kind !== 'unknown' || !isNumber(part.text)) parts.push(part);
        at += part.words.length;
    }
    return parts;
}
