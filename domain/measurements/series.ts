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

/** Kinds that describe a whole day, and what a second entry for that day does. */
const BY_DAY: Partial<Record<MeasurementKind, 'adds' | 'replaces'>> = {
    diet: 'replaces',
    smoking: 'replaces',
    exercise: 'adds',
};

export function isDaily(kind: MeasurementKind): boolean {
    return kind in BY_DAY;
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

export function seriesOf(readings: Comparable, firstDate: string, zone: string): Series[] {
    const [{ kind }] = readings;
    const origin = Date.parse(`${firstDate}T12:00Z`);
    return PLOTTED[kind].map((name) => {
        const points: Series['points'] = [];
        for (const { takenAt, values } of readings) {
            const time = isDaily(kind) ? '12:00' : localTime(takenAt, zone);
            const x = (Date.parse(`${localDate(takenAt, zone)}T${time}Z`) - origin) / DAY;
            const y = (values as Record<SeriesName, number>)[name];
            const last = points.at(-1);
            if (last?.x !== x || !isDaily(kind)) points.push({ x, y });
            else last.y = BY_DAY[kind] === 'adds' ? last.y + y : y;
        }
        return { name, points };
    });
}
