import {
    FAST_AT_REST,
    SMOKE_FREE_DAYS,
    WEEKLY_PRESSURE,
    WEIGHT_GAIN,
} from 'domain/clinical/measurements';
import type { MeasurementKind } from 'domain/measurements/readings';
import type { Measurement } from 'domain/measurements/records';
import { onePerDay } from 'domain/measurements/series';
import { DAY } from 'domain/time/units';
import { localDate } from 'domain/time/zone';

import { type Detection, isGraver, type Severity } from './detection';
import { restingRateOf } from './readings';
import { lastOf, stretchesOf } from './stretches';

export interface WeightGain {
    kind: 'weight-gain';
    gainKg: number;
    /** 0 when both weights are of one day. */
    days: number;
    kg: number;
}

/** What several readings say together. */
export type TrendFinding =
    | WeightGain
    | { kind: 'high-average-pressure'; systolic: number; diastolic: number; readings: number }
    | { kind: 'fast-at-rest'; days: number; bpm: number }
    | { kind: 'smoking-again'; cigarettes: number; smokeFreeDays: number };

const WEEK = 7;

/** A reading, with the number of the patient's day on which it was taken. */
type Dated<Kind extends MeasurementKind = MeasurementKind> = Extract<
    Measurement,
    { kind: Kind }
> & { day: number };

/** A reading that, with those before it, meets a rule. */
interface Sign<Finding = TrendFinding> {
    reading: Dated;
    severity: Severity;
    finding: Finding;
}

function dated(readings: Measurement[], zone: string): Dated[] {
    return readings
        .map((reading) => ({ ...reading, day: Date.parse(localDate(reading.takenAt, zone)) / DAY }))
        .sort((a, b) => (a.takenAt + a.id < b.takenAt + b.id ? -1 : 1));
}

/**
 * Each reading, with a summary of its own day so far and of each of the `days` before that has one.
 * So the work stays in proportion however many readings a day holds.
 */
function withRecentDays<One extends Dated, Summary>(
    readings: One[],
    days: number,
    add: (reading: One, summary?: Summary) => Summary,
): [One, Summary[]][] {
    const byDay = new Map<number, Summary>();
    return readings.map((reading) => {
        byDay.set(reading.day, add(reading, byDay.get(reading.day)));
        for (const day of byDay.keys()) if (reading.day - day > days) byDay.delete(day);
        return [reading, [...byDay.values()]];
    });
}

function lighter(later: Dated<'weight'>, earlier = later): Dated<'weight'> {
    return later.values.kg <= earlier.values.kg ? later : earlier;
}

const NO_PRESSURES = { systolic: 0, diastolic: 0, readings: 0 };

function addPressure({ values }: Dated<'bp'>, sums = NO_PRESSURES): typeof NO_PRESSURES {
    return {
        systolic: sums.systolic + values.systolic,
        diastolic: sums.diastolic + values.diastolic,
        readings: sums.readings + 1,
    };
}

function weightGains(readings: Dated[]): Sign<WeightGain>[] {
    const weights = readings.filter((reading) => reading.kind === 'weight');
    const withLightest = withRecentDays(weights, WEIGHT_GAIN.withinDays, lighter);
    return withLightest.flatMap(([reading, recent]) => {
        const { kg } = reading.values;
        const lightest = recent.reduce((least, one) => lighter(one, least));
        const gainKg = Math.round(100 * (kg - lightest.values.kg)) / 100;
        const finding = {
            kind: 'weight-gain',
            gainKg,
            days: reading.day - lightest.day,
            kg,
        } as const;
        return gainKg > WEIGHT_GAIN.overKg ? [{ reading, severity: 'warning', finding }] : [];
    });
}

function highAverages(readings: Dated[]): Sign[] {
    const pressures = readings.filter((reading) => reading.kind === 'bp');
    return withRecentDays(pressures, WEEK - 1, addPressure).flatMap(([reading, week]): Sign[] => {
        const total = (figure: keyof typeof NO_PRESSURES): number =>
            week.reduce((sum, day) => sum + day[figure], 0);
        if (total('readings') < WEEKLY_PRESSURE.fewestReadings) return [];
        const average = (figure: 'systolic' | 'diastolic'): number =>
            Math.round(total(figure) / total('readings'));
        const [systolic, diastolic] = [average('systolic'), average('diastolic')];
        const severity = (['warning', 'notice'] as const).find(
            (level) =>
                systolic >= WEEKLY_PRESSURE[level].systolic ||
                diastolic >= WEEKLY_PRESSURE[level].diastolic,
        );
        const finding = {
            kind: 'high-average-pressure',
            systolic,
            diastolic,
            readings: total('readings'),
        } as const;
        return severity ? [{ reading, severity, finding }] : [];
    });
}

function fastDays(readings: Dated[]): Sign[] {
    const rateOf = (reading: Dated): number => restingRateOf(reading) ?? 0;
    const fast = readings.filter((reading) => rateOf(reading) > FAST_AT_REST.above);
    return withRecentDays(fast, WEEK - 1, () => true).flatMap(([reading, week]): Sign[] => {
        const days = week.length;
        const finding = { kind: 'fast-at-rest', days, bpm: rateOf(reading) } as const;
        return days >= FAST_AT_REST.daysInWeek ? [{ reading, severity: 'warning', finding }] : [];
    });
}

/** A time without smoking begins with an entry of none, and lasts until the next entry above none. */
function relapses(readings: Dated[]): Sign[] {
    let freeSince: number | undefined;
    return readings.flatMap((reading): Sign[] => {
        if (reading.kind !== 'smoking') return [];
        const { cigarettes } = reading.values;
        const smokeFreeDays = reading.day - (freeSince ?? reading.day);
        freeSince = cigarettes ? undefined : (freeSince ?? reading.day);
        const finding = { kind: 'smoking-again', cigarettes, smokeFreeDays } as const;
        return cigarettes && smokeFreeDays >= SMOKE_FREE_DAYS
            ? [{ reading, severity: 'notice', finding }]
            : [];
    });
}

/** Signs no more than `days` apart are one condition, which the latest of its gravest describes. */
function conditionsIn(signs: Sign[], days: number): Detection<TrendFinding>[] {
    const continues = (previous: Sign, next: Sign): boolean =>
        next.reading.day - previous.reading.day <= days;
    return stretchesOf(signs, continues).map((stretch) => {
        const [{ reading: first }] = stretch;
        const { reading, severity, finding } = stretch.reduce((worst, sign) =>
            isGraver(worst.severity, sign.severity) ? worst : sign,
        );
        return {
            key: `${first.id}/${finding.kind}`,
            severity,
            since: first.takenAt,
            at: lastOf(stretch).reading.takenAt,
            recordId: reading.id,
            finding,
        };
    });
}

/** The conditions that readings show over days. They may be of any kinds, and in any order. */
export function readingTrends(readings: Measurement[], zone: string): Detection<TrendFinding>[] {
    const all = dated(onePerDay(readings, zone), zone);
    return [
        ...conditionsIn(weightGains(all), WEIGHT_GAIN.withinDays),
        ...conditionsIn(highAverages(all), WEEK),
        ...conditionsIn(fastDays(all), WEEK),
        ...conditionsIn(relapses(all), 0),
    ];
}

/** The quick gain that the weight with this id shows, if any. */
export function weightGainAt(id: string, weights: Measurement[], zone: string): WeightGain | null {
    return (
        weightGains(dated(weights, zone)).find(({ reading }) => reading.id === id)?.finding ?? null
    );
}
