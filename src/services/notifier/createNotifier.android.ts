import notifyKit, { AndroidNotificationSetting } from 'react-native-notify-kit';

import { createExpoNotifier } from './expoNotifier';
import type { Notifier } from './notifier';

/** expo-notifications falls back to inexact alarms without a word, so notify-kit is asked. */
export function createNotifier(): Notifier {
    return {
        ...createExpoNotifier(),
        openBatterySettings: () => notifyKit.openBatteryOptimizationSettings(),
        exactAlarms: {
            allowed: async () => {
                const { android } = await notifyKit.getNotificationSettings();
                return android.alarm !== AndroidNotificationSetting.DISABLED;
            },
            openSettings: () => notifyKit.openAlarmPermissionSettings(),
        },
    };
}
