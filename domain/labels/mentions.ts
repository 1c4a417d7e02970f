import type { Label, MedicineFacts, Sections } from './label';
import { phraseOf, wordsOf } from './words';

/** Not the stops of "e.g." or "St. John's wort". */
const SENTENCE_END = /((?:\b(?!St\.)\w{2,}|[)\]% ])\.)\s+(?=[A-Z])/g;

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
    /\b(avoid|caution|contraindicated|monitor|although|however|not recommended|(do|should) not (use|take|be))/;

/** Anything shorter is a heading or a table cell, which says nothing either way. */
const FEWEST_WORDS = 6;

interface Sentence {
    text: string;
    /** Its words, with a space at each end. */
    words: string;
    kind: 'warning' | 'reassurance' | 'heading';
}

function sentenceOf(text: string): Sentence {
    const all = wordsOf(text);
    const words = ` ${all.join(' ')} `;
    if (WARNS.test(words)) return { text, words, kind: 'warning' };
    if (REASSURES.test(words)) return { text, words, kind: 'reassurance' };
    return { text, words, kind: all.length < FEWEST_WORDS ? 'heading' : 'warning' };
}

function sentencesOf(paragraphs: string[]): Sentence[] {
    return paragraphs
        .flatMap((paragraph) => paragraph.replace(SENTENCE_END, '$1\n').split('\n'))
        .map((text) => sentenceOf(text.replace(/^• /, '')));
}

/** A heading that names the medicine counts too, unless the text goes on to clear it. */
function warningOf(knownAs: string[], sentences: Sentence[]): string | undefined {
    const spellings = knownAs.map(phraseOf).flatMap((name) => [` ${name} `, ` ${name}s `]);
    const naming = sentences.filter(({ words }) => spellings.some((name) => words.includes(name)));
    const first = (wanted: Sentence['kind']): string | undefined =>
        naming.find(({ kind }) => kind === wanted)?.text;
    return first('warning') ?? (first('reassurance') ? undefined : first('heading'));
}

/** A label is searched for each other medicine, and again at each key typed in the editor. */
const alreadySplit = new WeakMap<Sections, Sentence[]>();

/** The sentence in which an official label warns of another medicine, if it does. */
export function findMention(label: Label, other: MedicineFacts): string | undefined {
    const { sections } = label;
    // Labels of medicines sold without a prescription name the others among their warnings.
    const paragraphs = sections.interactions.length ? sections.interactions : sections.precautions;
    const sentences = alreadySplit.get(sections) ?? sentencesOf(paragraphs);
    alreadySplit.set(sections, sentences);
    // A label that names its own class is speaking of itself.
    return warningOf(
        other.knownAs.filter((name) => !label.knownAs.includes(name)),
        sentences,
    );
}
