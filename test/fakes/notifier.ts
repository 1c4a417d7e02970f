import type { Notice, NoticeResponse, Notifier } from 'src/services/notifier/notifier';
import { registerRemote } from 'src/services/notifier/registerRemote';
import type { Permission } from 'src/services/permission';
import { createSignal } from 'src/utils/signal';

/** A notifier in memory, which records what is scheduled and cancelled. */
export function createFakeNotifier(permission: Permission = 'granted') {
    const waiting = new Map<string, Notice>();
    const tray = new Map<string, Notice>();
    const scheduled: Notice[] = [];
    const cancelled: string[] = [];
    const responses = createSignal<NoticeResponse>();

    const notifier: Notifier = {
        permission: async () => permission,
        requestPermission: async () => {
            if (permission === 'undecided') permission = 'granted';
            return permission;
        },
        schedule: async (notice) => {
            scheduled.push(notice);
            waiting.set(notice.id, notice);
        },
        cancel: async (id) => {
            cancelled.push(id);
            waiting.delete(id);
            tray.delete(id);
        },
        cancelAll: async () => {
            await Promise.all((await notifier.ids()).map(notifier.cancel));
        },
        ids: async () => [...waiting.keys(), ...tray.keys()],
        registerRemote,
        onResponse: responses.subscribe,
    };

    return {
        ...notifier,
        scheduled,
        cancelled,
        waiting: () => [...waiting.values()].sort((a, b) => a.at.localeCompare(b.at)),
        /** Shows what is due by `now`, as the phone would with the app closed. */
        deliver: (now: Date) => {
            const due = [...waiting.values()].filter(({ at }) => new Date(at) <= now);
            for (const notice of due) {
                waiting.delete(notice.id);
                tray.set(notice.id, notice);
            }
            return due;
        },
        tap: ({ subject }: Notice, action: NoticeResponse['action'] = 'open') =>
            responses.emit({ action, subject }),
    };
}
