import { useInbox, useThreads } from './useThreads';

/** The signed-in person's unread messages, whatever their role. */
export function useUnreadCount(): number {
    const threads = [...(useThreads().data ?? []), ...(useInbox().data ?? [])];
    return threads.reduce((sum, { unread }) => sum + unread, 0);
}
