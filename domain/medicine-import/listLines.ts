import { readDirections } from './directions/readDirections';
import { scan } from './directions/scan';
import { fold, tidy } from './directions/terms';
import { hasHeadingWord, opensCurrentList, saysNotTaken, saysWhen } from './headings';
import { splitLine } from './splitLine';

export type NamesMedicine = (words: string) => boolean;

export interface Line {
    typed: string;
    isMarked: boolean;
    kind: Kind;
}

/** Rules, such as "-----", count as empty. */
export function linesOf(text: string): string[] {
    return text.split(/[\n\r\u2028\u2029]+/).filter((line) => /[^\s!-/:-@[-`{-~•–—]/.test(line));
}

/** "1.", "2)", "(a)", a bullet or a box, but not the start of "2.5 mg". Word's bullets are private characters. */
const MARKER =
    /^\s*(?:[-–—*•·●○◦▪■□☐✓➢>\uf0a7\uf0b7]+|o\t|[(#]?\d{1,2}(?:\.-|[.):](?!\d)|\t| - (?=\D))|\(?[a-z]\)|[a-z]\.(?=\s))\s*/i;
const MARKER_ALONE = /^\s*(\d+|[a-z])$/i;
const BARE_NUMBER = /^\s*(\d{1,2}) +(?=\D)/;

/** How the second half of a wrapped instruction begins. */
const GOES_ON =
    /^\(?(then|and|or|but|after|until|except|unless|if|increas|reduc|decreas|taper|titrat|follow|thereafter|wean|from|next|(day|week|dia|semana|tag|woche)s? \d+|review|luego|despues|y|hasta|excepto|dann|danach|ab|bis|und|au(ß|ss)er)(e|ing|ed)?\b/;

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

export function beginsWithProduct(typed: string, namesMedicine: NamesMedicine): boolean {
    const { name, strength } = splitLine(typed.replace(MARKER, ''));
    const words = name.split(' ');
    return (
        name !== '' &&
        (namesMedicine(words.slice(0, 3).join(' ')) || (strength !== '' && words.length < 3))
    );
}

export const isReadable = (typed: string): boolean =>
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

/** Each line of a pasted list by itself, without its number or bullet. */
export function listLines(text: string, namesMedicine: NamesMedicine): Line[] {
    return withoutMarkers(linesOf(text).flatMap((line) => medicinesOnLine(line, namesMedicine)))
        .filter(({ typed }) => typed)
        .map((line) => ({ ...line, kind: kindOf(line.typed, namesMedicine) }));
}
