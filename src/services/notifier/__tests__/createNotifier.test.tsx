import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import 'src/locales/i18n';

import { createNotifier } from '../createNotifier';

jest.mock('expo-notifications', () => ({
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    scheduleNotificationAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

jest.mock('react-native-notify-kit', () => ({
    __esModule: true,
    AndroidNotificationSetting: { DISABLED: 0 },
    default: { getNotificationSettings: async () => ({ android: { alarm: 0 } }) },
}));

const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

const subject = { about: 'occurrences', date: '2027-01-11', ids: [] };
const at = new Date(Date.now() + 3_600_000).toISOString();
const notice = { id: 'due', at, title: 'Time', body: '1 dose', confirmWith: 'taken', subject };
const request = (identifier, data) => ({ identifier, content: { data } });

beforeEach(() => jest.clearAllMocks());

it('schedules for an instant, on its channel, with buttons that open the app', async () => {
    await createNotifier().schedule(notice);
    const [{ identifier, content, trigger }] =
        Notifications.scheduleNotificationAsync.mock.lastCall;
    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    const buttonsByCategory = new Map(Notifications.setNotificationCategoryAsync.mock.calls);

    expect(identifier).toBe('due');
    expect(parseTrigger(trigger)).toEqual({ type: 'date', timestamp: Date.parse(at), channelId });
    expect(buttonsByCategory.get(content.categoryIdentifier)).toMatchObject([
        { buttonTitle: 'Taken', options: { opensAppToForeground: true } },
        { buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
    ]);
});

it('shows at once a notice whose time has passed', async () => {
    await createNotifier().schedule({ ...notice, at: '2020-01-01T08:00:00.000Z' });
    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    const now = Platform.OS === 'android' ? { type: 'channel', channelId: 'reminders' } : null;
    expect(parseTrigger(trigger)).toEqual(now);
});

it('makes its channel before it asks for permission', async () => {
    expect(await createNotifier().requestPermission()).toBe('granted');
    const turnOf = (call) => call.mock.invocationCallOrder[0];
    expect(turnOf(Notifications.setNotificationChannelAsync)).toBeLessThan(
        turnOf(Notifications.requestPermissionsAsync),
    );
});

it.each([
    ['iOS has not asked', { status: 'undetermined', canAskAgain: true }, 'undecided'],
    ['Android has not asked', { status: 'denied', canAskAgain: true }, 'undecided'],
    ['it was refused for good', { status: 'denied', canAskAgain: false }, 'denied'],
    ['it was switched off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission when %s', async (_, answer, permission) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(answer);
    expect(await createNotifier().permission()).toBe(permission);
});

it('counts a silenced channel as no permission', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance });
    expect(await createNotifier().permission()).toBe('denied');
});

it('asks about exact alarms on Android alone', async () => {
    const allowed = await createNotifier().exactAlarms?.allowed();
    expect(allowed).toBe(Platform.OS === 'android' ? false : undefined);
});

it('lists waiting and showing reminders, and no other notification of the app', async () => {
    const waiting = [request('waiting', subject), request('training-phase', null)];
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce(waiting);
    Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
        { request: request('showing', subject) },
    ]);
    expect(await createNotifier().ids()).toEqual(['waiting', 'showing']);
});

it('reports the tap that started the app once, though it arrives twice', () => {
    const tap = { actionIdentifier: 'confirm', notification: { request: request('due', subject) } };
    const heard = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(tap);
    createNotifier().onResponse(heard);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tap);
    expect(heard.mock.calls).toEqual([[{ action: 'confirm', subject }]]);
});
