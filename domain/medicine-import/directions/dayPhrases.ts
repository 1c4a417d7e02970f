import { DAYS_IN_A_COURSE_MONTH } from 'domain/clinical/directions';

import { COUNT, numberOf, wordList } from './quantities';
import { type Phrase, phrase, type Term } from './terms';

const PERIODS = wordList({
    day: 'days?|day\\(s\\)|dias?|tag(?:en?)?|d',
    week: 'weeks?|wks?|semanas?|wochen?',
    month: 'months?|mes(?:es)?|monat(?:en?)?',
    year: 'years?|anos?|jahre?',
});

const WEEKDAYS = wordList({
    '1': 'mondays?|mon|lunes|montags?|mo',
    '2': 'tuesdays?|tues?|martes|dienstags?|di',
    '3': 'wednesdays?|weds?|miercoles|mittwochs?|mi',
    '4': 'thursdays?|thu(?:rs?)?|jueves|donnerstags?|do',
    '5': 'fridays?|fri|viernes|freitags?|fr',
    '6': 'saturdays?|sat|sabados?|samstags?|sa',
    '7': 'sundays?|sun|domingos?|sonntags?|so',
});

const PERIOD = `(${PERIODS.pattern})`;
const WEEKDAY = WEEKDAYS.pattern;
const ON = '(?:(?:on|every|each|(?:todos )?los|el|cada|de|am|jeden|immer) )?';
const A_WEEK =
    '(?: (?:a|per|each|every) week| weekly| ?/ ?(?:week|semana|woche)| (?:a la|por) semana| woe?chentlich| (?:pro|in der) woche)';

const everyDays = (count: number): Term[] => [{ kind: 'everyDays', count }];
const timesAWeek = (count: number): Term[] => [{ kind: 'timesAWeek', count }];

function every(count: number, word: string | undefined): Term[] {
    const period = PERIODS.meaningOf(word);
    if (period === 'day') return everyDays(count);
    if (period === 'week') return count === 1 ? timesAWeek(1) : everyDays(7 * count);
    return [{ kind: 'everyMonths', count: period === 'year' ? 12 * count : count }];
}

function lasting(count: number, word: string | undefined): Term[] {
    const days = {
        day: count,
        week: 7 * count,
        month: 365 * Math.floor(count / 12) + DAYS_IN_A_COURSE_MONTH * (count % 12),
        year: 365 * count,
    };
    return [{ kind: 'forDays', count: days[PERIODS.meaningOf(word) ?? 'day'] }];
}

function weekdaysIn(words = ''): Term[] | null {
    const days = words.split(/[^a-z]+/).flatMap((word) => WEEKDAYS.meaningOf(word) ?? []);
    // "Mon-Thu" may be two days or four, and a lone "so" or "do" is more likely English.
    const isUnclear = days.length === 2 ? words.includes('-') : words.length === 2;
    if (isUnclear || new Set(days).size < days.length) return null;
    return [{ kind: 'weekdays', days: days.map(Number).sort() }];
}

/** On which days it is taken, and for how long. */
export const DAY_PHRASES: Phrase[] = [
    phrase(
        [
            'daily|every ?day|each day',
            '(?:a )?diari[oa]|diariamente|todos los dias',
            'tae?glich|tgl',
        ],
        everyDays(1),
    ),
    phrase(
        ['(?:a|per) day|/ ?(?:day|dia|tag|d)', '(?:al|por) dia|diari[oa]s', '(?:pro|am) tag'],
        [{ kind: 'everyDays', count: 1, isTotal: true }],
    ),
    phrase(
        `(?:every|each|q|cada|alle|jede[ns]?) ?(?:(${COUNT}) ?)?${PERIOD}`,
        ([count = '1', period]) =>
            // "Cada 15 días" often means every other week, and "cada 8 días" every week.
            period === 'dias' && [8, 15].includes(numberOf(count))
                ? null
                : every(numberOf(count), period),
    ),
    phrase(`(?:every (?:other|second|2nd)|jede[ns]? (?:zweiten?|2\\.)) ${PERIOD}`, ([period]) =>
        every(2, period),
    ),
    phrase('(?:on )?alternate days|alt die|qod|(?:a |en )?dias alternos', everyDays(2)),
    phrase('fortnightly|(?:every|once a) fortnight', everyDays(14)),
    phrase(
        [
            '(?:once )?monthly|once (?:a|per) month',
            'mensual|(?:una|1) vez al mes',
            '(?:einmal |1 ?x )?(?:monatlich|im monat)',
        ],
        [{ kind: 'everyMonths', count: 1 }],
    ),
    // "Once every 2 weeks"
    phrase('once(?= every)', []),

    phrase(
        [
            '(?:once[ -])?weekly|once (?:a|per|each) week',
            'semanal(?:mente)?',
            `woe?chentlich|einmal${A_WEEK}`,
        ],
        timesAWeek(1),
    ),
    // "2 weekly" is two tablets a week to some, and every two weeks to others.
    phrase(`(?!1 |one )${COUNT}[ -](?:weekly|monthly|woe?chentlich|monatlich)`, () => null),
    phrase(`(?:twice|zweimal)${A_WEEK}`, timesAWeek(2)),
    phrase(`(${COUNT})[ -]?(?:times?|x|vez|veces|mal)${A_WEEK}`, ([count]) =>
        timesAWeek(numberOf(count)),
    ),
    phrase(
        [
            `${ON}(?:monday|mon|lunes|montag|mo)(?: ?- ?| (?:to|through|a|bis) )(?:friday|fri|viernes|freitag|fr)`,
            'on weekdays',
        ],
        [{ kind: 'weekdays', days: [1, 2, 3, 4, 5] }],
    ),
    phrase(
        `${ON}(${WEEKDAY}(?:\\.?(?:,? (?:and|y|und) | ?[,/&+-] ?| )${WEEKDAY})*)(?: only)?`,
        ([words]) => weekdaysIn(words),
    ),
    phrase(`${ON}m/?w/?f`, [{ kind: 'weekdays', days: [1, 3, 5] }]),

    phrase(
        `(?:for (?:a total of )?|x ?|durante |por |fu?e?r |uber )(${COUNT}|a) ?${PERIOD}(?: only| lang)?(?:,? (?:and )?then stop)?`,
        ([count, period]) => lasting(count === 'a' ? 1 : numberOf(count), period),
    ),
    // In English a bare "28 days" is as likely the supply that was handed over.
    phrase(
        `(${COUNT}) (?!day|week|wk|month|year|d\\b)${PERIOD}(?: lang|(?=\\.?$))`,
        ([count, period]) => lasting(numberOf(count), period),
    ),
    phrase('continue', [{ kind: 'noEnd' }]),
    // British shorthand: 5/7 is five days, 2/52 two weeks and 3/12 three months.
    phrase('(?:for |x ?)(\\d\\d?)/(7|52|12)', ([count, parts = '']) =>
        lasting(numberOf(count), { 52: 'weeks', 12: 'months' }[parts] ?? 'days'),
    ),
    phrase(
        [
            'life ?-?long|for life|indefinitely|long[ -]term|ongoing',
            'cronico|(?:de forma )?indefinid[oa]|de por vida',
            'dauerhaft|dauertherapie|lebenslang',
        ],
        (_, typed) => [{ kind: 'noEnd' }, { kind: 'note', typed }],
    ),
];
