/** One thing that directions say. */
export type Term =
    /** `upTo` is the top of a range. `unit` is `null` for a bare number. */
    | { kind: 'amount'; amount: number; upTo: number | null; unit: string | null }
    /** A weight: of the whole dose, or of each tablet. */
    | { kind: 'weight'; typed: string; of: 'dose' | 'each' }
    /** 1-0-1: the amounts for morning, midday, evening and perhaps night. */
    | { kind: 'scheme'; amounts: number[]; unit: string | null }
    /** `isClock` tells "at 20:00" from "in the evening". */
    | { kind: 'time'; time: string; isClock: boolean; typed: string }
    | { kind: 'timesADay' | 'timesAWeek'; count: number }
    /** "Every 4 to 6 hours" is 240 minutes, and a range. */
    | { kind: 'gap'; minutes: number; isRange: boolean }
    /** `isTotal` is for "3 a day", which does not say whether they are taken together. */
    | { kind: 'everyDays'; count: number; isTotal?: boolean }
    | { kind: 'everyMonths' | 'forDays'; count: number }
    | { kind: 'until'; date: string }
    | { kind: 'weekdays'; days: number[] }
    /** The most in 24 hours: of uses or, with a unit or as a bare number, of tablets. */
    | { kind: 'dailyMax'; count: number; unit: string | null; isBare?: boolean }
    | { kind: 'reason' | 'note'; typed: string }
    | { kind: 'asNeeded' | 'withMeals' | 'noEnd' | 'and' };

export type TermOf<Kind extends Term['kind']> = Term & { kind: Kind };

export function termsOf<Kind extends Term['kind']>(terms: Term[], kind: Kind): TermOf<Kind>[] {
    return terms.filter((term): term is TermOf<Kind> => term.kind === kind);
}

/** Gets the pattern's groups and the words as they were typed. `null` refuses the whole text. */
type Meaning = (groups: (string | undefined)[], typed: string) => Term[] | null;

export interface Phrase {
    pattern: RegExp;
    meaning: Meaning;
}

/** A match may not end inside a word or a number, though "8h" and "x7" hold two things each. */
const AT_EDGE = '(?:(?<![a-z])|(?![a-z]))(?:(?<!\\d)|(?![.,]?\\d))';

/** Matches any of `wordings` just where its `lastIndex` is put. They are written as `fold` spells. */
export function patternOf(...wordings: string[]): RegExp {
    return new RegExp(`(?:${wordings.join('|')})${AT_EDGE}`, 'y');
}

export function phrase(wordings: string | string[], meaning: Meaning | Term[]): Phrase {
    return {
        pattern: patternOf(...[wordings].flat()),
        meaning: Array.isArray(meaning) ? () => meaning : meaning,
    };
}

export function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
    pattern.lastIndex = at;
    return pattern.exec(text);
}

/** One kind of space and of dash, no marks for bold, and "b.i.d." as "bid". */
export function tidy(typed: string): string {
    return typed
        .normalize('NFC')
        .replace(/[\u00ad\u200b-\u200f\u2060]|\*\*/g, '')
        .replace(/\s+/g, ' ')
        .replace(/[‐-―−]/g, '-')
        .replaceAll('×', 'x')
        .replaceAll('⁄', '/')
        .replace(/\b[a-z](?:\.[a-z]\b)+\.?/gi, (letters) => letters.replaceAll('.', ''))
        .trim();
}

/** Lower case without accents, letter for letter, so that a match can be cut from what was typed. */
export function fold(text: string): string {
    return text.replace(/[A-ZÀ-ž]/g, (letter) => letter.normalize('NFD').charAt(0).toLowerCase());
}
