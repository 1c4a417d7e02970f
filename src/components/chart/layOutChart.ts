import type { ChartData, ChartLabel, ChartLine, ChartPoint } from './chartData';
import { disc, polyline, rectangle, square } from './paths';
import { valueAxis } from './valueAxis';

/** From back to front. */
export const CHART_LAYERS = [
    'band',
    'highlights',
    'grid',
    'bars',
    'guides',
    'secondLine',
    'secondMarks',
    'line',
    'marks',
] as const;

export type ChartLayer = (typeof CHART_LAYERS)[number];

interface ChartSize {
    width: number;
    height: number;
    fontSize: number;
}

interface ChartText extends ChartPoint {
    text: string;
    anchor: 'middle' | 'end';
}

/** A chart in pixels, which a screen and a printed page each draw in their own way. */
interface ChartLayout {
    /** SVG path data. A layer with nothing in it is empty. */
    paths: Record<ChartLayer, string>;
    texts: ChartText[];
}

const MARK_RADIUS = 3;
const MAX_BAR_WIDTH = 40;
const GAP = 8;

/** Text cannot be measured before it is drawn, so this errs on the wide side. */
const widthOf = (text: string, fontSize: number): number => text.length * fontSize * 0.58;

function unbrokenRuns({ points, maxGap = Infinity }: ChartLine): ChartPoint[][] {
    const runs: ChartPoint[][] = [];
    for (const point of points) {
        const run = runs.at(-1);
        const previous = run?.at(-1);
        if (run && previous && point.x - previous.x <= maxGap) run.push(point);
        else runs.push([point]);
    }
    return runs;
}

/** Keeps each item, in order, unless it clashes with one already kept. */
function withoutClashes<Item>(items: Item[], clash: (a: Item, b: Item) => boolean): Item[] {
    const kept: Item[] = [];
    for (const item of items) if (!kept.some((other) => clash(item, other))) kept.push(item);
    return kept;
}

/** `labels` are in pixels. */
function textsBelow(labels: ChartLabel[], { width, height, fontSize }: ChartSize): ChartText[] {
    const half = (text: string): number => widthOf(text, fontSize) / 2;
    return withoutClashes(
        labels.map(({ x, text }) => ({
            x: Math.max(half(text), Math.min(x, width - half(text))),
            y: height - fontSize / 3,
            text,
            anchor: 'middle',
        })),
        (a, b) => Math.abs(a.x - b.x) < half(a.text) + half(b.text),
    );
}

export function layOutChart(data: ChartData, size: ChartSize): ChartLayout {
    const { span, lines, bars, band, target, highlights = [], dividers = [], labels = [] } = data;
    const { width, height, fontSize } = size;

    const top = fontSize * 0.75;
    const bottom = height - (labels.length ? fontSize * 2 : top);
    const axis = valueAxis(data, Math.max(5, Math.floor((bottom - top) / (fontSize * 2))));
    const y = (value: number): number =>
        bottom - ((value - axis.min) / (axis.max - axis.min)) * (bottom - top);
    // The band's ends and the target come first, so a round number gives way to them.
    const levels = withoutClashes(
        [band?.high, band?.low, target, ...axis.ticks].filter((level) => level !== undefined),
        (a, b) => Math.abs(y(a) - y(b)) < fontSize * 1.5,
    );

    const left = Math.max(...levels.map((level) => widthOf(`${level}`, fontSize))) + GAP + 2;
    const right = width - MARK_RADIUS - 1;
    const overhang = bars || span.from === span.to ? 0.5 : 0;
    const unit = (right - left) / (span.to - span.from + 2 * overhang);
    const x = (value: number): number => left + (value - span.from + overhang) * unit;

    const place = (point: ChartPoint): ChartPoint => ({ x: x(point.x), y: y(point.y) });
    const across = (value: number): string =>
        polyline([left, right].map((end) => ({ x: end, y: y(value) })));
    const upright = (value: number): string =>
        polyline([top, bottom].map((end) => ({ x: x(value), y: end })));
    const halfBar = Math.max(1, Math.min(unit * 0.7, MAX_BAR_WIDTH)) / 2;
    const bar = (tip: ChartPoint): string =>
        // A day recorded as zero keeps a stub, to tell it from a day with no record.
        rectangle(
            { x: tip.x - halfBar, y: Math.min(tip.y, bottom - 2) },
            { x: tip.x + halfBar, y: bottom },
        );

    function trace(line: ChartLine | undefined, mark: typeof disc): [string, string] {
        const runs = line ? unbrokenRuns(line).map((run) => run.map(place)) : [];
        const roomy = runs.flat().length * MARK_RADIUS * 2.5 <= right - left;
        const marked = runs
            .filter((run) => (roomy && !line?.continuous) || run.length === 1)
            .flat();
        return [runs.map(polyline).join(''), marked.map((at) => mark(at, MARK_RADIUS)).join('')];
    }
    const [line, marks] = trace(lines?.[0], disc);
    const [secondLine, secondMarks] = trace(lines?.[1], square);

    return {
        paths: {
            band: band ? rectangle({ x: left, y: y(band.high) }, { x: right, y: y(band.low) }) : '',
            highlights: highlights
                .map(({ from, to }) => rectangle({ x: x(from), y: top }, { x: x(to), y: bottom }))
                .join(''),
            grid: levels.map((level) => (level === target ? '' : across(level))).join(''),
            bars: bars?.map(place).map(bar).join('') ?? '',
            guides: dividers.map(upright).join('') + (target === undefined ? '' : across(target)),
            secondLine,
            secondMarks,
            line,
            marks,
        },
        texts: [
            ...levels.map((level): ChartText => {
                const baseline = y(level) + fontSize / 3;
                return { x: left - GAP, y: baseline, text: `${level}`, anchor: 'end' };
            }),
            ...textsBelow(
                labels.map((label) => ({ ...label, x: x(label.x) })),
                size,
            ),
        ],
    };
}
