import { id } from 'domain/input/fields';
import type { ClientFrame, ServerFrame } from 'domain/messages/frames';
import type { Message } from 'domain/messages/records';
import { derivedId } from 'domain/records/derivedId';
import type { Caller } from 'server/account/caller';
import type { DataContext } from 'server/context';
import { recordRead } from 'server/folder-reads/folderReads';
import { invalid, noAccess, notAllowed, Refusal } from 'server/http/refusal';
import { type LockedFolder, mayOpen, withFolder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';
import { submit, throwIfRefused } from 'server/records/submit';
import type { Submission } from 'server/records/validateChange';

type Send = Extract<ClientFrame, { type: 'message.send' }>;
type Read = Extract<ClientFrame, { type: 'message.read' }>;

/** Gives the message if this changed nothing. A change is announced to both sides anyway. */
async function storeUnlessRepeat(
    folder: LockedFolder,
    caller: Caller,
    record: Submission['record'],
): Promise<Message | undefined> {
    const { stamp } = folder;
    const outcomes = await submit(folder, caller, [{ type: 'messages', record }]);
    throwIfRefused(outcomes);
    return folder.stamp === stamp ? (outcomes[0]?.kept?.record as Message) : undefined;
}

function send(context: DataContext, caller: Caller, frame: Send): Promise<Message | undefined> {
    const { clientId, recipientId, body, writtenAt } = frame;
    if (!clientId) throw invalid('clientId', 'Give a clientId: text of up to 200 characters');
    const ownId = id.safeParse(clientId).data;
    const patientId = caller.role === 'patient' ? caller.id : id.safeParse(recipientId).data;
    if (!patientId) throw noAccess();

    return withFolder(context, patientId, async (folder) => {
        const now = folder.now.toISOString();
        const repeated = await storeUnlessRepeat(folder, caller, {
            id: ownId ?? derivedId('message', caller.id, clientId.toWellFormed()),
            clientId: ownId ? undefined : clientId,
            threadPatientId: patientId,
            senderId: caller.id,
            recipientId,
            body,
            sentAt: now,
            createdAt: writtenAt,
            updatedAt: now,
        });
        if (repeated && repeated.senderId !== caller.id) throw notAllowed();
        return repeated;
    });
}

function markRead(context: DataContext, caller: Caller, frame: Read): Promise<Message | undefined> {
    const patientId = id.safeParse(frame.patientId).data;
    const messageId = id.safeParse(frame.messageId).data;
    if (!patientId || !messageId) throw invalid('messageId', 'Give a patientId and a messageId');

    return withFolder(context, patientId, async (folder) => {
        if (!mayOpen(caller, folder)) throw noAccess();
        const [message] = await readRecords(folder, 'messages', { ids: [messageId] });
        if (message?.recipientId !== caller.id) throw notAllowed();
        if (caller.role === 'professional') await recordRead(folder, caller.id);
        return storeUnlessRepeat(folder, caller, { ...message, readAt: folder.now.toISOString() });
    });
}

/** Acts on a frame. Gives the answer for that socket alone: to a repeat, or a refusal. */
export async function answerFrame(
    context: DataContext,
    caller: Caller,
    frame: Send | Read,
): Promise<ServerFrame | undefined> {
    const isSend = frame.type === 'message.send';
    try {
        const message = await (isSend
            ? send(context, caller, frame)
            : markRead(context, caller, frame));
        return message && { type: isSend ? 'message.new' : 'message.read', message };
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const messageId = isSend ? frame.clientId : frame.messageId;
        return { type: 'message.refused', messageId, reason: error.message };
    }
}
