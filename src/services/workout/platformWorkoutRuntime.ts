import * as Notifications from 'expo-notifications';
import { AppState, Platform, Vibration } from 'react-native';

import type { CueSignal } from 'domain/training/cues';
import { i18n } from 'src/locales/i18n';
import { createQueue } from 'src/utils/queue';

import { keepRunning } from './keepRunning';
import { keepScreenOn } from './screenOn';
import { buzzDelays, buzzesAndGaps } from './vibrations';
import type { CueNotice, WorkoutRuntime } from './workoutRuntime';

const PLANNED = 'training-planned-';

/** iOS keeps only so many waiting notifications, and a cue must never push out a dose reminder. */
const MOST_WAITING = Platform.OS === 'ios' ? 64 : Infinity;

const inTurn = createQueue();

const androidPattern = (signal: CueSignal): number[] => [0, ...buzzesAndGaps(signal)];

function vibrate(signal: CueSignal): void {
    // iOS ignores a pattern while another is playing, and "stop" cannot wait.
    Vibration.cancel();
    Vibration.vibrate(Platform.OS === 'ios' ? buzzDelays(signal) : androidPattern(signal));
}

async function notify(identifier: string, cue: CueNotice, date?: Date): Promise<void> {
    const { title, body, signal } = cue;
    // On Android the vibration belongs to the channel.
    const channelId = `training-${signal}`;
    await Notifications.setNotificationChannelAsync(channelId, {
        name: i18n.t(`training:signals.${signal}.channel`),
        importance: Notifications.AndroidImportance.HIGH,
        vibrationPattern: androidPattern(signal),
    });
    await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
        trigger: date
            ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
            : { channelId },
    });
}

/** Asks the system what is waiting, since a run of the app that was killed may have left cues. */
async function replacePlanned(cues: (CueNotice & { at: Date })[]): Promise<void> {
    let room = MOST_WAITING;
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (identifier.startsWith(PLANNED)) {
            await Notifications.cancelScheduledNotificationAsync(identifier);
        } else {
            room -= 1;
        }
    }
    for (const [index, cue] of cues.slice(0, Math.max(0, room)).entries()) {
        await notify(PLANNED + index, cue, cue.at);
    }
}

/** With notifications refused, the screen still says everything. */
function attempt(work: () => Promise<void>): void {
    inTurn(work).catch(() => undefined);
}

export const platformWorkoutRuntime: WorkoutRuntime = {
    keepScreenOn,
    keepRunning,
    vibrate,
    cue: (cue) => {
        const inForeground = AppState.currentState === 'active';
        // Every notification feels the same on an iPhone, so the pattern is played beside it.
        if (inForeground || Platform.OS === 'ios') vibrate(cue.signal);
        if (!inForeground) attempt(() => notify(`training-cue-${cue.signal}`, cue));
    },
    planCues: (cues) => attempt(() => replacePlanned(cues)),
};
