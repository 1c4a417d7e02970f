import { z } from 'zod';

import { readDirections } from './directions/readDirections';
import { fold, tidy } from './directions/terms';
import { importError } from './errors';
import { splitLine } from './splitLine';

const MOST_LINES = 60;
const MOST_CHARACTERS = 12_000;

type NamesMedicine = (words: string) => boolean;

export interface ListEntry {
    /** Without its number or bullet, and with any lines that carry it on. */
    typed: string;
    isHeading: boolean;
    /** The heading above it, if that says that what follows is not to be taken. */
    notTakenUnder: string | null;
}

/** Rules, such as "-----", count as empty. */
function linesOf(text: string): string[] {
    return text.split(/[\n\r\u2028\u2029]+/).filter((line) => /[^\s!-/:-@[-`{-~•–—]/.test(line));
}

export const listText = z
    .string()
    .max(MOST_CHARACTERS, { error: importError('tooLong'), abort: true })
    .refine((text) => linesOf(text).length > 0, importError('empty'))
    .refine(
        (text) => linesOf(text).length <= MOST_LINES,
        importError('tooManyLines', { max: MOST_LINES }),
    );

/** "1.", "2)", "(a)", a bullet or a box, but not the start of "2.5 mg". Word's bullets are private characters. */
const MARKER =
    /^\s*(?:[-–—*•·●○◦▪■□☐✓➢>\uf0a7\uf0b7]+|o\t|[(#]?\d{1,2}(?:\.-|[.):](?!\d)|\t| - (?=\D))|\(?[a-z]\)|[a-z]\.(?=\s))\s*/i;
const BARE_NUMBER = /^\s*(\d{1,2}) +(?=\D)/;

const HEADING_WORD =
    /\b(medic|meds|drugs?|prescri|discharge|treatment|tto|tratamiento|farmaco|[a-z]*medika|arznei|wirkstoff|therapie|name\b)/;

/** Words that say a medicine is not, or no longer, to be taken. "Do not stop" says the opposite. */
export const NOT_TAKEN = new RegExp(
    `\\b(${[
        '(?<!(not|never|n.t) )(stop|discontinu)|ceased?\\b|withh?[eo]ld|h[eo]ld\\b|paus|avoid|no longer',
        '(not?|don.t)( to)?( be)? (tak|us|tom)|previo|(pre)?admission|allerg(y|ies|ic|ien?)\\b(?! relief)|intoleran',
        'suspen[ds](?!ion\\b)|retira|evitar|alergi|abgesetzt|absetzen|nicht\\b|unvertraglich|aufnahme|vormedikation',
    ].join('|')})`,
);

/** How the second half of a wrapped instruction begins. */
const GOES_ON =
    /^\(?(then|and|or|but|after|until|except|unless|if|increas|reduc|decreas|taper|titrat|follow|thereafter|wean|from|next|(day|week|dia|semana|tag|woche)s? \d+|review|luego|despues|y|hasta|excepto|dann|danach|ab|bis|und|au(ß|ss)er)(e|ing|ed)?\b/;

const startsSmall = (words = ''): boolean => /^[a-z(]/.test(words);

/** A number with no mark after it is numbering only where the lines count 1, 2, 3. */
function withoutMarkers(lines: string[]): { typed: string; isMarked: boolean }[] {
    const numbers = lines.flatMap((line) => BARE_NUMBER.exec(line)?.[1] ?? []);
    const isCounted =
        numbers.length > 1 && numbers.every((number, index) => Number(number) === index + 1);
    return lines.map((line) => {
        const marker = [MARKER, ...(isCounted ? [BARE_NUMBER] : [])].find((one) => one.test(line));
        return {
            typed: (marker ? line.replace(marker, '') : line).replace(/\s+/g, ' ').trim(),
            isMarked: Boolean(marker),
        };
    });
}

/** "ASS 100 mg 1-0-0; Ramipril 5 mg 1-0-0". It is parted only if each part is a whole prescription. */
function medicinesOnLine(line: string, namesMedicine: NamesMedicine): string[] {
    const parts = line.split(/(?:[;,]| ·) (?=\S)/);
    const isPrescription = (part: string): boolean => {
        const { name, strength, directions } = splitLine(part.replace(MARKER, ''));
        return strength !== '' && namesMedicine(name) && readDirections(directions) !== null;
    };
    return parts.length > 1 && !NOT_TAKEN.test(fold(line)) && parts.every(isPrescription)
        ? parts
        : [line];
}

/** `fragment` is directions without a medicine. `remark` is other words, or an unknown medicine. */
function kindOf(
    typed: string,
    namesMedicine: NamesMedicine,
): 'medicine' | 'heading' | 'fragment' | 'remark' {
    const words = fold(tidy(typed));
    const { name, strength } = splitLine(typed);
    if (GOES_ON.test(words)) return 'fragment';
    if (/^al+erg\w*:/.test(words)) return 'heading';
    if (strength || namesMedicine(name || typed)) return 'medicine';
    if (!name && /\d/.test(words)) return 'fragment';
    const isTitle =
        HEADING_WORD.test(words) || (NOT_TAKEN.test(words) && words.split(' ').length < 3);
    if (isTitle || typed.endsWith(':')) return 'heading';
    return name ? 'remark' : 'fragment';
}

/**
 * Parts a pasted list into medicines and headings. A line that only goes on from the one before is
 * joined to it, so that a taper over two lines cannot be read as its first.
 */
export function splitList(text: string, namesMedicine: NamesMedicine): ListEntry[] {
    const entries: ListEntry[] = [];
    let notTakenUnder: string | null = null;
    let lastWasMarked = false;
    const lines = linesOf(text).flatMap((line) => medicinesOnLine(line, namesMedicine));
    for (const { typed, isMarked } of withoutMarkers(lines).filter((line) => line.typed)) {
        const kind = kindOf(typed, namesMedicine);
        const saysNotTaken = NOT_TAKEN.test(fold(tidy(typed)));
        const last = entries.at(-1);
        // Other words are about the line above, unless they begin as an entry of the list does.
        const looksLikeEntry =
            isMarked || (!lastWasMarked && (!startsSmall(typed) || startsSmall(last?.typed)));
        const isAboutLast = kind === 'remark' && (!looksLikeEntry || saysNotTaken);
        if (last && !last.isHeading && (kind === 'fragment' || isAboutLast)) {
            last.typed += ` ${typed}`;
            continue;
        }

        // Above the first medicine, other words are a title, whatever they are.
        const isTitle =
            kind === 'remark' &&
            !isMarked &&
            !splitLine(typed).directions &&
            entries.every((one) => one.isHeading);
        const isHeading = kind === 'heading' || isTitle;
        // "Allergies: none" is complete in itself, and column names do not end the section above them.
        if (isHeading && saysNotTaken && !/: *\S/.test(typed)) notTakenUnder = typed;
        else if (isHeading && !last?.isHeading) notTakenUnder = null;
        entries.push({ typed, isHeading, notTakenUnder: isHeading ? null : notTakenUnder });
        lastWasMarked = isMarked;
    }
    return entries;
}
