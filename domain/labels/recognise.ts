import type { LabelFacts } from './label';
import { distinct, phraseOf, wordsOf } from './words';

/** Supplements in their own right, but also the salts of other medicines. */
export const MINERALS = ['calcium', 'magnesium', 'potassium'];

const BETWEEN_MEDICINES = /[/+&,;]|\b(?:and|with|plus)\b/i;
const MOST_WORDS_IN_A_NAME = 5;

/** Phrases that hold a medicine's name and mean something else: 5-ASA is mesalazine. */
const NOT_THE_MEDICINE =
    /\b(5-asa|non[ -]aspirin|(aspirin|iron)[ -]free|calcium[ -](channel|blocker|antagonist)|potassium[ -]sparing|nitro[ -]furan)/gi;

/** The labels whose names stand in a text, as whole words and spelled right. */
export type Recognise = (text: string) => LabelFacts[];

/** A mineral is meant as a supplement only where it comes first: "losartan potassium" is none. */
function leadingWords(text: string): (string | undefined)[] {
    return text.split(BETWEEN_MEDICINES).map((part) => wordsOf(part)[0]);
}

export function createRecogniser(labels: LabelFacts[]): Recognise {
    const byName = new Map(
        labels.flatMap((label) =>
            [label.title, ...label.names].map((name) => [phraseOf(name), label] as const),
        ),
    );

    /** The longest wins, so that "Voltaren gel" is not taken for the tablets. */
    function nameAt(words: string[], start: number): string[] {
        const name = words.slice(start, start + MOST_WORDS_IN_A_NAME);
        while (name.length > 1 && !byName.has(name.join(' '))) name.pop();
        return name;
    }

    return (typed) => {
        const text = typed.replace(NOT_THE_MEDICINE, ' ');
        const words = wordsOf(text);
        const found: LabelFacts[] = [];
        for (let start = 0; start < words.length;) {
            const name = nameAt(words, start);
            const phrase = name.join(' ');
            const label = byName.get(phrase);
            const isSalt = MINERALS.includes(phrase) && !leadingWords(text).includes(phrase);
            if (label && !isSalt) found.push(label);
            start += name.length;
        }
        return distinct(found);
    };
}
