import { z } from 'zod';

import { fold, tidy } from './directions/terms';
import { importError } from './errors';
import { splitLine } from './splitLine';

const MOST_LINES = 60;
const MOST_CHARACTERS = 12_000;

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

export const listForm = z.object({
    text: z
        .string()
        .max(MOST_CHARACTERS, { error: importError('tooLong'), abort: true })
        .refine((text) => linesOf(text).length > 0, importError('empty'))
        .refine(
            (text) => linesOf(text).length <= MOST_LINES,
            importError('tooManyLines', { max: MOST_LINES }),
        ),
});

/** "1.", "2)", "(a)", a bullet or a box, but not the start of "2.5 mg". Word's bullets are private characters. */
const MARKER =
    /^\s*(?:[-–—*•·●○◦▪■□☐✓➢>\uf0a7\uf0b7]+|o\t|[(#]?\d{1,2}(?:\.-|[.):](?!\d)|\t| - (?=\D))|\(?[a-z]\)|[a-z]\.(?=\s))\s*/i;
const BARE_NUMBER = /^\s*(\d{1,2}) +(?=\D)/;

const HEADING_WORD =
    /\b(medic|meds|drugs?|prescri|discharge|treatment|tto|tratamiento|farmaco|[a-z]*medika|arznei|wirkstoff|therapie|name\b)/;

export const NOT_TAKEN =
    /\b(stop|discontinu|ceased?\b|withh?[eo]ld|h[eo]ld\b|paus|avoid|not?\b|don.t|previous|allerg(y|ies|ic|ien?)\b(?! relief)|intoleran|suspen[ds](?!ion\b)|retira|evitar|alergi|abgesetzt|absetzen|nicht\b|unvertraglich)/;

/** How the second half of a wrapped instruction begins. */
const GOES_ON =
    /^\(?(then|and|or|but|after|until|except|unless|if|increas|reduc|decreas|taper|titrat|follow|thereafter|review|luego|despues|y|hasta|excepto|dann|danach|ab|bis|und|au(ß|ss)er)(e|ing|ed)?\b/;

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

/**
 * Parts a pasted list into medicines and headings. A line that only goes on from the one before is
 * joined to it, so that a taper over two lines cannot be read as its first.
 */
export function splitList(text: string, namesMedicine: (words: string) => boolean): ListEntry[] {
    const entries: ListEntry[] = [];
    let notTakenUnder: string | null = null;
    let lastWasMarked = false;
    for (const { typed, isMarked } of withoutMarkers(linesOf(text)).filter((line) => line.typed)) {
        const words = fold(tidy(typed));
        const { name, strength } = splitLine(typed);
        const isProduct = namesMedicine(name || typed) && !(GOES_ON.test(words) && !isMarked);
        const isFragment = !isProduct && (!name || GOES_ON.test(words));
        const isOther = !isProduct && !isFragment && !strength;
        const isHeading =
            isOther &&
            (typed.endsWith(':') ||
                HEADING_WORD.test(words) ||
                (NOT_TAKEN.test(words) && !/\d/.test(words)));
        const last = entries.at(-1);

        // In a numbered list, or in mid-sentence, a line without a medicine belongs to the one above.
        const isRemark = isOther && !isMarked && (lastWasMarked || NOT_TAKEN.test(words));
        if (last && !last.isHeading && !isHeading && (isFragment || isRemark)) {
            last.typed += ` ${typed}`;
            continue;
        }
        // "Allergies: none" is complete in itself, and column names do not end the section above them.
        const opensNotTaken = isHeading && NOT_TAKEN.test(words) && !/: *\S/.test(words);
        if (opensNotTaken) notTakenUnder = typed;
        else if (isHeading && !last?.isHeading) notTakenUnder = null;
        entries.push({ typed, isHeading, notTakenUnder: isHeading ? null : notTakenUnder });
        lastWasMarked = isMarked;
    }
    return entries;
}
