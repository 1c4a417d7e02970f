import * as Notifications from 'expo-notifications';
import { AppState, PermissionsAndroid, Platform, Vibration } from 'react-native';
import notifee from 'react-native-notify-kit';

import { SIGNALS } from 'domain/training/cues';

import { platformWorkoutRuntime } from '../platformWorkoutRuntime';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('expo-notifications', () => {
    const existing = new Map();
    return {
        AndroidImportance: { HIGH: 6 },
        SchedulableTriggerInputTypes: { DATE: 'date' },
        setNotificationChannelAsync: jest.fn(async () => null),
        scheduleNotificationAsync: jest.fn(
            async (request) => request.trigger.date && existing.set(request.identifier, request),
        ),
        getAllScheduledNotificationsAsync: async () => [...existing.values()],
        cancelAllScheduledNotificationsAsync: async () => existing.clear(),
        cancelScheduledNotificationAsync: async (identifier) => existing.delete(identifier),
    };
});

const notice = { title: 'Slow down', body: 'You are above your zone.', signal: 'slowDown' };
const flush = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(async () => {
    jest.clearAllMocks();
    await Notifications.cancelAllScheduledNotificationsAsync();
});

test.each([
    ['active', 1, 0],
    ['background', Platform.OS === 'ios' ? 1 : 0, 1],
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

/** iOS buzzes for every number of a pattern, and Android for every second one. */
const buzzesIn = (pattern) => (Platform.OS === 'ios' ? pattern.length : pattern.length / 2);

test('"next part", "slow down" and "stop" are one, two and six buzzes', () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
    SIGNALS.forEach((signal) => platformWorkoutRuntime.vibrate(signal));
    expect(vibrate.mock.calls.map(([pattern]) => buzzesIn(pattern))).toEqual([1, 2, 6]);
});

test('each has a channel of its own, which gives a locked Android phone its pattern', async () => {
    AppState.currentState = 'background';
    SIGNALS.forEach((signal) => platformWorkoutRuntime.cue({ ...notice, signal }));
    await flush();
    const channels = new Map(Notifications.setNotificationChannelAsync.mock.calls);
    const used = Notifications.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) =>
        channels.get(trigger.channelId),
    );
    expect(used.map(({ vibrationPattern }) => vibrationPattern.length / 2)).toEqual([1, 2, 6]);
});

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

test('on iOS, planned cues take only the room that reminders leave', async () => {
    const at = new Date('2027-01-07T10:00:00Z');
    for (let dose = 0; dose < 60; dose += 1) {
        await Notifications.scheduleNotificationAsync({
            identifier: `dose-${dose}`,
            trigger: { date: at },
        });
    }
    platformWorkoutRuntime.planCues(Array(12).fill({ ...notice, at }));
    await flush();
    expect(await Notifications.getAllScheduledNotificationsAsync()).toHaveLength(
        Platform.OS === 'ios' ? 64 : 72,
    );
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
