import { FOUR_TIMES_A_DAY, ROUND_THE_CLOCK, SCHEME_TIMES } from 'domain/clinical/directions';
import { QUICK_TIMES } from 'domain/medicines/editor/dosingValues';
import { minuteOfDay } from 'domain/medicines/slots';

import { type Term, type TermOf, termsOf } from './terms';

/** `amount` is `null` where the directions give none in tablets, puffs or the like. */
export interface TimedDose {
    time: string;
    amount: number | null;
}

type Time = TermOf<'time'>;

/** Closer than this, two wordings may well mean one dose: "in the evening, at bedtime". */
const SAME_PART_OF_DAY_MINUTES = 4 * 60;

const TIMES_BY_COUNT: readonly (readonly string[])[] = [
    ...QUICK_TIMES.slice(0, 3),
    FOUR_TIMES_A_DAY,
];

function areClose(one: Time, other: Time): boolean {
    return Math.abs(minuteOfDay(one) - minuteOfDay(other)) < SAME_PART_OF_DAY_MINUTES;
}

/** Makes one time of "in the morning with breakfast", and of "every evening at 18:00". */
function withoutRestatements(terms: Term[]): Term[] {
    const kept: Term[] = [];
    for (const term of terms) {
        const last = kept.at(-1);
        const restates =
            term.kind === 'time' &&
            last?.kind === 'time' &&
            // The same word twice is more likely a slip for another.
            term.typed.toLowerCase() !== last.typed.toLowerCase() &&
            (term.time === last.time || (term.isClock !== last.isClock && areClose(term, last)));
        if (!restates) kept.push(term);
        else if (term.isClock) kept.splice(-1, 1, term);
    }
    return kept;
}

/** "1 in the morning and 2 at night" or "morgens 1, abends 2": each amount with its own times. */
function pairedDoses(terms: Term[]): TimedDose[] | null {
    const parts = terms.filter((term) => term.kind === 'amount' || term.kind === 'time');
    if (parts[0]?.kind === 'time') parts.reverse();
    const doses: TimedDose[] = [];
    let amount: number | undefined;
    for (const [index, part] of parts.entries()) {
        if (part.kind === 'amount' && parts[index + 1]?.kind === 'time') amount = part.amount;
        else if (part.kind === 'time' && amount) doses.push({ time: part.time, amount });
        else return null;
    }
    // Times share an amount only where "and" joins them. Otherwise an amount may be missing.
    const isShared = doses.length > termsOf(terms, 'amount').length;
    return isShared && !termsOf(terms, 'and').length ? null : doses;
}

function namedDoses(allTerms: Term[]): TimedDose[] | null {
    const terms = withoutRestatements(allTerms);
    const times = termsOf(terms, 'time');
    const amounts = termsOf(terms, 'amount');
    const mayBeOneDose = times.some((one, index) =>
        times
            .slice(0, index)
            .some((other) =>
                one.isClock && other.isClock ? one.time === other.time : areClose(one, other),
            ),
    );
    // "In the morning for 5 days, at night" has something that holds for one of its times only.
    const isInterrupted = terms
        .slice(
            terms.findIndex(({ kind }) => kind === 'time'),
            terms.findLastIndex(({ kind }) => kind === 'time'),
        )
        .some(({ kind }) => !['time', 'amount', 'and'].includes(kind));
    // "With meals, at bedtime" names more times than it lists.
    if (mayBeOneDose || isInterrupted || termsOf(terms, 'withMeals').length) return null;
    if (amounts.length > 1) return pairedDoses(terms);
    return times.map(({ time }) => ({ time, amount: amounts[0]?.amount ?? null }));
}

/** The times that "twice a day" or "every 8 hours" stands for. `undefined` if neither is said. */
function countedTimes(terms: Term[]): readonly string[] | null | undefined {
    const [gap] = termsOf(terms, 'gap');
    const [timesADay] = termsOf(terms, 'timesADay');
    if (!gap) return timesADay && (TIMES_BY_COUNT[timesADay.count - 1] ?? null);
    const times = gap.isRange ? undefined : ROUND_THE_CLOCK[gap.minutes / 60];
    return times && times.length === (timesADay?.count ?? times.length) ? times : null;
}

/** One day's doses, earliest first, or `null` if the terms disagree or leave doubt. */
export function dosesOfDay(terms: Term[]): TimedDose[] | null {
    const counted = countedTimes(terms);
    const [scheme] = termsOf(terms, 'scheme');
    const amounts = termsOf(terms, 'amount');
    const namesTimes = termsOf(terms, 'time').length > 0;
    if (counted === null || (scheme && amounts.length)) return null;

    if (scheme || namesTimes) {
        const doses = scheme
            ? SCHEME_TIMES.map((time, place) => ({
                  time,
                  amount: scheme.amounts[place] ?? 0,
              })).filter(({ amount }) => amount !== 0)
            : namedDoses(terms);
        // "1-0-0 before breakfast" names the scheme's own time again.
        const named = termsOf(terms, 'time')
            .map(({ time }) => time)
            .join();
        if (scheme && namesTimes && named !== doses?.map(({ time }) => time).join()) return null;
        const agrees = doses?.length && doses.length === (counted ?? doses).length;
        return agrees ? doses.sort((a, b) => a.time.localeCompare(b.time)) : null;
    }

    const namesDays = terms.some(({ kind }) =>
        ['everyDays', 'everyMonths', 'timesAWeek', 'weekdays'].includes(kind),
    );
    const times = counted ?? (namesDays ? TIMES_BY_COUNT[0] : undefined);
    if (!times || amounts.length > 1) return null;
    return times.map((time) => ({ time, amount: amounts[0]?.amount ?? null }));
}
