// Stands in for expo-notifications: the alarms that the phone holds, and what it has shown.
export * from 'expo-notifications/build/NotificationChannelManager.types';
export * from 'expo-notifications/build/Notifications.types';

export const phone = { alarms: new Map(), shown: [], lastResponse: null };

const nothing = async () => undefined;

export async function scheduleNotificationAsync(request) {
    if (request.trigger?.date) phone.alarms.set(request.identifier, request);
    else phone.shown.push(request.content);
}
export const cancelScheduledNotificationAsync = async (id) => phone.alarms.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => phone.alarms.clear();
export const getAllScheduledNotificationsAsync = async () => [...phone.alarms.values()];
export const getPresentedNotificationsAsync = async () => [];
export const getPermissionsAsync = async () => ({ status: 'granted' });

export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);

/** The tap that started the app arrives here too. */
export function addNotificationResponseReceivedListener(listener) {
    const response = phone.lastResponse;
    if (response) queueMicrotask(() => listener(response));
    return { remove: nothing };
}

export {
    nothing as dismissAllNotificationsAsync,
    nothing as dismissNotificationAsync,
    nothing as getNotificationChannelAsync,
    nothing as setNotificationCategoryAsync,
    nothing as setNotificationChannelAsync,
    nothing as setNotificationHandler,
};
