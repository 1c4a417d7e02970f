import { z } from 'zod';

import { fold, termsOf } from './directions/terms';
import { importError } from './errors';
import {
    looksAhead,
    namesColumns,
    opensCurrentList,
    saysNotTaken,
    saysWhen,
    termsAnywhere,
} from './headings';
import {
    beginsWithProduct,
    isReadable,
    type Line,
    linesOf,
    listLines,
    type NamesMedicine,
} from './listLines';

const MOST_LINES = 60;
const MOST_CHARACTERS = 12_000;

export interface ListEntry {
    /** Without its number or bullet, and with any lines that carry it on. */
    typed: string;
    isHeading: boolean;
    /** The heading above it, if that says that what follows is not to be taken. */
    notTakenUnder: string | null;
    /** A heading above it, or words below it, that may change how it is taken. */
    remarks: string[];
}

export const listText = z
    .string()
    .max(MOST_CHARACTERS, { error: importError('tooLong'), abort: true })
    .refine((text) => linesOf(text).length > 0, importError('empty'))
    .refine(
        (text) => linesOf(text).length <= MOST_LINES,
        importError('tooManyLines', { max: MOST_LINES }),
    );

const startsSmall = (words = ''): boolean => /^[a-z(]/.test(words);

/** What the heading in force says of the medicines under it. */
type Section = Pick<ListEntry, 'notTakenUnder' | 'remarks'>;

const CURRENT_LIST: Section = { notTakenUnder: null, remarks: [] };

/** "Allergies: penicillin" and "Stopped: none" are complete, and say nothing of the lines below. */
const COMPLETE = /^[^:]*(al+erg|intoleran|adverse)[^:]*:.*[^,;\s]$|: *(none|nil|ningun|keine)/i;

/** Only a heading that plainly opens the current list ends the medicines that are not taken. */
function sectionUnder(heading: string, above: Section): Section {
    if (opensCurrentList(heading)) return CURRENT_LIST;
    if (COMPLETE.test(heading)) return above;
    if (
        saysNotTaken(heading) &&
        !/: *\S/.test(heading) &&
        (looksAhead(heading) || !saysWhen(heading))
    )
        return { notTakenUnder: heading, remarks: [] };
    return saysNotTaken(heading) || saysWhen(heading) ? { ...above, remarks: [heading] } : above;
}

const givesAmount = (typed: string): boolean => termsOf(termsAnywhere(typed), 'amount').length > 0;

const firstKind = (typed: string): string | undefined => termsAnywhere(typed)[0]?.kind;

/** A line that ends like this makes the next medicine an alternative, or one for later. */
const LEADS_ON = /\b(then|or|to|of|by|with|not|luego|despues|por|dann|danach|oder|auf|statt):?$/;

/** Whether directions that stand between two medicines belong to the one above, or to those below. */
function sideOf(
    { typed }: Line,
    next: Line | undefined,
    above: ListEntry | undefined,
    section: Section,
): 'above' | 'below' | 'either' {
    const isCaution = saysNotTaken(typed) && /\bif\b/i.test(typed);
    if (next?.kind !== 'medicine' || !saysWhen(typed) || isCaution) return 'above';
    // After the heading "Morning", "Evening" is the next heading.
    const isLikeHeading = section.remarks.some(
        (one) =>
            !one.includes(':') &&
            startsSmall(one) === startsSmall(typed) &&
            firstKind(one) === firstKind(typed),
    );
    if (!above || isLikeHeading) return 'below';
    return !startsSmall(typed) &&
        !givesAmount(typed) &&
        (isReadable(above.typed) || section.remarks.length > 0)
        ? 'either'
        : 'above';
}

/** Other words are about the line above, unless they begin as an entry of the list does. */
function looksLikeEntry({ typed, isMarked }: Line, above: Line): boolean {
    return (
        isMarked ||
        !/\D/.test(typed) ||
        (!above.isMarked && (!startsSmall(typed) || startsSmall(above.typed)))
    );
}

/**
 * Parts a pasted list into medicines and headings. A line that only goes on from the one before is
 * joined to it, so that a taper over two lines cannot be read as its first. Words that may or may
 * not belong to a medicine become its remarks, which are asked about.
 */
export function splitList(text: string, namesMedicine: NamesMedicine): ListEntry[] {
    const lines = listLines(text, namesMedicine);
    const entries: (ListEntry & Line)[] = [];
    let section = CURRENT_LIST;
    for (const [index, line] of lines.entries()) {
        const { typed, isMarked, kind } = line;
        const above = entries.at(-1)?.isHeading ? undefined : entries.at(-1);
        const side = kind === 'fragment' ? sideOf(line, lines[index + 1], above, section) : null;
        if (above && (side === 'above' || (kind === 'remark' && !looksLikeEntry(line, above)))) {
            above.typed += ` ${typed}`;
            continue;
        }

        // Above the first medicine, other words are a title, whatever they are.
        const isTitle =
            kind === 'remark' &&
            !isMarked &&
            !isReadable(typed) &&
            entries.every((one) => one.isHeading);
        const isHeading =
            kind === 'heading' || isTitle || (kind === 'fragment' && !namesMedicine(typed));
        const standsApart = isHeading
            ? side === 'below' || looksAhead(typed) || COMPLETE.test(typed)
            : beginsWithProduct(typed, namesMedicine);
        if (above && !standsApart) above.remarks = [...above.remarks, typed];
        // Column names straight under a heading do not end its section.
        if (isHeading && (above || !namesColumns(typed))) section = sectionUnder(typed, section);

        const leadIn = above && LEADS_ON.test(fold(above.typed)) ? [above.typed] : [];
        const own = { ...section, remarks: [...section.remarks, ...leadIn] };
        entries.push({ ...line, isHeading, ...(isHeading ? CURRENT_LIST : own) });
    }
    return entries.map(({ kind, isMarked, ...entry }) => entry);
}
