import { comparableSets, onePerDay, seriesOf } from '../series';

const points = (kind, ...entries) =>
    seriesOf(
        entries.map(([takenAt, values]) => ({ kind, takenAt, values })),
        '2027-03-27',
        'Europe/Madrid',
    ).map((series) => series.points.map(({ x, y }) => `${x}: ${y}`));

test('lab results share a chart only when test and unit both match, however they are spelt', () => {
    const results = [
        ['Creatinine', 'µmol/L', 88],
        ['Creatinine', 'mg/dL', 1],
        ['Glucose', 'mg/dL', 95],
        ['creatinine', 'umol / l', 90],
    ].map(([test, unit, value]) => ({ kind: 'lab', values: { test, unit, value } }));

    const sets = [...comparableSets(results).values()];
    expect(sets.map((set) => set.map(({ values }) => values.value))).toEqual([[88, 90], [1], [95]]);
});

test("exercise adds up within the patient's own day", () => {
    expect(
        points(
            'exercise',
            ['2027-03-27T08:00Z', { minutes: 20 }],
            ['2027-03-27T22:59Z', { minutes: 15 }],
            ['2027-03-27T23:00Z', { minutes: 10 }],
        ),
    ).toEqual([['0: 35', '1: 10']]);
});

test("a day's later count of cigarettes replaces its earlier one", () => {
    expect(
        points(
            'smoking',
            ['2027-03-27T11:00Z', { cigarettes: 3 }],
            ['2027-03-27T20:00Z', { cigarettes: 5 }],
        ),
    ).toEqual([['0: 5']]);
});

test('every blood pressure is plotted at its time of day, also after the clocks change', () => {
    expect(
        points(
            'bp',
            ['2027-03-28T16:00:00Z', { systolic: 185, diastolic: 112 }],
            ['2027-03-28T16:00:50Z', { systolic: 150, diastolic: 90 }],
        ),
    ).toEqual([
        ['1.25: 185', '1.25: 150'],
        ['1.25: 112', '1.25: 90'],
    ]);
});

test('a day has the sum of its exercise, and the count that was written last', () => {
    const entry = (kind, values, time, written) => ({
        kind,
        values,
        takenAt: `2027-01-06T${time}:00.000Z`,
        updatedAt: `2027-01-${written}:00.000Z`,
    });
    const day = [
        entry('smoking', { cigarettes: 2 }, '08:00', '07T08:00'),
        entry('exercise', { minutes: 30 }, '09:00', '06T09:00'),
        entry('exercise', { minutes: 15 }, '17:00', '06T17:00'),
        entry('smoking', { cigarettes: 12 }, '21:00', '06T21:00'),
    ];
    expect(onePerDay(day, 'UTC').map(({ values }) => values)).toEqual([
        { cigarettes: 2 },
        { minutes: 45 },
    ]);
});
