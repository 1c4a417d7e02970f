import { USUAL_TIMES } from 'domain/clinical/directions';

import { COUNT, NUMBER, numberOf } from './quantities';
import { type Phrase, phrase, type Term } from './terms';

type DayPart = keyof typeof USUAL_TIMES;

const IN_THE = '(?:(?:in the|every|each|at) )?';
const POR_LA = '(?:(?:por|en|a) las?|cada|todas las)';

const DAY_PARTS: Record<DayPart, string[]> = {
    morning: [
        `${IN_THE}mornings?|(?:in the |every |q ?)am|(?<=(?:tab|tablet|cap|capsule)s? )am(?=[.,;]|$| \\(| (?:and|&) pm)|mane|om`,
        // By itself, "mañana" can mean tomorrow.
        `${POR_LA} mananas?|manana(?= y (?:noche|tarde))`,
        'morgens|fruh|(?:am|jeden) morgen',
    ],
    noon: [`${IN_THE}(?:noon|midday)|midi`],
    lunch: [`${IN_THE}lunch ?time`, '(?:al? )?mediodia', 'mittags'],
    afternoon: [`${IN_THE}afternoons?`, `(?:${POR_LA} )?tardes?`, 'nachmittags'],
    teatime: [`${IN_THE}tea ?time`],
    evening: [
        `${IN_THE}evenings?|(?:in the |every |q ?)pm|(?<=(?:tab|tablet|cap|capsule)s? |am (?:and|&) )pm`,
        'abends|(?:am|jeden) abend',
    ],
    night: [
        `${IN_THE}(?:night(?: ?time)?|bed ?time)|nightly|before (?:going to )?bed(?:time)?|nocte|(?:q ?|at )?hs`,
        // "ON" (omni nocte), where it cannot be the English word.
        'on(?=$|[,;.)]| \\(| for | prn| po)',
        `(?:${POR_LA} )?noches?|(?:al|antes de) (?:acostarse|dormir)`,
        'nachts|zur nacht|vor dem schlafen(?:gehen)?',
    ],
};

export const SOME_TIME = `(?:(?:at least )?${NUMBER} ?(?:min(?:ute[sn]?|utos|s)?|hours?|horas?|stunden?) )?`;
const AROUND = `${SOME_TIME}(?:with|before|after|at|con|en|(?:antes|despues) del?|tras|zum|(?:vor|nach|mit) dem)`;

const MEALS: [DayPart, string][] = [
    ['morning', `(?:${AROUND} )?(?:breakfast|(?:el )?desayuno|fruhstuck)`],
    // "Con la comida" is left out: it means both with lunch and with food.
    [
        'lunch',
        `(?:${AROUND} )?(?:lunch|(?:el )?almuerzo|mittagessen)|en (?:la )?comida|comida(?= y cena)`,
    ],
    [
        'evening',
        `(?:${AROUND} )?(?:dinner|supper|(?:the |your )?evening meal|(?:la )?cena|abendessen)`,
    ],
];

const A_DAY =
    '(?: (?:a|per|each|every) day| daily| ?/ ?(?:day|dia|tag|d)| (?:al|por) dia| diarias?| tae?glich| tgl| (?:pro|am) tag)';
const EVERY = '(?:every |q ?|cada |c/ ?|/ ?|alle )';
const HOURS = '(?:hours?|hrs?|horas?|stunden|std|h)';
const MINUTES = 'min(?:ute[sn]|utos|s)?';
const SPAN = `(${COUNT})(?:(?: ?- ?| (?:to|a|o|bis) )(${COUNT}))?`;

const at = (part: DayPart, typed: string): Term => ({
    kind: 'time',
    time: USUAL_TIMES[part],
    isClock: false,
    typed,
});
const timesADay = (count: number): Term[] => [{ kind: 'timesADay', count }];

function clock(typed: string, hours: number, minutes = '00'): Term[] | null {
    const time = `${String(hours).padStart(2, '0')}:${minutes}`;
    return hours < 24 ? [{ kind: 'time', time, isClock: true, typed }] : null;
}

function everyHours([low, high]: (string | undefined)[]): Term[] {
    const hours = numberOf(low);
    if (high || hours % 24) return [{ kind: 'gap', minutes: hours * 60, isRange: Boolean(high) }];
    return hours === 24 ? timesADay(1) : [{ kind: 'everyDays', count: hours / 24 }];
}

/** When in the day it is taken. */
export const TIME_PHRASES: Phrase[] = [
    ...Object.entries(DAY_PARTS).map(([part, wordings]) =>
        phrase(wordings, (_, typed) => [at(part as DayPart, typed)]),
    ),
    ...MEALS.map(([part, wording]) =>
        phrase(wording, (_, typed) => [at(part, typed), { kind: 'note', typed }]),
    ),
    phrase(
        `${SOME_TIME}(?:(?:with or (?:just )?after|with|before|after) meals|ac|pc|(?:con|(?:antes|despues) de) las comidas|(?:zu|vor|nach) den mahlzeiten)`,
        (_, typed) => [{ kind: 'withMeals' }, { kind: 'note', typed }],
    ),
    // Without "at", "2 pm" may be two tablets in the evening, and "1 am Abend" is German.
    phrase(
        '(?:at |@ ?|(?![1-4] [ap]m))(1[0-2]|0?[1-9])(?:[:.]([0-5]\\d))? ?([ap])m(?! [a-z]*(?:tag|woch))',
        ([hour, minutes, half], typed) =>
            clock(typed, (Number(hour) % 12) + (half === 'p' ? 12 : 0), minutes),
    ),
    // "At 6:00" could be either end of the day, so the hour needs both of its digits.
    phrase(
        '(?:(?:at|a las?|um) |@ ?)?(\\d\\d):([0-5]\\d)(?: ?(?:h|horas))?',
        ([hour, minutes], typed) => clock(typed, Number(hour), minutes),
    ),
    phrase('(?:um )?(\\d\\d?)(?:[:.]([0-5]\\d))? uhr', ([hour, minutes], typed) =>
        clock(typed, Number(hour), minutes),
    ),

    phrase(`(${COUNT})[ -]?(?:times?|time\\(s\\)|x|vez|veces|mal)${A_DAY}`, ([count]) =>
        timesADay(numberOf(count)),
    ),
    phrase(`(\\d) \\((${COUNT})\\) times?${A_DAY}`, ([count, again]) =>
        numberOf(count) === numberOf(again) ? timesADay(numberOf(count)) : null,
    ),
    phrase(`(ein|zwei|drei|vier)mal${A_DAY}`, ([count]) => timesADay(numberOf(count))),
    phrase('once(?: (?:a|per|each|every) day|[ -]daily)|od|qd|q ?day|q ?daily', timesADay(1)),
    phrase('twice(?: (?:a|per|each|every) day|[ -]daily)|bid|bds?', timesADay(2)),
    phrase('thrice daily|tid|tds', timesADay(3)),
    phrase('qid|qds', timesADay(4)),

    phrase(`${EVERY}${SPAN} ?${HOURS}`, everyHours),
    phrase(`(?:every )?${SPAN}[ -]?(?:hourly|hrly|stundlich)`, everyHours),
    phrase(`every (\\d+) \\((${COUNT})\\) (hours|minutes)`, ([count, again, unit]) => {
        if (numberOf(count) !== numberOf(again)) return null;
        return unit === 'hours'
            ? everyHours([count])
            : [{ kind: 'gap', minutes: numberOf(count), isRange: false }];
    }),
    phrase(`${EVERY}${SPAN} ?${MINUTES}`, ([low, high]) => [
        { kind: 'gap', minutes: numberOf(low), isRange: Boolean(high) },
    ]),
    phrase(
        `at least (?=\\w+ (?:h|min))(?:(${COUNT}) ${HOURS} )?(?:(${COUNT}) minutes? )?apart`,
        ([hours = '0', minutes = '0']) => [
            { kind: 'gap', minutes: numberOf(hours) * 60 + numberOf(minutes), isRange: true },
        ],
    ),
];
