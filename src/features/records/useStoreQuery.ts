import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TypeName } from 'domain/records/registry';
import type { StoreEvent } from 'src/store/storeParts';

export interface ReadOptions<Result> {
    /** Goes on showing the last result while that of a new key loads, as for a list that grows. */
    keepPrevious?: boolean;
    /** The result, if it can be had without reading. */
    initialData?: () => Result | undefined;
}

export function changesTo(
    patientId: string,
    types: readonly TypeName[],
): (event: StoreEvent) => boolean {
    return (event) =>
        event.cause !== 'sent' &&
        event.patientId === patientId &&
        event.types.some((type) => types.includes(type));
}

/** Reads from the device's store, and again after each change that `staleAfter` picks. */
export function useStoreQuery<Result>(
    key: readonly unknown[],
    staleAfter: (event: StoreEvent) => boolean,
    read: () => Promise<Result>,
    { keepPrevious, initialData }: ReadOptions<Result> = {},
): UseQueryResult<Result> {
    return useQuery({
        queryKey: key,
        queryFn: read,
        staleTime: Infinity,
        initialData,
        meta: { staleAfter },
        placeholderData: keepPrevious ? keepPreviousData : undefined,
    });
}
