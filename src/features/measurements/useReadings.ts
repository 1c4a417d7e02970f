import type { UseQueryResult } from '@tanstack/react-query';

import { type DateRange, instantsOf } from 'domain/folder/dateRange';
import { MEASUREMENT_KINDS, type MeasurementKind } from 'domain/measurements/readings';
import type { Measurement } from 'domain/measurements/records';
import { type Comparable, comparableSets, comparisonKey } from 'domain/measurements/series';
import { useFolder } from 'src/context/folder';

import { useFolderQuery } from '../records/useFolderQuery';

const TYPES = ['measurements'] as const;

export interface KindOverview {
    kind: MeasurementKind;
    /** However long ago it was. */
    latest?: Measurement;
    /** The readings in the range that can be compared with the latest. */
    recent?: Comparable;
}

export function useKindOverviews(range: DateRange): UseQueryResult<KindOverview[]> {
    const slice = instantsOf(range, useFolder().zone);
    return useFolderQuery(['readings', 'overview', slice], TYPES, async (records) => {
        const readings = await records.list('measurements', slice);
        const sets = comparableSets(readings);
        const earlier = async (groupKey: string): Promise<Measurement | undefined> =>
            (await records.list('measurements', { groupKey, newestFirst: true, limit: 1 }))[0];

        return Promise.all(
            MEASUREMENT_KINDS.map(async (kind) => {
                const latest =
                    readings.findLast((one) => one.kind === kind) ?? (await earlier(kind));
                return { kind, latest, recent: latest && sets.get(comparisonKey(latest)) };
            }),
        );
    });
}

export interface Trend {
    range: DateRange;
    /** Oldest first. */
    readings: Measurement[];
}

export function useTrend(kind: MeasurementKind, range: DateRange): UseQueryResult<Trend> {
    const slice = { ...instantsOf(range, useFolder().zone), groupKey: kind };
    return useFolderQuery(
        ['readings', 'trend', slice],
        TYPES,
        async (records) => ({ range, readings: await records.list('measurements', slice) }),
        { keepPrevious: true },
    );
}

export function useReading(id: string): UseQueryResult<Measurement | null> {
    return useFolderQuery(['reading', id], TYPES, (records) => records.get('measurements', id));
}
