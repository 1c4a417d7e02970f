import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { currentFilling, type Filling } from 'domain/pill-box/filling';
import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';
import { combineReads, type Read } from 'src/features/records/combineReads';
import { useToday } from 'src/features/records/useToday';

const NAME = 'pill-box';

export type ChangeFilling = (change: (filling: Filling) => Filling) => Promise<void>;

/**
 * How far the box has been filled. It outlasts an interruption on the patient's device, and is not
 * synced. A professional's device keeps nothing of a folder on disk, so there it is in memory.
 */
export function useFilling(): [Read<Filling>, ChangeFilling] {
    const { patientId, viewer } = useFolder();
    const { store } = useSession();
    const values = viewer.role === 'patient' ? store.values : undefined;
    const today = useToday();
    const queries = useQueryClient();
    const queryKey = useMemo(() => ['folder', patientId, NAME], [patientId]);
    const kept = useQuery({
        queryKey,
        queryFn: () => values?.get<Filling>(NAME) ?? null,
        staleTime: Infinity,
    });

    const changeFilling = useCallback<ChangeFilling>(
        async (change) => {
            const filling = queries.setQueryData<Filling | null>(queryKey, (latest = null) =>
                change(currentFilling(latest, today)),
            );
            await values?.set(NAME, filling);
        },
        [queries, queryKey, today, values],
    );
    const filling = kept.data === undefined ? undefined : currentFilling(kept.data, today);
    return [combineReads([kept], filling), changeFilling];
}
