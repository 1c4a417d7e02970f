import type { ServerFrame } from 'domain/messages/frames';
import type { ReminderSubject } from 'domain/reminders/subject';
import type { Subscribe, Unsubscribe } from 'src/utils/signal';

import type { NeedsPermission } from '../permission';

/** A reminder in the words that the device will show. */
export interface Notice {
    id: string;
    at: string;
    title: string;
    body: string;
    /** The button that stands beside Snooze, if it has buttons. */
    confirmWith: 'taken' | 'done' | null;
    subject: ReminderSubject;
}

export interface NoticeResponse {
    action: 'open' | 'confirm' | 'snooze';
    subject: ReminderSubject;
}

export interface Notifier extends NeedsPermission {
    /** Replaces any notice with the same id. One whose time has passed shows at once. */
    schedule(notice: Notice): Promise<void>;
    /** Whether it is still waiting or already shown. */
    cancel(id: string): Promise<void>;
    cancelAll(): Promise<void>;
    /** Of the notices that are waiting or showing. */
    ids(): Promise<string[]>;
    /** Calls back when the plan may have changed on another device. */
    registerRemote(frames: Subscribe<ServerFrame>, onChange: () => void): Unsubscribe;
    /** Each tap once, the one that started the app included. */
    onResponse: Subscribe<NoticeResponse>;
    /** Absent in a browser, which has no way there, and reminds only while its tab is open. */
    openSettings?(): Promise<void>;
    /** Only on Android, which may hold a reminder back for an hour unless they are allowed. */
    exactAlarms?: { allowed(): Promise<boolean>; openSettings(): Promise<void> };
    /** Only on Android, which gives no alarms to an app whose battery use is restricted. */
    openBatterySettings?: () => Promise<void>;
}
