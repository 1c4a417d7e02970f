import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { getFolderReads } from 'src/api/careLinks';
import { useSession } from 'src/context/account/AccountProvider';

/** For each day, latest first, the names of the professionals who opened the patient's folder. */
export function useFolderReads(): UseInfiniteQueryResult<[string, string[]][]> {
    const { api, user } = useSession();
    return useInfiniteQuery({
        queryKey: ['folder-reads'],
        queryFn: ({ pageParam }) => getFolderReads(api, user.id, pageParam),
        initialPageParam: undefined as string | undefined,
        getNextPageParam: ({ next }) => next,
        gcTime: 0,
        select: ({ pages }) => {
            const days = new Map<string, string[]>();
            for (const { day, professionalName } of pages.flatMap(({ reads }) => reads)) {
                days.set(day, [...(days.get(day) ?? []), professionalName]);
            }
            return [...days];
        },
    });
}
