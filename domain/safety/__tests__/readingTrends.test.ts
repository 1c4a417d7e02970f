import fc from 'fast-check';

import { addDays } from 'domain/time/calendar';

import { readingTrends, weightGainAt } from '../readingTrends';

const zone = 'Europe/Madrid';

function on(day, kind, values, time = '07:00') {
    const takenAt = `${addDays('2027-01-01', day)}T${time}:00.000Z`;
    return { id: `${kind}-${day}-${time}`, kind, values, takenAt, updatedAt: takenAt };
}
const weight = (day, kg, time?) => on(day, 'weight', { kg }, time);
const pressures = (days, systolic, diastolic) =>
    days.map((day) => on(day, 'bp', { systolic, diastolic }));
const rates = (days, bpm) => days.map((day) => on(day, 'hr', { bpm }));
const smoked = (day, cigarettes, time?) => on(day, 'smoking', { cigarettes }, time);

const found = (...readings) =>
    readingTrends(readings.flat(), zone).map(({ severity, finding }) => ({ severity, ...finding }));

test('over 2 kg within three days is a warning, whatever the hour of weighing', () => {
    expect(found(weight(0, 80.1), weight(3, 82.2, '09:00'))).toEqual([
        { severity: 'warning', kind: 'weight-gain', gainKg: 2.1, days: 3, kg: 82.2 },
    ]);
    expect(found(weight(0, 62.4), weight(3, 64.4))).toEqual([]);
    expect(found(weight(0, 80), weight(4, 86))).toEqual([]);
    expect(found(weight(0, 86), weight(1, 80))).toEqual([]);
});

test('a gain that goes on is one condition, and the patient is told at each weight', () => {
    const weights = [80, 82.5, 84, 86].map((kg, day) => weight(day, kg));
    expect(readingTrends(weights, zone)).toMatchObject([
        { key: `${weights[1].id}/weight-gain`, recordId: weights[3].id, finding: { gainKg: 6 } },
    ]);
    expect(weights.map(({ id }) => weightGainAt(id, weights, zone)?.gainKg)).toEqual([
        undefined,
        2.5,
        4,
        6,
    ]);
});

test.each([
    [134, 84, undefined],
    [135, 70, 'notice'],
    [120, 85, 'notice'],
    [159, 99, 'notice'],
    [160, 80, 'warning'],
    [140, 100, 'warning'],
])('a week that averages %d/%d is %s', (systolic, diastolic, severity) => {
    expect(found(pressures([0, 1, 2, 3, 6], systolic, diastolic))[0]?.severity).toBe(severity);
});

test('an average needs five readings in seven days', () => {
    expect(found(pressures([0, 1, 2, 3, 7], 170, 100))).toEqual([]);
});

test('a resting rate over 100 on three days of seven is a warning', () => {
    const cuff = on(6, 'bp', { systolic: 120, diastolic: 80, pulse: 104 });
    expect(found(rates([0, 3], 101), cuff)).toEqual([
        { severity: 'warning', kind: 'fast-at-rest', days: 3, bpm: 104 },
    ]);
    expect(found(rates([0, 3, 6], 100))).toEqual([]);
    expect(found(rates([0, 3, 7], 110))).toEqual([]);
    expect(found(rates([3, 6], 110), cuff)).toEqual([]);
    expect(found(rates([0, 1, 2], 130).map((rate) => ({ ...rate, source: 'monitor' })))).toEqual(
        [],
    );
});

test('smoking after a week without is a notice, unless the count is corrected', () => {
    expect(found(smoked(0, 0), smoked(7, 3), smoked(8, 5))).toEqual([
        { severity: 'notice', kind: 'smoking-again', cigarettes: 3, smokeFreeDays: 7 },
    ]);
    expect(found(smoked(0, 4), smoked(1, 0), smoked(7, 3))).toEqual([]);
    const correction = { ...smoked(7, 0, '06:00'), updatedAt: '2027-01-09T06:00:00.000Z' };
    expect(found(smoked(0, 0), smoked(7, 3), correction)).toEqual([]);
});

test('the order in which readings arrive makes no difference', () => {
    const figures = fc.array(fc.tuple(fc.nat(4), fc.nat(60), fc.nat(30), fc.nat(9)), {
        maxLength: 30,
        size: 'max',
    });
    const histories = figures
        .map((days) =>
            days.flatMap(([kg, mmHg, bpm, cigarettes], day) => [
                weight(day, 80 + kg),
                on(day, 'bp', { systolic: 115 + mmHg, diastolic: 80, pulse: 80 + bpm }),
                smoked(day, Math.max(0, cigarettes - 8)),
            ]),
        )
        .chain((all) =>
            fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
        );
    fc.assert(
        fc.property(histories, ([inOrder, shuffled]) => {
            expect(readingTrends(shuffled, zone)).toEqual(readingTrends(inOrder, zone));
        }),
        { seed: 12 },
    );
});
