import { confirm, leaveOut, skip } from 'domain/agenda/commands';
import { at, day, prescribe, tablets } from 'test/support/agenda';

import { detectMissedDoses, reasonToCall } from '../missedDoses';

const [CLOT, HEART, OTHER] = [['clot', 'heart'], ['heart'], []];

const ANSWERS = {
    '.': (dose) => confirm(dose, new Date(dose.dueAt)).fields,
    m: (dose) => dose,
    f: (dose) => skip(dose, 'forgot').fields,
    r: (dose) => skip(dose, 'ran-out').fields,
    s: (dose) => skip(dose, 'side-effects').fields,
    x: (dose) => leaveOut(dose).fields,
};

/** A letter a day at 08:00: taken (.), missed, forgot, ran out, side effects, or removed (x). */
function dosesOf(pattern) {
    const { dosesOn } = prescribe('Medicine', tablets('5 mg', ['08:00']));
    return [...pattern].map((letter, count) => ANSWERS[letter](dosesOn(day(count))[0]));
}

function detect(pattern, groups, known = {}) {
    const now = at('12:00', pattern.length - 1);
    return detectMissedDoses(dosesOf(pattern), { groups, now, lastSyncAt: now, ...known });
}

const severities = (...args) => detect(...args).map(({ severity }) => severity);

test.each([
    ['...', CLOT, []],
    ['.x.', CLOT, []],
    ['.m.', OTHER, ['notice']],
    ['mmmm', OTHER, ['notice']],
    ['.r.', OTHER, ['warning']],
    ['.s.', OTHER, ['warning']],
    ['m.f', HEART, ['notice']],
    ['m..f..m', HEART, ['warning']],
    ['m..f...m', HEART, ['notice']],
    ['m.......m', HEART, ['notice', 'notice']],
    ['mmm....m', HEART, ['warning']],
    ['mmm.....m', HEART, ['warning', 'notice']],
    ['.m.', CLOT, ['warning']],
    ['m.f', CLOT, ['warning']],
    ['mf', CLOT, ['urgent']],
    ['mxm', CLOT, ['urgent']],
    ['.r.', CLOT, ['urgent']],
    ['.s.', CLOT, ['urgent']],
    ['mm.m', CLOT, ['urgent', 'warning']],
])('%s of a medicine in the groups %p raises %p', (pattern, groups, raised) => {
    expect(severities(pattern, groups)).toEqual(raised);
});

test('a dose counts from the minute in which it is missed', () => {
    expect(severities('m', CLOT, { now: at('10:00:59') })).toEqual([]);
    expect(severities('m', CLOT, { now: at('10:01') })).toEqual(['warning']);
});

test.each([
    [null, 'warning'],
    [at('10:00:59', 1), 'warning'],
    [at('10:01', 1), 'urgent'],
])('two unanswered clot doses, with the last sync at %p, raise %s', (lastSyncAt, severity) => {
    expect(detect('mm', CLOT, { lastSyncAt })).toMatchObject([
        { severity, finding: { unsynced: severity === 'warning' } },
    ]);
});

test('a fortnight without is one alert, which names the medicine and the reason', () => {
    expect(detect(`.m${'r'.repeat(13)}`, CLOT)).toMatchObject([
        {
            since: at('08:00', 1).toISOString(),
            at: at('08:00', 14).toISOString(),
            finding: { name: 'Medicine', count: 14, skipped: 13, reasons: ['ran-out'] },
        },
    ]);
});

test.each([
    ['.m', CLOT, null],
    ['mf', CLOT, 'clot-doses-in-a-row'],
    ['.r', CLOT, 'clot-dose-skipped'],
    ['mm', HEART, null],
    ['.s', OTHER, 'dose-skipped'],
])('after %s in the groups %p, the patient’s reason to call is %p', (pattern, groups, reason) => {
    const doses = dosesOf(pattern);
    expect(reasonToCall(doses[1], [...doses, ...dosesOf('mm')], groups, at('12:00', 1))).toBe(
        reason,
    );
});
