import { phraseAt } from './directions/scan';
import { fold, type Term, termsOf, tidy } from './directions/terms';

const anyOf = (...wordings: string[]): RegExp => new RegExp(`\\b(${wordings.join('|')})`);
const plain = (typed: string): string => fold(tidy(typed));

/** "Do not stop" says the opposite. */
const NOT_TAKEN = anyOf(
    '(?<!(not|never|n.t) )(stop|discontinu|omit)|ceased?\\b|withh?[eo]ld|h[eo]ld\\b|paus|avoid|no longer',
    '(not?|never|don.t)( to)?( be)? (tak|us|tom|continu|giv|restart)|cancel|withdraw|finished|completed',
    'previo|former|(old|past|prior) (med|drug)|(pre)?admission|inpatient med|given (in|during|while)',
    'allerg(y|ies|ic|ien?)\\b(?! relief)|intoleran|adverse|adrs?\\b|sensitivit|contraindic',
    'suspen[ds](?!ion\\b)|retira|evitar|dej(e|ar) de|alergi',
    'abgesetzt|absetzen|beendet|nicht\\b|unvertraglich|aufnahme|vormedikation|bisherig',
);

const MEDICINES =
    '[a-z]*medi[ck]\\w*|meds|drugs?|prescri\\w*|treatments?|tto|tratamiento|farmacos?|arznei\\w*|wirkstoff|therapie';
const STILL_TAKEN =
    'new|current|regular|daily|(dis|un)?cha[nr]ged?|continued?|start(ed)?|keep|alta|actual|nuev[oa]s?|continuar|mantener|neue?|aktuelle|weiter|entlassung';
const COLUMNS = 'name|dose|dosis|strength|frequency|route|reason|motivo|starke|grund';
const SMALL_WORDS =
    'your?|which|have|how|my|the|these|other|of|on|at|to|and|with|no|list|take|taking|al|de|bei|zur';

const HEADING_WORD = anyOf(`(${MEDICINES}|discharge|name)\\b`);
const NEUTRAL_WORDS = new RegExp(`\\b(${MEDICINES}|${STILL_TAKEN}|${SMALL_WORDS})\\b`, 'g');
const COLUMN_WORDS = new RegExp(`\\b(${MEDICINES}|${COLUMNS})\\b`, 'g');
const ABOUT_SEVERAL = anyOf(
    '(medicines|medications?|meds|drugs|these|following)\\b|medika|medicac',
);
const OTHER_TIME = anyOf(
    '(re)?start\\w* (in|on|from|after|when|next)\\b(?! hospital)|later|tomorrow|from (next|\\d)|ask your|until|only|if\\b|(?<!take.)home med',
);

/** Whether the words say that a medicine is not, or no longer, to be taken. */
export function saysNotTaken(typed: string): boolean {
    return NOT_TAKEN.test(plain(typed));
}

export function hasHeadingWord(typed: string): boolean {
    return HEADING_WORD.test(plain(typed));
}

/** "New medicines", "Continue taking:". Column names, or any other word, make it something else. */
export function opensCurrentList(typed: string): boolean {
    const words = plain(typed).replace(/(do not|never|don.t) stop|not changed/, 'keep');
    return (
        !saysNotTaken(typed) &&
        anyOf(`(${MEDICINES}|${STILL_TAKEN})\\b`).test(words) &&
        !/[a-z]/.test(words.replace(NEUTRAL_WORDS, ''))
    );
}

/** "Drug, dose, frequency" */
export function namesColumns(typed: string): boolean {
    return !/[a-z]/.test(plain(typed).replace(COLUMN_WORDS, ''));
}

/** Whether it can only be about what follows it, and not about the line above. */
export function looksAhead(typed: string): boolean {
    const words = plain(typed);
    if (/\b(this (medic|drug|tablet)|above)/.test(words)) return false;
    return (
        words.endsWith(':') ||
        ABOUT_SEVERAL.test(words) ||
        namesColumns(typed) ||
        opensCurrentList(typed)
    );
}

/** Whatever is known in a text, skipping the words that are not. */
export function termsAnywhere(text: string): Term[] {
    const typed = tidy(text);
    const folded = fold(typed);
    return [...folded.slice(0, 200).matchAll(/\w+/g)].flatMap(
        ({ index }) => phraseAt(typed, folded, index)?.terms ?? [],
    );
}

const TIMING: Term['kind'][] = [
    'asNeeded',
    'time',
    'timesADay',
    'timesAWeek',
    'weekdays',
    'everyMonths',
    'forDays',
];

/** "When needed:", "Evening", "Start in 2 weeks". A letter's own date and time say no such thing. */
export function saysWhen(typed: string): boolean {
    const terms = /\b\d{4}\b/.test(typed) ? [] : termsAnywhere(typed);
    const [days] = termsOf(terms, 'everyDays');
    return (
        OTHER_TIME.test(plain(typed)) ||
        terms.some(({ kind }) => TIMING.includes(kind)) ||
        // "Daily medicines" says nothing new, where "Take one daily" does.
        (days !== undefined && (days.count > 1 || termsOf(terms, 'amount').length > 0))
    );
}

/** "When required medicines:" as the directions "When required". */
export function asDirections(heading: string): string {
    return heading.replace(new RegExp(`\\b(${MEDICINES}|only)\\b`, 'gi'), '');
}
