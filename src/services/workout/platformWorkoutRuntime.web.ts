import { keepRunning } from './keepRunning';
import { keepScreenOn } from './screenOn';
import { buzzesAndGaps } from './vibrations';
import type { Notice, WorkoutRuntime } from './workoutRuntime';

const vibrate: WorkoutRuntime['vibrate'] = (signal) =>
    void navigator.vibrate?.(buzzesAndGaps(signal));

function notify({ title, body }: Notice): void {
    try {
        new Notification(title, { body });
    } catch {
        // Browsers on phones let only a service worker notify.
    }
}

export const platformWorkoutRuntime: WorkoutRuntime = {
    keepScreenOn,
    keepRunning,
    vibrate,
    cue: (cue) => (document.hidden ? notify(cue) : vibrate(cue.signal)),
    // A page can leave nothing with the system. Its own timers go on, if slowly, while it is hidden.
    planCues: () => undefined,
};
