import type { Profile } from 'domain/account/records';
import { READING_RANGES } from 'domain/clinical/measurements';
import type { DateRange } from 'domain/folder/dateRange';
import type { MeasurementKind } from 'domain/measurements/readings';
import { type Comparable, isDaily, type Series, seriesOf } from 'domain/measurements/series';
import { addDays, daysBetween } from 'domain/time/calendar';
import { formatDate, formatNumber } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import type { ChartData, ChartLabel } from '../chart/chartData';

const t = i18n.getFixedT(null, 'measurements');

const MIN_SPREAD: Partial<Record<MeasurementKind, number>> = {
    weight: 4,
    hr: 20,
    diet: READING_RANGES.dietScore.max,
    exercise: 30,
    smoking: 4,
};

const AVERAGE_DECIMALS: Partial<Record<Series['name'], number>> = {
    kg: 1,
    score: 1,
    cigarettes: 1,
};

/** One line of a chart's key, which also says in words what the chart shows. */
export interface KeyLine {
    /** Absent where there is only one thing to tell apart. */
    sign?: 'marks' | 'secondMarks' | 'band';
    text: string;
}

function dateLabels({ first, last }: DateRange): ChartLabel[] {
    const days = daysBetween(first, last);
    // The ends come first, so that the middle one gives way.
    return [0, days, Math.round(days / 2)].map((x) => ({
        x,
        text: formatDate(addDays(first, x), days > 300 ? 'medium' : 'short'),
    }));
}

function inWords({ name, points }: Series, unit: string): string {
    const values = points.map(({ y }) => y).sort((a, b) => a - b);
    const total = values.reduce((sum, value) => sum + value, 0);
    const [low, high] = [values[0], values.at(-1)].map((end = 0) => formatNumber(end, 8));
    return t(`series.${name}`, {
        span: low === high ? low : t('series.span', { low, high }),
        average: formatNumber(total / values.length, AVERAGE_DECIMALS[name] ?? 0),
        days: i18n.t('time.days', { count: values.length }),
        total,
        unit,
    }).trim();
}

/** The chart of some readings, for a screen or a printed page. */
export function plotReadings(
    readings: Comparable,
    range: DateRange,
    { timeZone, restingLow: low, restingHigh: high }: Profile,
): { data: ChartData; key: KeyLine[] } {
    const [{ kind, values }] = readings;
    const series = seriesOf(readings, range.first, timeZone);
    const band = kind === 'hr' && low && high ? { low, high } : undefined;

    const key = series.map((one, index): KeyLine => {
        const sign = series.length > 1 ? (['marks', 'secondMarks'] as const)[index] : undefined;
        return { sign, text: inWords(one, kind === 'lab' ? values.unit : '') };
    });
    if (band) key.push({ sign: 'band', text: t('series.restingRange', band) });

    const days = daysBetween(range.first, range.last);
    const drawn = isDaily(kind)
        ? { span: { from: 0, to: days }, bars: series[0]?.points }
        : { span: { from: -0.5, to: days + 0.5 }, lines: series };
    const minSpread = kind === 'lab' ? values.value / 4 : MIN_SPREAD[kind];
    return { data: { ...drawn, band, minSpread, labels: dateLabels(range) }, key };
}
