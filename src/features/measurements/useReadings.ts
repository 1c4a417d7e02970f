import type { UseQueryResult } from '@tanstack/react-query';

import { type DateRange, instantsOf } from 'domain/folder/dateRange';
import { MEASUREMENT_KINDS, type MeasurementKind } from 'domain/measurements/readings';
import type { Measurement } from 'domain/measurements/records';
import {
    type Comparable,
    comparableSets,
    comparisonKey,
    onePerDay,
} from 'domain/measurements/series';
import { useFolder } from 'src/context/folder';

import { useFolderQuery } from '../records/useFolderQuery';

const TYPES = ['measurements'] as const;

export interface KindOverview {
    kind: MeasurementKind;
    /** However long ago it was. For a kind that describes a whole day, that day's figure. */
    latest?: Measurement;
    /** The readings in the range that can be compared with the latest. */
    recent?: Comparable;
    /** The newest in the range of each set that can be compared: for labs, of each test. */
    newest: Measurement[];
}

/** How many days the charts on the Health tab span. */
export const CARD_DAYS = 30;

/** Enough to hold all the entries of one day. */
const LAST_ENTRIES = 12;

export function useKindOverviews(range: DateRange): UseQueryResult<KindOverview[]> {
    const { zone } = useFolder();
    const slice = instantsOf(range, zone);
    return useFolderQuery(['readings', 'overview', slice], TYPES, async (records) => {
        const readings = onePerDay(await records.list('measurements', slice), zone);
        const sets = comparableSets(readings);
        const earlier = async (groupKey: string): Promise<Measurement | undefined> => {
            const last = { groupKey, newestFirst: true, limit: LAST_ENTRIES };
            return onePerDay(await records.list('measurements', last), zone)[0];
        };

        return Promise.all(
            MEASUREMENT_KINDS.map(async (kind) => {
                const latest =
                    readings.findLast((one) => one.kind === kind) ?? (await earlier(kind));
                const newest = [...sets.values()].flatMap((set) =>
                    set[0].kind === kind ? set.slice(-1) : [],
                );
                return { kind, latest, newest, recent: latest && sets.get(comparisonKey(latest)) };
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
