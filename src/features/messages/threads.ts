import type { CareLink } from 'domain/care-links/records';
import type { Message } from 'domain/messages/records';
import type { FolderReader } from 'src/store/folderReader';

export const THREAD_PAGE = 50;

export interface ThreadSummary {
    link: CareLink;
    lastMessage: Message | null;
    unread: number;
}

export function isUnreadBy(readerId: string, { recipientId, readAt }: Message): boolean {
    return recipientId === readerId && readAt === null;
}

/** A thread's latest messages, newest first, reaching further back while they are unread. */
export async function readThread(
    records: FolderReader,
    professionalId: string,
    readerId: string,
    limit = THREAD_PAGE,
): Promise<{ messages: Message[]; hasEarlier: boolean }> {
    const slice = { groupKey: professionalId, newestFirst: true, limit: limit + 1 };
    const messages = await records.list('messages', slice);
    const earlier = messages[limit];
    return earlier && isUnreadBy(readerId, earlier)
        ? readThread(records, professionalId, readerId, 2 * limit)
        : { messages: messages.slice(0, limit), hasEarlier: Boolean(earlier) };
}

/** A thread with each member of the care team, and with each former one who left messages. */
export async function readThreads(
    records: FolderReader,
    patientId: string,
): Promise<ThreadSummary[]> {
    const threads = await Promise.all(
        (await records.list('care-links')).map(async (link) => {
            const { messages } = await readThread(records, link.professionalId, patientId);
            const unread = messages.filter((message) => isUnreadBy(patientId, message)).length;
            return { link, lastMessage: messages[0] ?? null, unread };
        }),
    );
    const lastAt = ({ lastMessage }: ThreadSummary): string => lastMessage?.sentAt ?? '';
    return threads
        .filter(({ link, lastMessage }) => link.status === 'active' || lastMessage)
        .sort((a, b) => lastAt(b).localeCompare(lastAt(a)));
}
