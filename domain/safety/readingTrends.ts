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

/** Each reading, with those up to it from its own day and the `days` before. */
function withRecent<One extends Dated>(readings: One[], days: number): [One, One[]][] {
    let first = 0;
    return readings.map((reading, place) => {
        while (reading.day - (readings[first] ?? reading).day > days) first += 1;
        return [reading, readings.slice(first, place + 1)];
    });
}

function weightGains(readings: Dated[]): Sign<WeightGain>[] {
    const weights = readings.filter((reading) => reading.kind === 'weight');
    return withRecent(weights, WEIGHT_GAIN.withinDays).flatMap(([reading, recent]) => {
        const { kg } = reading.values;
        const lightest = recent.reduce((least, one) =>
            one.values.kg <= least.values.kg ? one : least,
        );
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
    return withRecent(pressures, WEEK - 1).flatMap(([reading, week]): Sign[] => {
        if (week.length < WEEKLY_PRESSURE.fewestReadings) return [];
        const average = (figure: 'systolic' | 'diastolic'): number =>
            Math.round(week.reduce((sum, { values }) => sum + values[figure], 0) / week.length);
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
            readings: week.length,
        } as const;
        return severity ? [{ reading, severity, finding }] : [];
    });
}

function fastDays(readings: Dated[]): Sign[] {
    const rateOf = (reading: Dated): number => restingRateOf(reading) ?? 0;
    const fast = readings.filter((reading) => rateOf(reading) > FAST_AT_REST.above);
    return withRecent(fast, WEEK - 1).flatMap(([reading, week]): Sign[] => {
        const days = new Set(week.map(({ day }) => day)).size;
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
