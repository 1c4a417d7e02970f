import { comingDoseTimes } from 'domain/agenda/comingDoseTimes';
import { localTime } from 'domain/time/zone';
import { at, day, MADRID, prescribe, tablets } from 'test/support/agenda';

import { doseDetail, dueWords, formatWhen } from '../words';

const AT_HOME = { zone: MADRID, isLocal: true };

describe('between two clocks', () => {
    const NEW_YORK = 'America/New_York';
    const abroad = prescribe('Ticagrelor', tablets('90 mg', ['08:00', '20:00']), {
        zone: NEW_YORK,
    });

    it('says whose clock a time is on', () => {
        const [morning] = abroad.dosesOn(day());
        const taken = { ...morning, status: 'done', doneAt: at('14:00').toISOString() };
        expect(doseDetail(taken, AT_HOME)).toBe(
            '1 tablet · taken at 08:00 New York time (14:00 here)',
        );
        expect(dueWords(taken, day(), { zone: MADRID, isLocal: false })).toBe(
            '08:00 New York time',
        );
        expect(
            formatWhen(at('20:05'), MADRID, at('20:00'), { zone: NEW_YORK, isLocal: true }),
        ).toBe('today at 20:05 Madrid time (14:05 here)');
    });

    it('gives the real times after a move, also of a dose whose new time has passed', () => {
        const after = (time) =>
            comingDoseTimes([abroad.plan], [], MADRID, at(time)).map((due) =>
                localTime(due, MADRID),
            );
        expect(after('15:00')).toEqual(['20:00', '08:00']);
        expect(after('11:00')).toEqual(['14:00', '20:00', '08:00']);
    });
});

it.each([
    ['00:20', 0, 'Yesterday, 23:00 Madrid time (today at 17:00 here)'],
    ['00:20', 1, '23:00 Madrid time (tomorrow at 17:00 here)'],
    ['14:00', 1, '23:00 Madrid time (17:00 here)'],
])(
    'in New York when it is %s in Madrid, says which day the dose of day %i is here',
    (time, count, words) => {
        const [dose] = prescribe('Warfarin', tablets('5 mg', ['23:00'])).dosesOn(day(count));
        const clock = { zone: 'America/New_York', isLocal: true, now: at(time, 1) };
        expect(dueWords(dose, day(1), clock)).toBe(words);
    },
);
