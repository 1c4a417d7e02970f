import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ServerFrame } from 'domain/messages/frames';
import { MINUTE } from 'domain/time/units';
import type { Api } from 'src/api/client';
import { useSession } from 'src/context/account/AccountProvider';

import { patientIn, startRenewals } from './renewals';

/** `staleAfter` and `update` have to be the same at each render, or a waiting renewal is dropped. */
interface LiveRead<Result> {
    name: string;
    read: () => Promise<Result>;
    staleAfter: (frame: ServerFrame) => boolean;
    /** Brings a result up to date by reading only these patients. If it fails, all is read again. */
    update?: (api: Api, result: Result, patientIds: string[]) => Promise<Result>;
    enabled?: boolean;
}

export const LIVE = 'live';

/** A professional's read from the server, renewed on the socket's word and kept only while shown. */
export function useLiveQuery<Result>(live: LiveRead<Result>): UseQueryResult<Result> {
    const { name, read, staleAfter, update, enabled = true } = live;
    const { api, socket, queries } = useSession();

    useEffect(() => {
        if (!enabled) return undefined;
        const queryKey = [LIVE, name];
        const refetch = (): Promise<void> =>
            queries.refetchQueries({ queryKey }, { cancelRefetch: false });

        /** False if it failed, or if another read or a reset has got in between. */
        async function updateSome(patientIds: string[]): Promise<boolean> {
            const before = queries.getQueryState<Result>(queryKey);
            if (!update || before?.status !== 'success' || !before.data) return false;
            const updated = await update(api, before.data, patientIds).catch(() => undefined);
            if (!updated || queries.getQueryState(queryKey) !== before) return false;
            queries.setQueryData(queryKey, updated);
            return true;
        }
        const renewals = startRenewals(async (patientIds) => {
            // A read that is under way may have begun before the change. It finishes, and another follows.
            if (queries.isFetching({ queryKey })) await refetch();
            if (!patientIds || !(await updateSome(patientIds))) await refetch();
        });

        const stopListening = socket.onFrame((frame) => {
            if (frame.type === 'link.revoked') void queries.resetQueries({ queryKey });
            else if (frame.type === 'ready' || staleAfter(frame))
                renewals.request(patientIn(frame));
        });
        // The socket says nothing of a patient's last sync, and may be down.
        const timer = setInterval(() => renewals.request(), MINUTE);
        return () => {
            stopListening();
            clearInterval(timer);
            renewals.stop();
        };
    }, [api, enabled, name, queries, socket, staleAfter, update]);

    return useQuery({ queryKey: [LIVE, name], queryFn: read, enabled, gcTime: 0 });
}
