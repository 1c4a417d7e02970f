import { z } from 'zod';

import { readDirections } from './directions/readDirections';
import { scan } from './directions/scan';
import { fold, termsOf, tidy } from './directions/terms';
import { importError } from './errors';
import {
    hasHeadingWord,
    looksAhead,
    namesColumns,
    opensCurrentList,
    saysNotTaken,
    saysWhen,
    termsAnywhere,
} from './headings';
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
    /** A heading above it, or words below it, that may change how it is taken. */
    remarks: string[];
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
const MARKER_ALONE = /^\s*(\d+|[a-z])$/i;
const BARE_NUMBER = /^\s*(\d{1,2}) +(?=\D)/;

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

function beginsWithProduct(typed: string, namesMedicine: NamesMedicine): boolean {
    const { name, strength } = splitLine(typed.replace(MARKER, ''));
    const words = name.split(' ');
    return (
        name !== '' &&
        (namesMedicine(words.slice(0, 3).join(' ')) || (strength !== '' && words.length < 3))
    );
}

const isReadable = (typed: string): boolean =>
    readDirections(splitLine(typed.replace(MARKER, '')).directions) !== null;

/** "ASS 100 mg 1-0-0; Ramipril 5 mg 1-0-0". It is parted only if each part is a whole prescription. */
function medicinesOnLine(line: string, namesMedicine: NamesMedicine): string[] {
    const [first = '', ...pieces] = line.split(/((?:[;,.]| ·| \+| and) )(?=\S)/);
    const parts = [first];
    for (let at = 0; at < pieces.length; at += 2) {
        const piece = pieces[at + 1] ?? '';
        const isNext =
            namesMedicine(splitLine(piece).name) && !MARKER_ALONE.test(parts.at(-1) ?? '');
        parts.push(isNext ? piece : `${parts.pop()}${pieces[at]}${piece}`);
    }
    const isPrescription = (part: string): boolean =>
        beginsWithProduct(part, namesMedicine) && isReadable(part);
    return parts.length > 1 && !saysNotTaken(line) && parts.every(isPrescription) ? parts : [line];
}

/** `fragment` is directions without a medicine. `remark` is other words, or an unknown medicine. */
type Kind = 'medicine' | 'heading' | 'fragment' | 'remark';

function kindOf(typed: string, namesMedicine: NamesMedicine): Kind {
    const { name, strength } = splitLine(typed);
    const [label = '', afterColon] = typed.split(':');
    const isNote = scan(typed)?.some(({ kind }) => kind === 'note');
    if ((isNote || GOES_ON.test(fold(tidy(typed)))) && !typed.endsWith(':')) return 'fragment';
    if (afterColon && saysNotTaken(label) && !namesMedicine(label)) return 'heading';
    if (strength || namesMedicine(name || typed)) return 'medicine';
    if (/^\d+$/.test(typed)) return 'remark';
    if (!name && /\d/.test(typed) && !typed.endsWith(':')) return 'fragment';
    if (hasHeadingWord(typed) || typed.endsWith(':')) return 'heading';
    if (opensCurrentList(typed) && !isReadable(typed)) return 'heading';
    // "Stop on Friday" and "Hold if dizzy" are about the line above.
    if (saysNotTaken(typed))
        return saysWhen(typed) || /^(\(|avoid \w)/i.test(typed) ? 'fragment' : 'heading';
    return name ? 'remark' : 'fragment';
}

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

interface Line {
    typed: string;
    isMarked: boolean;
    kind: Kind;
}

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
    const lines = withoutMarkers(
        linesOf(text).flatMap((line) => medicinesOnLine(line, namesMedicine)),
    )
        .filter(({ typed }) => typed)
        .map((line) => ({ ...line, kind: kindOf(line.typed, namesMedicine) }));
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
