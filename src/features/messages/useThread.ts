import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { put } from 'domain/records/writes';
import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';
import type { UnsentMessage } from 'src/store/messages/messageQueue';

import { useStoreQuery } from '../records/useStoreQuery';
import { type Bubble, bubblesOf } from './bubbles';
import { readThread, THREAD_PAGE } from './threads';

interface Thread {
    page: UseQueryResult<{ bubbles: Bubble[]; hasEarlier: boolean }>;
    showEarlier: () => void;
}

function useRecipientId(professionalId: string): string {
    const { patientId, viewer } = useFolder();
    return viewer.id === patientId ? professionalId : patientId;
}

/** The thread between the open folder's patient and one professional, as the viewer sees it. */
export function useThread(professionalId: string): Thread {
    const { outbox } = useSession().store;
    const { patientId, viewer, records } = useFolder();
    const recipientId = useRecipientId(professionalId);
    const [limit, setLimit] = useState(THREAD_PAGE);

    const page = useStoreQuery(
        ['thread', patientId, professionalId, limit],
        (event) => event.patientId === patientId && event.types.includes('messages'),
        async () => {
            const thread = await readThread(records, professionalId, viewer.id, limit);
            const unsent = (await outbox.ofType('messages')) as UnsentMessage[];
            const mine = unsent.filter(({ record }) => record.recipientId === recipientId);
            const bubbles = bubblesOf(thread.messages, mine, viewer.id);
            return { bubbles, hasEarlier: thread.hasEarlier };
        },
        { keepPrevious: true },
    );

    // A page that grew to hold every unread message must not shrink once they are marked read.
    const shown = page.data?.bubbles.length ?? 0;
    if (shown > limit) setLimit(shown);

    return {
        page,
        showEarlier: () => setLimit(limit + THREAD_PAGE),
    };
}

/** Resolves once the message is safe on the device. It is pending until the server has it. */
export function useSend(professionalId: string): (body: string) => Promise<void> {
    const { patientId, viewer, records } = useFolder();
    const between = {
        threadPatientId: patientId,
        senderId: viewer.id,
        recipientId: useRecipientId(professionalId),
    };
    return (body) =>
        records.save(
            put('messages', randomUUID(), { ...between, body, sentAt: new Date().toISOString() }),
        );
}
