import type { UseQueryResult } from '@tanstack/react-query';

import { type DateRange, instantsOf } from 'domain/folder/dateRange';
import type { Measurement } from 'domain/measurements/records';
import { comparableSets, comparisonKey } from 'domain/measurements/series';
import { restingRateOf } from 'domain/safety/readings';
import { useFolder } from 'src/context/folder';

import type { KindOverview } from '../measurements/useReadings';
import { useFolderQuery } from '../records/useFolderQuery';

const KINDS = ['bp', 'hr', 'weight'] as const;

function asRestingRate(reading: Measurement): Measurement[] {
    const bpm = restingRateOf(reading);
    return bpm === null ? [] : [{ ...reading, kind: 'hr', values: { bpm } }];
}

/** Pressure, pulse and weight. Most patients' only pulse is their cuff's, so that counts as one too. */
export function useVitalSigns(range: DateRange): UseQueryResult<KindOverview[]> {
    const slice = instantsOf(range, useFolder().zone);
    return useFolderQuery(['vital-signs', slice], ['measurements'], async (records) => {
        const inRange = await records.list('measurements', slice);
        const lastBefore = await Promise.all(
            KINDS.map((groupKey) =>
                records.list('measurements', {
                    groupKey,
                    to: slice.from,
                    newestFirst: true,
                    limit: 1,
                }),
            ),
        );
        const earlier = lastBefore.flat().sort((a, b) => (a.takenAt < b.takenAt ? -1 : 1));

        return KINDS.map((kind) => {
            const own = (readings: Measurement[]): Measurement[] =>
                kind === 'hr'
                    ? readings.flatMap(asRestingRate)
                    : readings.filter((one) => one.kind === kind);
            const latest = own([...earlier, ...inRange]).at(-1);
            return {
                kind,
                latest,
                newest: [],
                recent: latest && comparableSets(own(inRange)).get(comparisonKey(latest)),
            };
        });
    });
}
