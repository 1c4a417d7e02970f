import type { Lexicon } from './names/lexicon';
import { type Part, partsOf } from './names/parts';
import type { NameReading, ReadName } from './names/readName';
import { isNumber } from './names/tokens';
import { LONGEST_QUERY } from './query';
import { indexNames, type LabelMatch, onePerLabel } from './search';
import type { Entry } from './vocabulary';
import { phraseOf } from './words';

function namesOf({ names, brands, sharedNames = [] }: Entry): string[] {
    return [...names, ...brands, ...sharedNames];
}

/** The common medicines are those with a leaflet and many brands. */
const popularityOf = (entry: Entry): number => namesOf(entry).length + (entry.leaflet ? 100 : 0);

const isCombination = ({ label }: LabelMatch<Entry>): boolean => label.ingredients.length > 1;

function tellingText(parts: Part[]): string {
    return parts
        .filter(({ kind }) => kind === 'medicine' || kind === 'unknown' || kind === 'misleading')
        .map((part) => part.text)
        .join(' ');
}

/** A text without its salts, forms, makers and other words that tell no medicine from another. */
export function tellingWords(text: string, lexicon: Lexicon): string {
    return tellingText(partsOf(text.slice(0, LONGEST_QUERY), lexicon));
}

export function createVocabularySearch(
    entries: Entry[],
    lexicon: Lexicon,
    read: ReadName,
): (typed: string) => LabelMatch<Entry>[] {
    const listed = new Set(entries);
    const index = indexNames(
        [...entries].sort((one, other) => popularityOf(other) - popularityOf(one)),
        namesOf,
    );

    /** The one medicine that a text names, under the name that was typed for it. */
    function named(
        typed: string,
        { found, unknownWords, couldBe }: NameReading,
    ): LabelMatch<Entry>[] {
        const [label] = found;
        if (!label || found.length > 1 || couldBe.length || !listed.has(label)) return [];
        const phrase = ` ${phraseOf(typed)} `;
        const [name = label.title] = [label.title, ...namesOf(label)]
            .filter((one) => phrase.includes(` ${phraseOf(one)} `))
            .sort((one, other) => other.length - one.length);
        return [{ label, name, near: unknownWords.length > 0 }];
    }

    return (text) => {
        const typed = text.slice(0, LONGEST_QUERY);
        const reading = read(typed);
        const own = named(typed, reading);
        // Someone who typed "Diovan 160/12.5" or "Ramipril comp" must not be led to the plain medicine.
        const hasTwoStrengths = reading.found.length > 0 && reading.unknownWords.some(isNumber);
        const sure = [...own.filter(({ near }) => !near), ...index.beginning(typed)];
        if (sure.length) return onePerLabel(hasTwoStrengths ? sure.filter(isCombination) : sure);

        const parts = partsOf(typed, lexicon);
        const isCombined = hasTwoStrengths || parts.some(({ kind }) => kind === 'joiner');
        return onePerLabel([...index.alike(tellingText(parts)), ...own]).filter(
            (match) => !isCombined || isCombination(match),
        );
    };
}
