import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TypeName } from 'domain/records/registry';
import type { StoreEvent } from 'src/store/storeParts';

export interface ReadOptions {
    /** Goes on showing the last result while that of a new key loads, as for a list that grows. */
    keepPrevious?: boolean;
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
    { keepPrevious }: ReadOptions = {},
): UseQueryResult<Result> {
    return useQuery({
        queryKey: key,
        queryFn: read,
        staleTime: Infinity,
        meta: { staleAfter },
        placeholderData: keepPrevious ? keepPreviousData : undefined,
    });
}
