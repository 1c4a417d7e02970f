import type { WorkoutRuntime } from 'src/services/workout/workoutRuntime';

export function createFakeWorkoutRuntime() {
    const seen = {
        screenOn: false,
        running: false,
        cues: [] as string[],
        signals: [] as string[],
        planned: [] as { title: string; at: Date }[],
    };
    const hold = (what: 'screenOn' | 'running') => () => {
        seen[what] = true;
        return () => void (seen[what] = false);
    };
    const workoutRuntime: WorkoutRuntime = {
        keepScreenOn: hold('screenOn'),
        keepRunning: hold('running'),
        vibrate: (signal) => void seen.signals.push(signal),
        cue: ({ title, signal }) => {
            seen.cues.push(title);
            seen.signals.push(signal);
        },
        planCues: (cues) => void (seen.planned = cues),
    };
    return Object.assign(seen, workoutRuntime);
}
