import * as Notifications from 'expo-notifications';
import { AppState, PermissionsAndroid, Platform, Vibration } from 'react-native';
import notifee from 'react-native-notify-kit';

import { platformWorkoutRuntime } from '../platformWorkoutRuntime';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('expo-notifications', () => {
    const existing = new Map();
    return {
        AndroidImportance: { HIGH: 6 },
        SchedulableTriggerInputTypes: { DATE: 'date' },
        setNotificationChannelAsync: async () => null,
        scheduleNotificationAsync: jest.fn(
            async (request) => request.trigger.date && existing.set(request.identifier, request),
        ),
        getAllScheduledNotificationsAsync: async () => [...existing.values()],
        cancelScheduledNotificationAsync: async (identifier) => existing.delete(identifier),
    };
});

const notice = { title: 'Slow down', body: 'You are above your zone.' };
const flush = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => jest.clearAllMocks());

test.each([
    ['active', 1, 0],
    ['background', 0, 1],
])(
    'with the app %s, a cue gives %i vibrations and %i notifications',
    async (state, buzzes, notices) => {
        const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
        AppState.currentState = state;
        platformWorkoutRuntime.cue(notice);
        await flush();
        expect(vibrate).toHaveBeenCalledTimes(buzzes);
        expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(notices);
    },
);

test('planned cues replace each other, and leave reminders alone', async () => {
    const at = new Date('2027-01-07T10:00:00Z');
    await Notifications.scheduleNotificationAsync({
        identifier: 'a-dose',
        content: { title: 'A dose' },
        trigger: { date: at },
    });
    platformWorkoutRuntime.planCues(['First', 'Second'].map((title) => ({ ...notice, title, at })));
    platformWorkoutRuntime.planCues([{ ...notice, title: 'Third', at }]);
    await flush();
    const existing = await Notifications.getAllScheduledNotificationsAsync();
    expect(existing.map(({ content }) => content.title)).toEqual(['A dose', 'Third']);
});

test.each([true, false])(
    "Android's service starts and stops only if Bluetooth is allowed (%s)",
    async (allowed) => {
        jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(allowed);
        const times = Platform.OS === 'android' && allowed ? 1 : 0;
        platformWorkoutRuntime.keepRunning(notice)();
        await flush();
        expect(notifee.displayNotification).toHaveBeenCalledTimes(times);
        expect(notifee.stopForegroundService).toHaveBeenCalledTimes(times);
    },
);
