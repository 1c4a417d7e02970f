import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

import { createQueue } from 'src/utils/queue';

import { blePermission } from '../monitor/bleManager';
import type { Notice, WorkoutRuntime } from './workoutRuntime';

const ID = 'training-running';
const inTurn = createQueue();

/** Ends the task that keeps JavaScript running for the service. */
let finishTask: (() => void) | undefined;

// Android looks for these with no screen open, so they cannot wait for React.
notifee.registerForegroundService(() => new Promise((resolve) => (finishTask = resolve)));
notifee.onBackgroundEvent(() => Promise.resolve());

async function startService({ title, body }: Notice): Promise<boolean> {
    // Android 14 kills an app that starts this kind of service without Bluetooth permission.
    if ((await blePermission.permission()) !== 'granted') return false;
    await notifee.createChannel({ id: ID, name: title, importance: AndroidImportance.LOW });
    await notifee.displayNotification({
        id: ID,
        title,
        body,
        android: {
            channelId: ID,
            asForegroundService: true,
            foregroundServiceTypes: [
                AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
            ],
            ongoing: true,
            smallIcon: 'notification_icon',
            pressAction: { id: 'default' },
        },
    });
    return true;
}

export const keepRunning: WorkoutRuntime['keepRunning'] = (notice) => {
    const started = inTurn(() => startService(notice)).catch(() => false);
    return () =>
        void inTurn(async () => {
            if (!(await started)) return;
            await notifee.stopForegroundService();
            finishTask?.();
        });
};
