import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ServerFrame } from 'domain/messages/frames';
import { MINUTE, SECOND } from 'domain/time/units';
import { useSession } from 'src/context/account/AccountProvider';

interface LiveRead<Result> {
    name: string;
    read: () => Promise<Result>;
    /** The same function at each render, or a renewal that is waiting would be dropped. */
    staleAfter: (frame: ServerFrame) => boolean;
    enabled?: boolean;
}

export const LIVE = 'live';

/** At eight in the morning a whole clinic confirms its doses, and each one is a frame. */
const SHORTEST_GAP = SECOND;

/** A professional's read from the server, renewed on the socket's word and kept only while shown. */
export function useLiveQuery<Result>(live: LiveRead<Result>): UseQueryResult<Result> {
    const { name, read, staleAfter, enabled } = live;
    const { socket, queries } = useSession();

    useEffect(() => {
        const filter = { queryKey: [LIVE, name] };
        let timer: ReturnType<typeof setTimeout> | undefined;
        let renewedAt = -Infinity;

        function renew(): void {
            [timer, renewedAt] = [undefined, performance.now()];
            // Invalidating alone would let a first read that began before the change stand.
            void queries.cancelQueries(filter).then(() => queries.invalidateQueries(filter));
        }
        const stopListening = socket.onFrame((frame) => {
            if (frame.type === 'link.revoked') void queries.resetQueries(filter);
            else if (frame.type === 'ready' || staleAfter(frame)) {
                timer ??= setTimeout(
                    renew,
                    Math.max(0, renewedAt + SHORTEST_GAP - performance.now()),
                );
            }
        });
        return () => {
            stopListening();
            clearTimeout(timer);
        };
    }, [name, queries, socket, staleAfter]);

    return useQuery({
        queryKey: [LIVE, name],
        queryFn: read,
        enabled,
        gcTime: 0,
        // A dose becomes missed by the clock, with no word from the socket.
        refetchInterval: MINUTE,
    });
}
