import { distinct } from 'domain/labels/words';

import { dosesOfDay } from './dosesOfDay';
import { isInPieces } from './quantities';
import { scan } from './scan';
import { type Term, type TermOf, termsOf } from './terms';

interface Days {
    /** 1 for daily and 7 for weekly. `null` for several weekdays, and for months. */
    everyDays: number | null;
    everyMonths: number | null;
    /** Monday is 1. */
    weekdays: number[] | null;
}

interface Doses {
    asNeeded: boolean;
    /** Earliest first. There are none when it is taken as needed. */
    times: string[];
    /** One for each time or, when needed, for one use. `null` where no count was given. */
    amounts: (number | null)[];
    /** The top of a range, such as the 2 of "1-2 puffs". */
    upTo: number | null;
    /** The most uses in 24 hours. */
    dailyMax: number | null;
    minGapMinutes: number | null;
}

/** Everything that directions say, which need not include how many tablets make a dose. */
export interface StatedDirections extends Days, Doses {
    /** The length of a course, or its last day. Both are `null` when there is no end. */
    forDays: number | null;
    until: string | null;
    /** What the amounts count, if the text says. */
    unit: string | null;
    weight: Pick<TermOf<'weight'>, 'typed' | 'of'> | null;
    /** What it is for, and how to take it, in the words that were typed. */
    reason: string;
    instructions: string;
}

/** Saying any other kind of thing twice makes a taper or a second instruction. */
const REPEATABLE: Term['kind'][] = ['amount', 'time', 'note', 'and', 'asNeeded'];

function saysEachThingOnce(terms: Term[]): boolean {
    // "BID (2 times a day)" says the same twice in a row.
    const kinds = terms
        .filter(
            (term, at) =>
                !('count' in term) || JSON.stringify(term) !== JSON.stringify(terms[at - 1]),
        )
        .map(({ kind }) => kind)
        .filter((kind) => !REPEATABLE.includes(kind));
    return distinct(kinds).length === kinds.length;
}

/** Without the words that are only kept, and without an "and" between two of those. */
function scheduleTerms(terms: Term[]): Term[] {
    const isKept = (term?: Term): boolean => term?.kind === 'note' || term?.kind === 'reason';
    return terms.filter(
        (term, at) =>
            !isKept(term) &&
            !(
                term.kind === 'and' &&
                terms[at - 2]?.kind !== 'time' &&
                isKept(terms[at - 1]) &&
                terms[at + 1]?.kind === 'note'
            ),
    );
}

/** "And" may join times of day. Anywhere else it adds an instruction: "daily and when needed". */
function joinsOnlyTimes(terms: Term[]): boolean {
    const parts = terms.filter(({ kind }) => kind !== 'amount');
    return parts.every(
        ({ kind }, at) =>
            kind !== 'and' || (parts[at - 1]?.kind === 'time' && parts[at + 1]?.kind === 'time'),
    );
}

function daysOf(terms: Term[]): Days | null {
    const [days] = termsOf(terms, 'everyDays');
    const [months] = termsOf(terms, 'everyMonths');
    const [timesAWeek] = termsOf(terms, 'timesAWeek');
    const weekdays = termsOf(terms, 'weekdays')[0]?.days ?? null;
    if ([days, months, timesAWeek ?? weekdays].filter(Boolean).length > 1) return null;
    if (timesAWeek && timesAWeek.count !== (weekdays?.length ?? 1)) return null;
    if (weekdays)
        return { everyDays: weekdays.length === 1 ? 7 : null, everyMonths: null, weekdays };

    const everyDays = months ? null : timesAWeek ? 7 : (days?.count ?? 1);
    // "Once daily, weekly" contradicts itself.
    if (everyDays !== 1 && termsOf(terms, 'timesADay').length) return null;
    return { everyDays, everyMonths: months?.count ?? null, weekdays };
}

const IN_THE_DAY: Term['kind'][] = ['time', 'timesADay', 'gap', 'scheme'];

/** "2 a day" may be one dose or two, and "2 daily, morning and night" may be 2 or 4 in all. */
function mayBeDailyTotal(terms: Term[], doses: number): boolean {
    const [daily] = termsOf(terms, 'everyDays');
    const amounts = termsOf(terms, 'amount');
    if (!daily || amounts.length > 1) return false;
    const at = terms.indexOf(daily);
    const placedAt = terms.findIndex(({ kind }) => IN_THE_DAY.includes(kind));
    if (doses > 1) return at < placedAt || ['amount', 'weight'].includes(terms[at - 1]?.kind ?? '');
    const isSpread = daily.isTotal ?? termsOf(terms, 'withMeals').length > 0;
    return isSpread && placedAt < 0 && (amounts[0]?.amount ?? 1) > 1;
}

/** More than this after the timing, as in "bd 56 tablets", may be the number that was dispensed. */
const MOST_PIECES_AT_END = 2;

function mayEndWithSupply(terms: Term[]): boolean {
    const [count, another] = termsOf(terms, 'amount');
    if (!count || another || !isInPieces(count) || count.amount <= MOST_PIECES_AT_END) return false;
    return terms.slice(0, terms.indexOf(count)).some(({ kind }) => kind !== 'weight');
}

function atSetTimes(terms: Term[], days: Days): Doses | null {
    const doses = dosesOfDay(terms);
    const amounts = termsOf(terms, 'amount');
    if (!doses || amounts.some(({ upTo }) => upTo) || termsOf(terms, 'dailyMax').length)
        return null;
    // The days of "1 in the morning and 2 at night on Mondays" may belong to its second half only.
    if (amounts.length > 1 && days.everyDays !== 1) return null;
    if (mayBeDailyTotal(terms, doses.length)) return null;

    return {
        asNeeded: false,
        times: doses.map(({ time }) => time),
        amounts: doses.map(({ amount }) => amount),
        upTo: null,
        dailyMax: null,
        minGapMinutes: null,
    };
}

function whenNeeded(terms: Term[], days: Days): Doses | null {
    const [dose, secondDose] = termsOf(terms, 'amount');
    const [limit] = termsOf(terms, 'dailyMax');
    const [timesADay] = termsOf(terms, 'timesADay');
    const [daily] = termsOf(terms, 'everyDays');
    const times = termsOf(terms, 'time');
    if (secondDose || times.length > 1 || days.everyDays !== 1) return null;
    if (termsOf(terms, 'scheme').length || daily?.isTotal) return null;

    const [gap] = termsOf(terms, 'gap');
    const mostAtOnce = dose?.upTo ?? dose?.amount ?? NaN;
    const limits = [
        limit && (limit.unit || limit.isBare ? Math.floor(limit.count / mostAtOnce) : limit.count),
        timesADay?.count ?? (!gap && (daily ?? times[0]) ? 1 : undefined),
    ].filter((most) => most !== undefined);
    return {
        asNeeded: true,
        times: [],
        amounts: [dose?.amount ?? null],
        upTo: dose?.upTo ?? null,
        dailyMax: limits.length ? Math.min(...limits) : null,
        minGapMinutes: gap?.minutes ?? null,
    };
}

/** Tablets, puffs and bare numbers come in quarters at the least. */
const MEASURED_UNITS = ['ml', 'unit'];

function hasSoundNumbers(read: StatedDirections): boolean {
    const { amounts, upTo, everyDays, everyMonths, forDays, dailyMax, minGapMinutes, unit } = read;
    const numbers = [...amounts, upTo, everyDays, everyMonths, forDays, dailyMax, minGapMinutes];
    const isCountable = (amount: number | null): boolean => Number.isInteger(4 * (amount ?? 1));
    // "For 5 days every month" is a cycle, and not a course that ends.
    const daysApart = everyDays ?? 28 * (everyMonths ?? 0);
    return (
        numbers.every((number) => number === null || number > 0) &&
        (MEASURED_UNITS.includes(unit ?? '') || amounts.every(isCountable)) &&
        (forDays ?? Infinity) >= daysApart
    );
}

/** What directions say, or `null` unless every word is understood and they make one instruction. */
export function readDirections(text: string): StatedDirections | null {
    const said = scan(text);
    if (!said || !saysEachThingOnce(said)) return null;
    const terms = scheduleTerms(said);
    const days = daysOf(terms);
    const doses =
        days && (termsOf(terms, 'asNeeded').length ? whenNeeded : atSetTimes)(terms, days);
    const [unit = null, otherUnit] = distinct(
        terms.flatMap((term) => ('unit' in term && term.unit) || []),
    );
    if (!days || !doses || otherUnit || !joinsOnlyTimes(terms) || mayEndWithSupply(terms))
        return null;
    if (terms.filter(({ kind }) => ['forDays', 'until', 'noEnd'].includes(kind)).length > 1)
        return null;
    // With drops, "OD" may be the right eye.
    if (unit === 'drop' && /\bo\.?d\b/i.test(text)) return null;

    const [weight] = termsOf(terms, 'weight');
    const keptWords = said.flatMap((term) =>
        term.kind === 'note' || (term.kind === 'time' && doses.asNeeded) ? term.typed : [],
    );
    const read = {
        ...days,
        ...doses,
        forDays: termsOf(terms, 'forDays')[0]?.count ?? null,
        until: termsOf(terms, 'until')[0]?.date ?? null,
        unit,
        weight: weight ? { typed: weight.typed, of: weight.of } : null,
        reason: termsOf(said, 'reason')[0]?.typed ?? '',
        instructions: distinct(keptWords).join(', '),
    };
    return hasSoundNumbers(read) ? read : null;
}
