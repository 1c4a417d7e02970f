import { z } from 'zod';

import { wordList } from './quantities';
import { type Phrase, phrase, type Term } from './terms';

const MONTHS = wordList({
    1: 'jan(?:uary?)?|enero',
    2: 'feb(?:ruary?)?|febrero',
    3: 'mar(?:ch|zo?)?',
    4: 'apr(?:il)?|abril',
    5: 'mayo?|mai',
    6: 'jun(?:e|io?)?',
    7: 'jul(?:y|io?)?',
    8: 'aug(?:ust)?|agosto',
    9: 'sep(?:t|tember|tiembre)?',
    10: 'o[ck]t(?:ober|ubre)?',
    11: 'nov(?:ember|iembre)?',
    12: 'de[cz](?:ember)?|diciembre',
});

const UNTIL = '(?:until|hasta(?: el)?|bis(?: zum)?)';
const DAY = '(\\d\\d?)(?:st|nd|rd|th|\\.)?';
const MONTH = `(${MONTHS.pattern})`;
const YEAR = '(20\\d\\d)(?:,? (?:and )?then stop)?';

function until(day = '', month = '', year = ''): Term[] | null {
    const date = [year, MONTHS.meaningOf(month) ?? month, day]
        .map((part) => part.padStart(2, '0'))
        .join('-');
    return z.iso.date().safeParse(date).success ? [{ kind: 'until', date }] : null;
}

/** The last day, where a date has its year and cannot be read two ways. */
export const END_PHRASES: Phrase[] = [
    phrase(`${UNTIL} ${DAY}(?: de |[ -])${MONTH}(?: de |[ -])${YEAR}`, (parts) => until(...parts)),
    phrase(`${UNTIL} ${MONTH} ${DAY},? ${YEAR}`, ([month, day, year]) => until(day, month, year)),
    phrase(`${UNTIL} (20\\d\\d)-(\\d\\d)-(\\d\\d)`, (parts) => until(...parts.reverse())),
    // In English, 08/01 is January in Britain and August in America.
    phrase(`(${UNTIL}) (\\d\\d?)[./-](\\d\\d?)[./-]${YEAR}`, ([word, first, second, year]) => {
        if (word !== 'until' || Number(first) > 12) return until(first, second, year);
        return Number(second) > 12 ? until(second, first, year) : null;
    }),
];
