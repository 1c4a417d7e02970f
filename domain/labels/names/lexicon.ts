import type { Entry, Vocabulary, WordList } from '../vocabulary';
import { levelled, spellingKey } from './spelling';
import { tokensOf } from './tokens';

/** A name has several entries only when it can mean any of them. */
export type Meaning = { kind: 'medicine'; entries: Entry[] } | Omit<WordList, 'words'>;

/** What these simplified words mean when taken together, if anything. */
export type Lexicon = (words: string[]) => Meaning | undefined;

export function createLexicon({ entries, wordLists }: Vocabulary): Lexicon {
    const exact = new Map<string, Meaning>();
    const anySpelling = new Map<string, Meaning>();

    function add(name: string, meaning: Meaning, isGeneric: boolean): void {
        const words = tokensOf(name).map(({ word }) => word);
        exact.set(words.join(' '), meaning);
        if (isGeneric) anySpelling.set(spellingKey(words.map(levelled)), meaning);
    }

    for (const { words, ...meaning } of wordLists) {
        for (const word of words) add(word, meaning, meaning.kind === 'salt');
    }
    for (const entry of entries) {
        const meaning: Meaning = { kind: 'medicine', entries: [entry] };
        for (const name of [entry.title, ...entry.names]) add(name, meaning, true);
        for (const name of entry.brands) add(name, meaning, false);
        for (const name of entry.sharedNames ?? []) {
            const sharers = entries.filter(({ sharedNames }) => sharedNames?.includes(name));
            add(name, { kind: 'medicine', entries: sharers }, false);
        }
    }

    return (words) =>
        exact.get(words.join(' ')) ?? anySpelling.get(spellingKey(words.map(levelled)));
}
