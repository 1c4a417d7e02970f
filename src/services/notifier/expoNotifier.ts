import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import { type ReminderSubject, reminderSubject } from 'domain/reminders/subject';

import type { Permission } from '../permission';
import type { Notice, Notifier } from './notifier';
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

/** The app's other notifications, such as those of a training session, have none. */
function subjectOf({ content }: Notifications.NotificationRequest): ReminderSubject | undefined {
    return reminderSubject.safeParse(content.data).data;
}

function triggerAt(date: Date): Notifications.NotificationTriggerInput {
    // A date that has passed would be dropped. Without one, the notification shows at once.
    if (date <= new Date()) return { channelId: CHANNEL };
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL };
}

function requestFor(notice: Notice): Notifications.NotificationRequestInput {
    return {
        identifier: notice.id,
        content: {
            title: notice.title,
            body: notice.body,
            data: notice.subject,
            sound: true,
            interruptionLevel: notice.subject.about === 'occurrences' ? 'timeSensitive' : 'active',
            ...(notice.confirmWith && { categoryIdentifier: notice.confirmWith }),
        },
        trigger: triggerAt(new Date(notice.at)),
    };
}

function tapsHeardOnce(): Notifier['onResponse'] {
    const heard = new Set<string>();
    return (listener) => {
        function handleResponse(response: Notifications.NotificationResponse): void {
            const { request } = response.notification;
            const subject = subjectOf(request);
            // The tap that starts the app arrives both as the last response and as an event.
            if (!subject || heard.has(request.identifier)) return;
            heard.add(request.identifier);
            Notifications.clearLastNotificationResponse();
            // Android leaves a notification up after one of its buttons is pressed.
            void Notifications.dismissNotificationAsync(request.identifier);
            const button = response.actionIdentifier;
            const action = button === 'confirm' || button === 'snooze' ? button : 'open';
            listener({ action, subject });
        }
        const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
        const last = Notifications.getLastNotificationResponse();
        if (last) handleResponse(last);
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
        ids: async () => {
            const waiting = await Notifications.getAllScheduledNotificationsAsync();
            const showing = await Notifications.getPresentedNotificationsAsync();
            return [...waiting, ...showing.map(({ request }) => request)]
                .filter(subjectOf)
                .map(({ identifier }) => identifier);
        },
        registerRemote,
        onResponse: tapsHeardOnce(),
        openSettings,
    };
}
