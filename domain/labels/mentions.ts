import type { Sections } from './label';
import { phraseOf } from './words';

const SENTENCE_END = /([^.]{3}\.)\s+(?=[A-Z])/g;

/** How labels say that two medicines do not interact. */
const REASSURES = new RegExp(
    [
        '\\b(no|not|nor|neither|none|without)\\b( \\w+){0,6} (interact|effect|affect|alter|chang|influenc|impact|potentiat|differen|adjustment)',
        '\\b(did|does|do) not( \\w+){0,2} (increase|decrease|inhibit|reduce|prolong|interfere)',
        '\\b(unaffected|unchanged|unaltered|well tolerated|not clinically)\\b',
        '\\b(can|may) be (co ?administered|administered|used|given) with\\b',
    ].join('|'),
);

/** A sentence that reassures and warns at once counts as a warning. */
const WARNS =
    /\b(avoid|caution|contraindicated|monitor|not recommended|(do|should) not (use|take|be))/;

export interface Sentence {
    text: string;
    /** Its words, with a space at each end. */
    words: string;
}

/** Leaves out the sentences that only say there is no interaction. */
export function warningSentences(paragraphs: string[]): Sentence[] {
    return paragraphs
        .flatMap((paragraph) => paragraph.replace(SENTENCE_END, '$1\n').split('\n'))
        .map((text) => ({ text, words: ` ${phraseOf(text)} ` }))
        .filter(({ words }) => WARNS.test(words) || !REASSURES.test(words));
}

export function sentencesNaming(sentences: Sentence[], knownAs: string[]): string[] {
    const spellings = knownAs.map(phraseOf).flatMap((name) => [` ${name} `, ` ${name}s `]);
    return sentences
        .filter(({ words }) => spellings.some((spelling) => words.includes(spelling)))
        .map(({ text }) => text);
}

/** A label is searched for each other medicine, and again at each key typed in the editor. */
const alreadySplit = new WeakMap<Sections, Sentence[]>();

/** The sentence in which an official label warns of a medicine, if it does. */
export function findMention(sections: Sections, knownAs: string[]): string | undefined {
    // Labels of medicines sold without a prescription name the others among their warnings.
    const paragraphs = sections.interactions.length ? sections.interactions : sections.precautions;
    const sentences = alreadySplit.get(sections) ?? warningSentences(paragraphs);
    alreadySplit.set(sections, sentences);
    return sentencesNaming(sentences, knownAs)[0];
}
