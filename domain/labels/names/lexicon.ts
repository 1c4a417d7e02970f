import type { Entry, Vocabulary, WordList } from '../vocabulary';
import { normalizeSpelling, spellingKey } from './spelling';
import { tokensOf } from './tokens';

/** A name has several entries only when it can mean any of them. */
export type Meaning = { kind: 'medicine'; entries: Entry[] } | Omit<WordList, 'words'>;

/** All take simplified words. */
export interface Lexicon {
    /** What they mean when taken together, if anything. */
    lookUp: (words: string[]) => Meaning | undefined;
    /** False for a word that is in no phrase, and so can be looked up alone. */
    joinsOthers: (word: string) => boolean;
    /** What a word means that a pharmacy's label has cut short, as it does "Spironol". */
    complete: (word: string) => Meaning | undefined;
}

/** Anything shorter begins too many names that the vocabulary lacks. */
const SHORTEST_ABBREVIATION = 7;

/** Most names are one plain word, and thousands are read as the app starts. */
function wordsIn(name: string): string[] {
    return /^[a-z]+$/i.test(name) ? [name.toLowerCase()] : tokensOf(name).map(({ word }) => word);
}

export function createLexicon({ entries, wordLists }: Vocabulary): Lexicon {
    const exact = new Map<string, Meaning>();
    const anySpelling = new Map<string, Meaning>();
    const inPhrases = new Set<string>();
    const byStart = new Map<string, { word: string; meaning?: Meaning }[]>();

    function add(name: string, meaning: Meaning, isGeneric: boolean): void {
        const words = wordsIn(name);
        const spellings = isGeneric ? words.map(normalizeSpelling) : [];
        exact.set(words.join(' '), meaning);
        if (isGeneric) anySpelling.set(spellingKey(spellings), meaning);
        if (words.length > 1) for (const word of [...words, ...spellings]) inPhrases.add(word);
        // Brands are often alike, so they are never completed, and keep other words from being so.
        else addStart(words.join(), isGeneric || meaning.kind !== 'medicine' ? meaning : undefined);
    }

    function addStart(word: string, meaning?: Meaning): void {
        if (word.length <= SHORTEST_ABBREVIATION) return;
        const start = word.slice(0, SHORTEST_ABBREVIATION);
        byStart.set(start, [...(byStart.get(start) ?? []), { word, meaning }]);
    }

    function complete(short: string): Meaning | undefined {
        const alike = byStart.get(short.slice(0, SHORTEST_ABBREVIATION)) ?? [];
        const [first, ...others] = alike.filter(({ word }) => word.startsWith(short));
        return others.every(({ meaning }) => meaning === first?.meaning)
            ? first?.meaning
            : undefined;
    }

    for (const { words, ...meaning } of wordLists) {
        for (const word of words) add(word, meaning, meaning.kind === 'salt');
    }
    const sharers = new Map<string, Entry[]>();
    for (const entry of entries) {
        const meaning: Meaning = { kind: 'medicine', entries: [entry] };
        for (const name of [entry.title, ...entry.names]) add(name, meaning, true);
        for (const name of entry.brands) add(name, meaning, false);
        for (const name of entry.sharedNames ?? []) {
            sharers.set(name, [...(sharers.get(name) ?? []), entry]);
        }
    }
    for (const [name, all] of sharers) add(name, { kind: 'medicine', entries: all }, false);

    return {
        lookUp: (words) =>
            exact.get(words.join(' ')) ??
            anySpelling.get(spellingKey(words.map(normalizeSpelling))),
        complete,
        joinsOthers: (word) => inPhrases.has(word) || inPhrases.has(normalizeSpelling(word)),
    };
}
