import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';

export function messageWrite(
    patientId: string,
    senderId: string,
    recipientId: string,
    body: string,
) {
    const sentAt = new Date().toISOString();
    return put('messages', randomUUID(), {
        threadPatientId: patientId,
        senderId,
        recipientId,
        body,
        sentAt,
    });
}
