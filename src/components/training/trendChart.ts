import type { TrainingWeek } from 'domain/training/progress';
import type { ChartData } from 'src/components/chart/chartData';
import { formatDate } from 'src/locales/format';

export const TRENDS = ['minutes', 'effort', 'restingBpm', 'pace'] as const;
export type Trend = (typeof TRENDS)[number];

const LABELS = 4;

/** So that a small wobble does not look like progress, or its loss. */
const MIN_SPREAD = { effort: 6, restingBpm: 20, pace: 2 };

/** Empty weeks from before the patient began would look like weeks in which they did nothing. */
export function sinceFirstExercise(weeks: TrainingWeek[]): TrainingWeek[] {
    return weeks.slice(weeks.findIndex(({ minutes }) => minutes > 0));
}

/** `null` when no week has this figure. */
export function trendChart(weeks: TrainingWeek[], trend: Trend): ChartData | null {
    const points = weeks.flatMap(({ [trend]: y }, x) => (y === null ? [] : { x, y }));
    if (!points.some(({ y }) => y > 0)) return null;
    const step = Math.ceil(weeks.length / LABELS);
    const frame = {
        span: { from: 0, to: weeks.length - 1 },
        labels: weeks
            .map(({ monday }, x) => ({ x, text: formatDate(monday, 'short') }))
            .filter(({ x }) => (weeks.length - 1 - x) % step === 0),
    };
    return trend === 'minutes'
        ? { ...frame, bars: points, target: weeks.at(-1)?.planned.minutes || undefined }
        : { ...frame, lines: [{ points }], minSpread: MIN_SPREAD[trend] };
}
