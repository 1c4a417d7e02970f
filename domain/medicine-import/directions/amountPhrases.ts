import { COUNT, FIGURE, NUMBER, numberOf, UNITS, WEIGHT } from './quantities';
import { type Phrase, phrase, type Term } from './terms';

const UNIT = `(${UNITS.pattern})`;
const NOT_A_DATE = '(?![\\d-]*(?:\\d{4}|\\b0\\d))';
const AT_MOST =
    '(?:max(?:imum|imo|imal)?\\.?:?(?: of| de)?|(?:up to )?a maximum of|at most|up to|no more than|not to exceed|do not (?:exceed|take more than)|hasta|bis zu|hochstens)';
const IN_A_DAY =
    '(?: (?:in(?: any)?|per) (?:24|twenty[ -]four) ?h(?:ours|rs)?| ?/ ?(?:24 ?h|day|dia|tag)| (?:a|per|in a|in one) day| daily| al dia| (?:pro|am) tag| taglich)';

function amount(value: number, unit?: string, upTo: number | null = null): Term {
    return { kind: 'amount', amount: value, upTo, unit: UNITS.meaningOf(unit) };
}

/** How much is taken. */
export const AMOUNT_PHRASES: Phrase[] = [
    // Before a plural, "1/2" may be one or two.
    phrase('1/2 ?(?:tabs|tablets|caps|capsules|puffs|sprays)', () => null),
    phrase('1 ?x ?1', [{ kind: 'timesADay', count: 1 }, amount(1)]),
    phrase(`(${NUMBER})(?: ?${UNIT})?`, ([number, unit]) => [amount(numberOf(number), unit)]),
    phrase(
        `(${NUMBER})(?: ?- ?| (?:to|or|a|o|bis|oder) )(${NUMBER})(?: ?${UNIT})?`,
        ([low, high, unit]) =>
            numberOf(low) < numberOf(high) ? [amount(numberOf(low), unit, numberOf(high))] : null,
    ),
    // US labels say it twice: "1 (one) tablet".
    phrase(`(${NUMBER}) ?\\((${NUMBER})\\)(?: ${UNIT})?`, ([number, again, unit]) =>
        numberOf(number) === numberOf(again) ? [amount(numberOf(number), unit)] : null,
    ),
    // British labels say "Spray one or two doses".
    phrase(`(?<=spray )(${COUNT})(?: (?:or|to) (${COUNT}))? doses?`, ([low, high]) => [
        amount(numberOf(low), 'puff', high ? numberOf(high) : null),
    ]),
    phrase(`an? ${UNIT}`, ([unit]) => [amount(1, unit)]),
    phrase(`(i{1,3}) ${UNIT}`, ([strokes = '', unit]) => [amount(strokes.length, unit)]),
    phrase(
        `(${COUNT}) ${UNIT} (?:y medi[oa]|and a half)(?= (?:al dia|cada|daily|once|twice))`,
        ([count, unit]) => [amount(numberOf(count) + 0.5, unit)],
    ),
    // It does not run on into a number after it: "1-0-1 - 2 at night", "1-0-1 ½ at noon".
    phrase(
        `${NOT_A_DATE}(${FIGURE}( ?- ?)${FIGURE}(?:\\2${FIGURE}){1,2})(?<!\\d (?:[¼½¾]|\\d/\\d))(?: ${UNIT})?`,
        ([scheme = '', , unit]) => [
            {
                kind: 'scheme',
                amounts: scheme.split('-').map((part) => numberOf(part.trim())),
                unit: UNITS.meaningOf(unit),
            },
        ],
    ),
    // "2x1" is one twice a day in Germany, and two once a day elsewhere. "Täglich" settles it.
    phrase(
        `([1-4]) ?x ?(${FIGURE})(?: ${UNIT}\\.?)? (?:tae?glich|tgl)`,
        ([times, number, unit]) => [
            { kind: 'timesADay', count: numberOf(times) },
            amount(numberOf(number), unit),
        ],
    ),
    phrase(`(${WEIGHT})(?: total(?=\\)))?`, ([typed = '']) => [
        { kind: 'weight', typed, of: 'dose' },
    ]),
    // In German "2 x 40 mg" is twice a day, so only English words after it make it two tablets.
    phrase(
        `([1-4]) ?x ?(${WEIGHT})(?: (tablets?|tabs?|capsules?|caps?)|(?= (?:mane|nocte|at night|in the|once|twice|od|bd)\\b))`,
        ([count, typed = '', unit]) => [
            amount(numberOf(count), unit),
            { kind: 'weight', typed, of: 'each' },
        ],
    ),
    phrase(`(${COUNT})(?: ?x ?| )5 ?ml spoon(?:s?ful)?s?`, ([count]) => [
        amount(5 * numberOf(count), 'ml'),
    ]),
    phrase(`(?:of|de|zu) (${WEIGHT})`, ([typed = '']) => [{ kind: 'weight', typed, of: 'each' }]),
    phrase(
        `${AT_MOST} (${COUNT}) ?(?:times|doses|x|veces|tomas|mal|${UNIT}\\.?)${IN_A_DAY}`,
        ([count, unit], typed) => {
            const limit: Term = {
                kind: 'dailyMax',
                count: numberOf(count),
                unit: UNITS.meaningOf(unit),
            };
            // The app counts uses, so a limit in tablets is kept in its own words as well.
            return unit ? [limit, { kind: 'note', typed }] : [limit];
        },
    ),
    // A bare number is taken to count tablets, which is the lower of the two limits it could be.
    phrase(`${AT_MOST} (${COUNT})${IN_A_DAY}`, ([count], typed) => [
        { kind: 'dailyMax', count: numberOf(count), unit: null, isBare: true },
        { kind: 'note', typed },
    ]),
    phrase(`${AT_MOST} ${WEIGHT}${IN_A_DAY}`, (_, typed) => [{ kind: 'note', typed }]),
    phrase(`${AT_MOST} (once|twice)${IN_A_DAY}`, ([word]) => [
        { kind: 'dailyMax', count: word === 'once' ? 1 : 2, unit: null },
    ]),
    // With no period, this is a limit for one attack of pain.
    phrase(`${AT_MOST} ${COUNT} (?:doses|dosis)`, (_, typed) => [{ kind: 'note', typed }]),
];
