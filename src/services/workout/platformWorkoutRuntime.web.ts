import { keepRunning } from './keepRunning';
import type { Notice, WorkoutRuntime } from './workoutRuntime';
import { keepScreenOn } from './screenOn';

const TWO_BUZZES = [500, 250, 500];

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
    cue: (notice) => (document.hidden ? notify(notice) : void navigator.vibrate?.(TWO_BUZZES)),
    // A page can leave nothing with the system. Its own timers go on, if slowly, while it is hidden.
    planCues: () => undefined,
};
