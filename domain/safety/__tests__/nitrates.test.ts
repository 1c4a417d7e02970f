import { randomUUID } from 'node:crypto';

import { identifierFor } from 'domain/labels/identify';
import { DAY, HOUR, MINUTE } from 'domain/time/units';
import { bundled } from 'server/labels/bundled/bundled';
import { at } from 'test/support/agenda';

import { detectNitrateClashes, detectNitrateUse, nitrateClash, takenAmong } from '../nitrates';

const identify = identifierFor(bundled);
const after = (ms) => new Date(+at('08:00') + ms);

function use(ms, title = 'Nitroglycerin', { form = 'tablet', chestPain = undefined } = {}) {
    const dose = { kind: 'drug', form, asNeeded: true };
    return {
        id: randomUUID(),
        taskId: title,
        title,
        dose,
        chestPain,
        doneAt: after(ms).toISOString(),
    };
}

const taken = (...uses) => takenAmong(uses, [], identify);
const severities = (...uses) => detectNitrateUse(taken(...uses)).map(({ severity }) => severity);

describe('a short-acting nitrate', () => {
    test.each([
        [[0], ['notice']],
        [[0, 15 * MINUTE], ['urgent']],
        [[0, 15 * MINUTE + 1], ['notice']],
        [[0, DAY, 7 * DAY - 1], ['warning']],
        [[0, DAY, 7 * DAY], ['notice']],
        [
            [0, MINUTE, DAY],
            ['urgent', 'notice'],
        ],
    ])('used after %p ms raises %p', (times, raised) => {
        expect(severities(...times.map((ms) => use(ms)))).toEqual(raised);
    });

    test.each([
        [{ atRest: true }, 'urgent'],
        [{ gone: false }, 'urgent'],
        [{ atRest: false, gone: true }, 'notice'],
    ])('with the answers %p raises %s', (chestPain, severity) => {
        expect(severities(use(0, 'GTN spray', { chestPain }))).toEqual([severity]);
    });

    test('used six times in 25 minutes is one alert, in whatever order the uses are given', () => {
        const uses = [0, 5, 10, 15, 20, 25].map((minutes) => use(minutes * MINUTE));
        const detected = detectNitrateUse(taken(...uses));
        expect(detected).toMatchObject([{ severity: 'urgent', finding: { uses: 6, minutes: 25 } }]);
        expect(detectNitrateUse(taken(...uses.toReversed()))).toEqual(detected);
    });

    test('is neither a patch nor a long-acting tablet', () => {
        expect(
            severities(
                use(0, 'Nitroglycerin', { form: 'patch' }),
                use(1, 'Isosorbide mononitrate'),
            ),
        ).toEqual([]);
    });
});

describe.each([
    ['Sildenafil', 'Nitroglycerin', 24],
    ['Nitroglycerin', 'Viagra', 24],
    ['Isosorbide mononitrate', 'Vardenafil', 24],
    ['Tadalafil', 'Nitroglycerin', 48],
    ['Nitroglycerin', 'Cialis', 48],
])('%s and then %s', (first, second, hours) => {
    test.each([
        [hours * HOUR - 1, true],
        [hours * HOUR, false],
    ])('%p ms apart clash for the patient and the care team alike: %p', (gap, clashes) => {
        const before = nitrateClash(identify({ name: second }), after(gap), taken(use(0, first)));
        expect(before?.until).toEqual(clashes ? after(hours * HOUR) : undefined);
        expect(detectNitrateClashes(taken(use(0, first), use(gap, second)))).toMatchObject(
            clashes ? [{ severity: 'urgent', finding: { first, second } }] : [],
        );
    });
});

test('several sprays after one sildenafil are one clash, told by the closest', () => {
    const uses = [use(0, 'Sildenafil'), use(HOUR), use(2 * HOUR), use(3 * HOUR, 'Aspirin')];
    expect(detectNitrateClashes(taken(...uses))).toMatchObject([{ finding: { minutesApart: 60 } }]);
});
