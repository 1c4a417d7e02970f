import type { Composition, Entry } from '../vocabulary';
import { distinct } from '../words';
import type { Part } from './parts';

const AMOUNT = String.raw`[\d.,]{0,8}\d`;
const UNIT = String.raw`(\s?(mg|mcg|[µμ]g))?`;
const NO_OTHER_MEASURE = String.raw`(?![\d.,]*\s?(ml|g|h|hrs?|hours?|horas|days|times|tablets?|a)\b)`;

/** Such as "160/12.5 mg" and "160-12.5 mg", but not "40 mg/5 ml" or "100-1A Pharma". */
const SEVERAL_STRENGTHS = new RegExp(
    String.raw`${AMOUNT}${UNIT}((\s?/\s?|-)${AMOUNT}${NO_OTHER_MEASURE}${UNIT})+`,
    'gi',
);
/** Half a tablet, one or two, or the tablets for morning, noon and evening. */
const COUNT = /^([13]\/[24]|1-2|([0-2]|0[.,]5|1\/2)(-([0-2]|0[.,]5|1\/2)){2,3})$/;

const entryOf = (part: Part | undefined): Entry | undefined =>
    part?.kind === 'medicine' ? part.entries[0] : undefined;

/** "Plus", "comp" and "and" promise a further medicine. One has to follow, before the next of them. */
function isBrokenPromise(parts: Part[], at: number): boolean {
    const after = parts.slice(at + 1).find(({ kind }) => kind === 'medicine' || kind === 'joiner');
    const isLeftToUnknown = parts[at + 1]?.kind === 'unknown';
    const before = parts.slice(0, at).findLast(entryOf);
    return !isLeftToUnknown && (!entryOf(after) || entryOf(after) === entryOf(before));
}

/** "Water tablet" describes furosemide. Beside ramipril, it is a second medicine. */
function describesAny(classes: string[], found: Entry[]): boolean {
    return found.some((entry) => classes.some((name) => entry.classes.includes(name)));
}

/** Only blood pressure medicines are sold with HCT. Beside another, it may be a slip for HCl. */
function isStrayHct(part: Part, found: Entry[]): boolean {
    return (
        /^hct$/i.test(part.text) &&
        found.some(({ classes }) => !classes.includes('antihypertensive'))
    );
}

/** Two strengths mean two ingredients, except in a mixed insulin. */
export function spareStrengths(text: string, found: Composition[]): string[] {
    if (found.some(({ classes }) => classes.includes('insulins'))) return [];
    const ingredients = distinct(found.flatMap((entry) => entry.ingredients));
    return (text.match(SEVERAL_STRENGTHS) ?? []).filter(
        (strengths) =>
            !COUNT.test(strengths) && strengths.split(/[/-]/).length > ingredients.length,
    );
}

/** Whatever in a name could stand for an ingredient other than those found, as it was typed. */
export function unexplainedWords(text: string, parts: Part[], found: Entry[]): string[] {
    const unexplained = parts.filter((part, at) => {
        if (part.kind === 'unknown' || part.kind === 'misleading') return true;
        if (part.kind === 'joiner') return isBrokenPromise(parts, at);
        if (part.kind === 'class') return !describesAny(part.meant, found);
        return isStrayHct(part, found);
    });
    return distinct([...unexplained.map((part) => part.text), ...spareStrengths(text, found)]);
}
