import type { Occurrence } from 'domain/agenda/occurrence';
import type { Measurement } from 'domain/measurements/records';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

/** The reading that completed a task, as it now stands. */
export function useLoggedReading({ type, recordId }: Occurrence): Measurement | null | undefined {
    const id = type === 'measurement' ? recordId : null;
    return useFolderQuery(['logged-reading', id], ['measurements'], async (records) =>
        id === null ? null : records.get('measurements', id),
    ).data;
}
