import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SentInvitation } from 'domain/care-links/requests';
import { getSentInvitations } from 'src/api/careLinks';
import { useSession } from 'src/context/account/AccountProvider';

import { changesTo, useStoreQuery } from '../records/useStoreQuery';

/** A professional's invitations that have yet to be accepted. */
export function useSentInvitations(): UseQueryResult<SentInvitation[]> {
    const { api } = useSession();
    return useQuery({
        queryKey: ['sent-invitations'],
        queryFn: () => getSentInvitations(api),
        gcTime: 0,
    });
}

/** How many professionals are waiting for the signed-in patient's answer. */
export function usePendingInvitationCount(): number {
    const { user, store } = useSession();
    const query = useStoreQuery(
        ['pending-invitations'],
        changesTo(user.id, ['care-links']),
        async () => {
            const links = await store.folder(user.id).list('care-links');
            return links.filter(({ status }) => status === 'pending').length;
        },
    );
    return query.data ?? 0;
}
