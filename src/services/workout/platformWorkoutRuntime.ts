import * as Notifications from 'expo-notifications';
import { AppState, Vibration } from 'react-native';

import { i18n } from 'src/locales/i18n';
import { createQueue } from 'src/utils/queue';

import { keepRunning } from './keepRunning';
import type { Notice, WorkoutRuntime } from './workoutRuntime';
import { keepScreenOn } from './screenOn';

const channelId = 'training-cues';
const PLANNED = 'training-planned-';

/** A wait, then a buzz, twice. A haptic tap is too faint to feel through a coat. */
const TWO_BUZZES = [0, 500, 250, 500];

const inTurn = createQueue();

async function notify(identifier: string, { title, body }: Notice, date?: Date): Promise<void> {
    await Notifications.setNotificationChannelAsync(channelId, {
        name: i18n.t('training:cues.channel'),
        importance: Notifications.AndroidImportance.HIGH,
        vibrationPattern: TWO_BUZZES,
    });
    await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
        trigger: date
            ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
            : { channelId },
    });
}

/** Asks the system which there are, since a run of the app that was killed may have left some. */
async function cancelPlanned(): Promise<void> {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (identifier.startsWith(PLANNED)) {
            await Notifications.cancelScheduledNotificationAsync(identifier);
        }
    }
}

/** With notifications refused, the screen still says everything. */
function attempt(work: () => Promise<void>): void {
    inTurn(work).catch(() => undefined);
}

export const platformWorkoutRuntime: WorkoutRuntime = {
    keepScreenOn,
    keepRunning,
    cue: (notice) => {
        if (AppState.currentState === 'active') Vibration.vibrate(TWO_BUZZES);
        else attempt(() => notify('training-cue', notice));
    },
    planCues: (cues) =>
        attempt(async () => {
            await cancelPlanned();
            for (const [index, cue] of cues.entries()) await notify(PLANNED + index, cue, cue.at);
        }),
};
