import type { Message } from 'domain/messages/records';
import { keyOf } from 'domain/records/keyOf';
import { resolveConflict } from 'domain/records/resolveConflict';

import { readOutbox, type Unsent, WAITING_FOR_SOCKET } from '../outbox';
import { existingVersions, putRecords } from '../recordRows';
import type { StoreParts } from '../storeParts';

export type UnsentMessage = Unsent & { record: Message };

export interface MessageQueue {
    /** The owner's new messages, and others' messages that the owner has read, oldest first. */
    waiting: () => Promise<UnsentMessage[]>;
    /** Stores the server's version, and takes out of the outbox what that version confirms. */
    receive: (message: Message) => Promise<void>;
}

export function messageQueue({ database, owner, changed }: StoreParts): MessageQueue {
    const type = 'messages';
    return {
        waiting: () => readOutbox(database.run, WAITING_FOR_SOCKET) as Promise<UnsentMessage[]>,
        receive: async (message) => {
            const { id, patientId } = message;
            await database.transaction(async (run) => {
                const existing = (await existingVersions(run, patientId, [id])).get(
                    keyOf({ type, record: message }),
                );
                const record = existing
                    ? resolveConflict({ type, record: existing }, message)
                    : message;
                await putRecords(run, [{ type, record }]);
                if (message.senderId === owner.id || message.readAt) {
                    await run('DELETE FROM outbox WHERE id = ? AND type = ?', [id, type]);
                }
            });
            changed.emit({ patientId, types: [type], cause: 'replaced' });
        },
    };
}
