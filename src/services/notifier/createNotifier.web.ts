import { SECOND } from 'domain/time/units';
import { createSignal } from 'src/utils/signal';

import type { Permission } from '../permission';
import type { Notice, NoticeResponse, Notifier } from './notifier';
import { registerRemote } from './registerRemote';

/** A timer stands still while the computer sleeps, so the clock is read again at least this often. */
const LONGEST_WAIT = 30 * SECOND;

function currentPermission(): Permission {
    // Browsers on Android have the class, but let only a service worker use it.
    if (!('Notification' in globalThis) || /Android/.test(navigator.userAgent))
        return 'unavailable';
    return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

/** A browser cannot schedule, so this keeps the time itself while the tab is open. */
export function createNotifier(): Notifier {
    const waiting = new Map<string, Notice>();
    const shown = new Map<string, Notification>();
    const responses = createSignal<NoticeResponse>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    const ids = (): string[] => [...waiting.keys(), ...shown.keys()];

    function show({ id, title, body, subject }: Notice): void {
        waiting.delete(id);
        if (currentPermission() !== 'granted') return;
        const notification = new Notification(title, { body, tag: id, requireInteraction: true });
        shown.set(id, notification);
        notification.onclose = () => shown.delete(id);
        notification.onclick = () => {
            window.focus();
            notification.close();
            responses.emit({ action: 'open', subject });
        };
    }

    function showWhatIsDue(): void {
        clearTimeout(timer);
        const waitFor = ({ at }: Notice): number => Date.parse(at) - Date.now();
        [...waiting.values()].filter((notice) => waitFor(notice) <= 0).forEach(show);
        const waits = [...waiting.values()].map(waitFor);
        if (waits.length) timer = setTimeout(showWhatIsDue, Math.min(LONGEST_WAIT, ...waits));
    }

    function cancel(id: string): void {
        waiting.delete(id);
        shown.get(id)?.close();
        shown.delete(id);
    }

    return {
        permission: () => Promise.resolve(currentPermission()),
        requestPermission: async () => {
            if (currentPermission() === 'undecided') await Notification.requestPermission();
            return currentPermission();
        },
        schedule: (notice) => {
            waiting.set(notice.id, notice);
            return Promise.resolve(showWhatIsDue());
        },
        cancel: (id) => Promise.resolve(cancel(id)),
        cancelAll: () => Promise.resolve(ids().forEach(cancel)),
        ids: () => Promise.resolve(ids()),
        registerRemote,
        onResponse: responses.subscribe,
    };
}
