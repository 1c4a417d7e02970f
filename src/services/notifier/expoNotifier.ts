import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import { reminderSubject } from 'domain/reminders/subject';

import type { Permission } from '../permission';
import type { Notice, Notifier, ShownNotice } from './notifier';
import { registerRemote } from './registerRemote';

const CHANNEL = 'reminders';

async function declareChannelAndButtons(): Promise<void> {
    // A button that left the app closed would record nothing.
    const options = { opensAppToForeground: true };
    for (const confirmWith of ['taken', 'done'] as const) {
        await Notifications.setNotificationCategoryAsync(confirmWith, [
            { identifier: 'confirm', buttonTitle: t(`reminders:buttons.${confirmWith}`), options },
            { identifier: 'snooze', buttonTitle: t('reminders:buttons.snooze'), options },
        ]);
    }
    await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: t('reminders:channel'),
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
    });
}

async function permissionIn(answer: Notifications.PermissionResponse): Promise<Permission> {
    if (answer.status !== Notifications.PermissionStatus.GRANTED) {
        // Android says "denied" before it has ever asked.
        return answer.canAskAgain && !answer.granted ? 'undecided' : 'denied';
    }
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

/** Leaves out the app's other notifications, such as those of a training session. */
function remindersAmong(requests: Notifications.NotificationRequest[]): ShownNotice[] {
    return requests.flatMap(({ identifier, content }) => {
        const subject = reminderSubject.safeParse(content.data).data;
        return subject ? [{ id: identifier, subject }] : [];
    });
}

function requestFor(notice: Notice): Notifications.NotificationRequestInput {
    return {
        identifier: notice.id,
        content: {
            title: notice.title,
            body: notice.body,
            data: notice.subject,
            sound: true,
            interruptionLevel: notice.confirmWith ? 'timeSensitive' : 'active',
            ...(notice.confirmWith && { categoryIdentifier: notice.confirmWith }),
        },
        trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: new Date(notice.at),
            channelId: CHANNEL,
        },
    };
}

function tapsHeardOnce(): Notifier['onResponse'] {
    const heard = new Set<string>();
    return (listener) => {
        function hear(response: Notifications.NotificationResponse | null): void {
            const [notice] = response ? remindersAmong([response.notification.request]) : [];
            if (!notice) return;
            Notifications.clearLastNotificationResponse();
            // The tap that starts the app arrives both as the last response and as an event.
            if (heard.has(notice.id)) return;
            heard.add(notice.id);
            // Android leaves a notification up after one of its buttons is pressed.
            void Notifications.dismissNotificationAsync(notice.id);
            const button = response?.actionIdentifier;
            const action = button === 'confirm' || button === 'snooze' ? button : 'open';
            listener({ action, subject: notice.subject });
        }
        const subscription = Notifications.addNotificationResponseReceivedListener(hear);
        hear(Notifications.getLastNotificationResponse());
        return () => subscription.remove();
    };
}

export function createExpoNotifier(): Notifier {
    Notifications.setNotificationHandler({
        handleNotification: () =>
            Promise.resolve({
                shouldShowBanner: true,
                shouldShowList: true,
                shouldPlaySound: true,
                shouldSetBadge: false,
            }),
    });

    let declared = false;
    async function prepare(): Promise<void> {
        if (!declared) await declareChannelAndButtons();
        declared = true;
    }

    return {
        permission: async () => permissionIn(await Notifications.getPermissionsAsync()),
        requestPermission: async () => {
            // Android shows its prompt only once there is a channel.
            await prepare();
            return permissionIn(await Notifications.requestPermissionsAsync());
        },
        schedule: async (notice) => {
            await prepare();
            await Notifications.scheduleNotificationAsync(requestFor(notice));
        },
        cancel: async (id) => {
            await Notifications.cancelScheduledNotificationAsync(id);
            await Notifications.dismissNotificationAsync(id);
        },
        cancelAll: async () => {
            await Notifications.cancelAllScheduledNotificationsAsync();
            await Notifications.dismissAllNotificationsAsync();
        },
        waitingIds: async () => {
            const requests = await Notifications.getAllScheduledNotificationsAsync();
            return remindersAmong(requests).map(({ id }) => id);
        },
        shown: async () => {
            const notifications = await Notifications.getPresentedNotificationsAsync();
            return remindersAmong(notifications.map(({ request }) => request));
        },
        registerRemote,
        onResponse: tapsHeardOnce(),
        openSettings,
    };
}
