import type { ChartData } from './chartData';

interface ValueAxis {
    min: number;
    max: number;
    /** Round values from `min` to `max`. */
    ticks: number[];
}

/** The smallest of 1, 2, 5, 10, 20 and so on, up or down, that is at least `rough`. */
function roundStep(rough: number): number {
    const power = 10 ** Math.floor(Math.log10(rough));
    return power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
}

/** Round ends that hold everything on the chart, about `steps` steps apart. */
export function valueAxis(data: ChartData, steps: number): ValueAxis {
    const { lines = [], bars, band, target, minSpread = 0 } = data;
    const values = [
        ...[...lines.flatMap((line) => line.points), ...(bars ?? [])].map((point) => point.y),
        ...[bars && 0, band?.low, band?.high, target].filter((value) => value !== undefined),
    ];
    const least = values.reduce((a, b) => Math.min(a, b), values[0] ?? 0);
    const most = values.reduce((a, b) => Math.max(a, b), least);

    const spread = Math.max(most - least, minSpread, most / 100) || 1;
    const low = Math.max(Math.min(least, 0), (least + most - spread) / 2);
    // Bars count whole things.
    const step = Math.max(roundStep(spread / steps), bars ? 1 : 0);
    const tidy = (value: number): number => Number(value.toPrecision(12));
    const first = Math.floor(tidy(low / step));
    const last = Math.ceil(tidy((low + spread) / step));
    return {
        min: tidy(first * step),
        max: tidy(last * step),
        ticks: Array.from({ length: last - first + 1 }, (_, index) => tidy((first + index) * step)),
    };
}
