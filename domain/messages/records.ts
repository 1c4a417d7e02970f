import { z } from 'zod';

import { id, instant, requiredText, text } from 'domain/input/fields';
import { defineRecordType, type Stored } from 'domain/records/recordType';

import { messageError } from './errors';

export const messageBody = requiredText(4000, messageError('empty'));

const messageFields = z.object({
    threadPatientId: id,
    senderId: id,
    recipientId: id,
    body: messageBody,
    /** When the server took it, which orders a thread. `createdAt` is when it was written. */
    sentAt: instant,
    readAt: instant.nullable().default(null),
    /** What its sender called it on the socket, where that could not be its id. */
    clientId: text(200).optional(),
});

export type Message = Stored<z.output<typeof messageFields>>;

export function professionalIn({ patientId, senderId, recipientId }: Message): string {
    return senderId === patientId ? recipientId : senderId;
}

export const messageRecords = {
    /** Append-only: once a message is stored, only its `readAt` is ever set. */
    messages: defineRecordType({
        fields: messageFields,
        writers: ['patient', 'professional'],
        mayWrite: (writer, incoming, existing) => {
            if (incoming.deleted || existing?.deleted) return false;
            if (existing?.recipientId === writer.id) return true;
            return (
                incoming.senderId === writer.id &&
                incoming.recipientId !== writer.id &&
                [incoming.senderId, incoming.recipientId].includes(incoming.patientId) &&
                incoming.threadPatientId === incoming.patientId &&
                incoming.readAt === null
            );
        },
        privateTo: professionalIn,
        at: (message) => message.sentAt,
        groupKey: professionalIn,
        merge: (existing, incoming) =>
            existing.deleted || incoming.deleted || existing.readAt || !incoming.readAt
                ? existing
                : { ...existing, readAt: incoming.readAt },
    }),
};
