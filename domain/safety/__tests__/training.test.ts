import { completeSession } from 'domain/training/records';

import { detectInSession, startCautions } from '../training';

const NOW = new Date('2027-01-07T10:00:00Z');
const hoursAgo = (hours) => new Date(NOW - hours * 3_600_000).toISOString();
const ZONE = { low: 90, high: 120 };

const session = (fields) => ({
    ...completeSession({ startedAt: hoursAgo(1), ...fields }),
    id: 'it',
});
const alertsFor = (fields, limit?) =>
    detectInSession(session(fields), limit).map(
        ({ severity, finding }) => `${severity} ${finding.episode ?? finding.kind}`,
    );
const steady = (bpm) => Array.from({ length: 24 }, (_, step) => ({ t: 5 * step, bpm }));

test.each([
    [{ effort: 7, restingBpm: 100, talkTest: 'words', secondsAbove: 300 }, []],
    [{ secondsAbove: 301 }, ['warning training-above-zone']],
    [{ effort: 8 }, ['warning training-effort']],
    [{ symptoms: ['dizzy'] }, ['warning training-symptoms']],
    [{ symptoms: ['dizzy', 'chestPain'] }, ['urgent training-symptoms']],
    [{ cautions: [{ kind: 'nitrate' }] }, ['warning training-caution']],
    [{ restingBpm: 101 }, ['warning training-caution']],
    [{ zone: ZONE, samples: steady(145), secondsAbove: 900 }, ['warning fast']],
    [{ zone: ZONE, samples: steady(185) }, ['urgent very-fast']],
    [{ zone: ZONE, samples: steady(34) }, ['urgent slow']],
    [{ stopBpm: 150, samples: steady(145) }, []],
])('session %# raises the right alerts', (fields, alerts) =>
    expect(alertsFor(fields)).toEqual(alerts),
);

test("a session with no zone of its own is judged by the patient's", () => {
    expect(alertsFor({ samples: steady(145) }, { low: 75, high: 105 })).toEqual([
        'urgent very-fast',
    ]);
    expect(alertsFor({ samples: steady(145), zone: ZONE }, { low: 75, high: 105 })).toEqual([
        'warning fast',
    ]);
});

test('stored samples keep each peak, so they never overrule what the app saw second by second', () => {
    expect(alertsFor({ zone: ZONE, samples: steady(185), episodes: [] })).toEqual([]);
});

describe('before starting', () => {
    const pressure = (systolic, diastolic, pulse?) => ({
        kind: 'bp',
        values: { systolic, diastolic, pulse },
    });
    const nitrate = (hours, asNeeded = true) => ({
        doneAt: hoursAgo(hours),
        dose: { asNeeded },
        identity: { groups: ['nitrate', 'shortActingNitrate'] },
    });
    const episode = (hours) =>
        session({ startedAt: hoursAgo(hours), zone: ZONE, samples: steady(185) });
    const chestPain = (hours) => session({ startedAt: hoursAgo(hours), symptoms: ['chestPain'] });

    test.each([
        ['ordinary figures', { todaysReadings: [pressure(179, 109), pressure(90, 60)] }, 100, []],
        ['a fast resting rate', {}, 101, ['resting-rate']],
        ['a very slow one', {}, 40, ['resting-rate']],
        ['one that a beta-blocker has slowed', {}, 48, []],
        ['an episode in the last session', { sessions: [episode(1)] }, 70, ['episode']],
        ['an episode over a day ago', { sessions: [episode(25)] }, 70, []],
        [
            "a cuff's fast pulse",
            { todaysReadings: [pressure(120, 80, 108)] },
            null,
            ['resting-rate'],
        ],
        ['a pulse that has since settled', { todaysReadings: [pressure(120, 80, 108)] }, 72, []],
        ['a high systolic', { todaysReadings: [pressure(180, 90)] }, null, ['high-pressure']],
        ['a high diastolic', { todaysReadings: [pressure(150, 110)] }, null, ['high-pressure']],
        ['a low pressure', { todaysReadings: [pressure(89, 60)] }, null, ['low-pressure']],
        [
            'a pressure measured again',
            { todaysReadings: [pressure(185, 100), pressure(150, 90)] },
            null,
            [],
        ],
        ['a nitrate last night', { taken: [nitrate(23)] }, null, ['nitrate']],
        ['a nitrate planned before exercise', { taken: [nitrate(0.1, false)] }, null, []],
        ['chest pain in training yesterday', { sessions: [chestPain(23)] }, null, ['chest-pain']],
        ['both, over a day ago', { taken: [nitrate(25)], sessions: [chestPain(25)] }, null, []],
    ])('%s', (_, signs, restingBpm, kinds) => {
        const all = { todaysReadings: [], taken: [], sessions: [], ...signs };
        expect(startCautions(all, restingBpm, NOW).map(({ kind }) => kind)).toEqual(kinds);
    });
});
