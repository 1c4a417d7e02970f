import fc from 'fast-check';

import { layOutChart } from '../layOutChart';
import { valueAxis } from '../valueAxis';

const SIZE = { width: 300, height: 180, fontSize: 13 };
const span = { from: 0, to: 100 };
const count = (path) => path.split('M').length - 1;
const lineOf = (...values) => ({ points: values.map((y, x) => ({ x, y })) });

test('an axis has round ends and no stray decimals', () => {
    expect(valueAxis({ span, lines: [lineOf(72, 147)] }, 4).ticks).toEqual([
        60, 80, 100, 120, 140, 160,
    ]);
    expect(valueAxis({ span, lines: [lineOf(0.1, 0.4)] }, 4).ticks).toEqual([0.1, 0.2, 0.3, 0.4]);
});

test('a small wobble is shown as small', () => {
    const { min, max } = valueAxis({ span, lines: [lineOf(82, 82.2)], minSpread: 4 }, 4);
    expect([min, max]).toEqual([80, 85]);
});

test('bars rise from zero, and a bar of zero still shows', () => {
    expect(valueAxis({ span, bars: lineOf(40, 45).points }, 4).min).toBe(0);
    const { bars } = layOutChart({ span, bars: lineOf(0).points }, SIZE).paths;
    const [, top, bottom] = / ([\d.]+)H.*V([\d.]+)/.exec(bars);
    expect(bottom - top).toBeCloseTo(2);
});

test('a line breaks at a gap, and a lone point in a dense line keeps its mark', () => {
    const points = [...lineOf(...Array(60).fill(90)).points, { x: 80, y: 95 }];
    const { paths } = layOutChart({ span, lines: [{ points, maxGap: 1 }] }, SIZE);
    expect([count(paths.line), count(paths.marks)]).toEqual([2, 1]);
});

test("a band's ends are labelled, and a label that would overlap is left out", () => {
    const labels = [
        { x: 0, text: 'Warm-up' },
        { x: 4, text: 'Main' },
        { x: 100, text: 'Cool-down' },
    ];
    const data = { span, lines: [lineOf(60, 140)], band: { low: 82, high: 118 }, labels };
    const shown = layOutChart(data, SIZE).texts.map(({ text }) => text);
    expect(shown).toEqual(['118', '82', '60', '100', '140', 'Warm-up', 'Cool-down']);
});

test('any values, or none, are drawn inside the frame', () => {
    const value = fc
        .tuple(fc.nat(9_999_999), fc.nat(6))
        .map(([digits, places]) => digits / 10 ** places);
    fc.assert(
        fc.property(fc.array(value), fc.boolean(), (values, asBars) => {
            const line = lineOf(...values);
            const drawn = asBars ? { bars: line.points } : { lines: [line] };
            const data = { span: { from: 0, to: Math.max(0, values.length - 1) }, ...drawn };
            const { paths, texts } = layOutChart(data, SIZE);

            const all = Object.values(paths).join('');
            expect(all).not.toMatch(/NaN|Infinity/);
            const corners = [...all.matchAll(/[ML](-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({
                x,
                y,
            }));
            const outside = ({ x, y }) => x < 0 || x > SIZE.width || y < 0 || y > SIZE.height;
            expect([...corners, ...texts].filter(outside)).toEqual([]);
        }),
        { seed: 6, numRuns: 500 },
    );
});
