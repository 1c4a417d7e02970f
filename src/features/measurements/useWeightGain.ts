import { WEIGHT_GAIN } from 'domain/clinical/measurements';
import type { Measurement } from 'domain/measurements/records';
import { type WeightGain, weightGainAt } from 'domain/safety/readingTrends';
import { DAY } from 'domain/time/units';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import type { FolderReader } from 'src/store/folderReader';

type Saved = Pick<Measurement, 'id' | 'kind' | 'takenAt'>;

export async function readWeightGain(
    records: FolderReader,
    { id, kind, takenAt }: Saved,
    zone: string,
): Promise<WeightGain | null> {
    if (kind !== 'weight') return null;
    const [from, to] = [-WEIGHT_GAIN.withinDays - 2, 1].map((days) =>
        new Date(Date.parse(takenAt) + days * DAY).toISOString(),
    );
    return weightGainAt(id, await records.list('measurements', { groupKey: kind, from, to }), zone);
}

/** The quick gain that a saved weight shows, if any. */
export function useWeightGain(reading: Saved): WeightGain | null {
    const { zone } = useFolder();
    const query = useFolderQuery(
        ['weight-gain', reading.id, reading.takenAt, zone],
        ['measurements'],
        (records) => readWeightGain(records, reading, zone),
    );
    return query.data ?? null;
}
