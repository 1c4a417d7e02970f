import type { Message } from 'domain/messages/records';
import type { UnsentMessage } from 'src/store/messages/messageQueue';

export type Bubble =
    | { state: 'received' | 'pending' | 'sent' | 'read'; message: Message }
    | { state: 'undeliverable'; message: Message; unsent: UnsentMessage };

function delivered(message: Message, viewerId: string): Bubble {
    if (message.senderId !== viewerId) return { state: 'received', message };
    return { state: message.readAt ? 'read' : 'sent', message };
}

function undelivered(unsent: UnsentMessage): Bubble {
    const message = unsent.record;
    return unsent.refusal === null
        ? { state: 'pending', message }
        : { state: 'undeliverable', message, unsent };
}

/**
 * Oldest first. The viewer's `unsent` messages come last, in the order written, since only the
 * server's clock can give them their place.
 */
export function bubblesOf(
    newestFirst: Message[],
    unsent: UnsentMessage[],
    viewerId: string,
): Bubble[] {
    const unsentIds = new Set(unsent.map(({ record }) => record.id));
    return [
        ...newestFirst
            .filter(({ id }) => !unsentIds.has(id))
            .map((message) => delivered(message, viewerId))
            .reverse(),
        ...unsent.map(undelivered),
    ];
}
