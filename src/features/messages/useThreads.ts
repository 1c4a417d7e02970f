import type { UseQueryResult } from '@tanstack/react-query';

import type { ServerFrame } from 'domain/messages/frames';
import type { InboxThread } from 'domain/patients/patientList';
import { getInbox } from 'src/api/patients';
import { useSession } from 'src/context/account/AccountProvider';

import { useLiveQuery } from '../patients/useLiveQuery';
import { changesTo, useStoreQuery } from '../records/useStoreQuery';
import { readThreads, type ThreadSummary } from './threads';

/** A patient's threads, from the device. A professional has none here. */
export function useThreads(): UseQueryResult<ThreadSummary[]> {
    const { user, store } = useSession();
    return useStoreQuery(['threads'], changesTo(user.id, ['messages', 'care-links']), () =>
        readThreads(store.folder(user.id), user.id),
    );
}

const isAboutAMessage = (frame: ServerFrame): boolean => 'message' in frame;

/** A professional's threads, from the server, since their device holds only the open folder. */
export function useInbox(): UseQueryResult<InboxThread[]> {
    const { user, api } = useSession();
    return useLiveQuery({
        name: 'inbox',
        read: () => getInbox(api),
        staleAfter: isAboutAMessage,
        enabled: user.role === 'professional',
    });
}
