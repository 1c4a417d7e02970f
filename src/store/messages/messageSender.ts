import type { ClientFrame, ServerFrame } from 'domain/messages/frames';
import type { Message } from 'domain/messages/records';
import type { Socket } from 'src/api/socket';
import { createQueue } from 'src/utils/queue';
import type { Unsubscribe } from 'src/utils/signal';

import type { Store } from '../store';
import type { UnsentMessage } from './messageQueue';

function frameFor(message: Message, ownerId: string): ClientFrame {
    const { id, patientId, senderId, recipientId, body, createdAt } = message;
    return senderId === ownerId
        ? { type: 'message.send', clientId: id, recipientId, body, writtenAt: createdAt }
        : { type: 'message.read', patientId, messageId: id };
}

/**
 * Carries messages and read marks between the store and the socket. Each waits for the server's
 * answer to the one before, which keeps a thread in order across any number of reconnections.
 */
export function startMessageSender(store: Store, socket: Socket): Unsubscribe {
    const { owner, outbox, messageQueue } = store;
    const inTurn = createQueue();
    /** The outbox position that this connection has sent and has had no answer to. */
    let unanswered: number | undefined;

    async function sendNext(): Promise<void> {
        const [next] = await messageQueue.waiting();
        if (!next || next.position === unanswered) return;
        if (socket.send(frameFor(next.record, owner.id))) unanswered = next.position;
    }

    async function giveUp(messageId: string, reason: string): Promise<void> {
        const all = (await outbox.ofType('messages')) as UnsentMessage[];
        const unsent = all.find(({ record }) => record.id === messageId);
        unanswered = undefined;
        if (!unsent) return;
        // A read mark that cannot be delivered holds nothing that its reader would miss.
        await (unsent.record.senderId === owner.id
            ? outbox.refuse(unsent, reason)
            : messageQueue.receive(unsent.record));
    }

    async function handleFrame(frame: ServerFrame): Promise<void> {
        switch (frame.type) {
            case 'message.new':
            case 'message.read':
                return messageQueue.receive(frame.message);
            case 'message.refused':
                return giveUp(frame.messageId, frame.reason);
            case 'ready':
            case 'pong':
                unanswered = undefined;
                return sendNext();
        }
    }

    // What fails here stays in the outbox, and goes again with the socket's next heartbeat.
    const attempt = (job: () => Promise<void>): void => void inTurn(job).catch(() => undefined);

    const subscriptions = [
        socket.onFrame((frame) => attempt(() => handleFrame(frame))),
        store.onChange(({ types }) => types.includes('messages') && attempt(sendNext)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
