import { DAY } from 'domain/time/units';
import { localDate, localTime } from 'domain/time/zone';

import { labSeriesOf } from './labs';
import type { MeasurementKind } from './readings';
import type { Measurement } from './records';

const PLOTTED = {
    weight: ['kg'],
    bp: ['systolic', 'diastolic'],
    hr: ['bpm'],
    diet: ['score'],
    exercise: ['minutes'],
    smoking: ['cigarettes'],
    lab: ['value'],
} as const;

export type SeriesName = (typeof PLOTTED)[MeasurementKind][number];

export interface Series {
    name: SeriesName;
    /** `x` counts days from noon on the first date. */
    points: { x: number; y: number }[];
}

/** Whether an entry describes a whole day. */
export function isDaily(kind: MeasurementKind): boolean {
    return kind === 'diet' || kind === 'smoking' || kind === 'exercise';
}

/** At least one reading, oldest first, all of one kind and, for labs, of one test and unit. */
export type Comparable = [Measurement, ...Measurement[]];

export function comparisonKey(reading: Measurement): string {
    return reading.kind === 'lab' ? labSeriesOf(reading.values) : reading.kind;
}

/** Sorts readings into the sets that may share a chart, by `comparisonKey`. */
export function comparableSets(readings: Measurement[]): Map<string, Comparable> {
    const sets = new Map<string, Comparable>();
    for (const reading of readings) {
        const key = comparisonKey(reading);
        if (!sets.get(key)?.push(reading)) sets.set(key, [reading]);
    }
    return sets;
}

function combined(earlier: Measurement, later: Measurement): Measurement {
    if (earlier.kind === 'exercise' && later.kind === 'exercise') {
        const minutes = earlier.values.minutes + later.values.minutes;
        return { ...later, values: { ...later.values, minutes } };
    }
    // A correction of yesterday's count carries whatever time the form offered.
    return earlier.updatedAt > later.updatedAt ? earlier : later;
}

/**
 * Leaves one entry a day of each kind that describes a whole day: its exercise added up, and the
 * diet score or cigarette count that was written last.
 */
export function onePerDay(readings: Measurement[], zone: string): Measurement[] {
    const kept = new Map<string | Measurement, Measurement>();
    for (const reading of readings) {
        const { kind, takenAt } = reading;
        const key = isDaily(kind) ? `${kind}/${localDate(takenAt, zone)}` : reading;
        const earlier = kept.get(key);
        kept.set(key, earlier ? combined(earlier, reading) : reading);
    }
    return [...kept.values()];
}

export function seriesOf(readings: Comparable, firstDate: string, zone: string): Series[] {
    const [{ kind }] = readings;
    const origin = Date.parse(`${firstDate}T12:00Z`);
    const placed = onePerDay(readings, zone).map(({ takenAt, values }) => {
        const time = isDaily(kind) ? '12:00' : localTime(takenAt, zone);
        const x = (Date.parse(`${localDate(takenAt, zone)}T${time}Z`) - origin) / DAY;
        return { x, values: values as Record<SeriesName, number> };
    });
    return PLOTTED[kind].map((name) => ({
        name,
        points: placed.map(({ x, values }) => ({ x, y: values[name] })),
    }));
}
