import type { WorkoutRuntime } from 'src/services/workout/workoutRuntime';

export function createFakeWorkoutRuntime() {
    const seen = {
        screenOn: false,
        running: false,
        cues: [] as string[],
        planned: [] as { title: string; at: Date }[],
    };
    const hold = (what: 'screenOn' | 'running') => () => {
        seen[what] = true;
        return () => void (seen[what] = false);
    };
    const workoutRuntime: WorkoutRuntime = {
        keepScreenOn: hold('screenOn'),
        keepRunning: hold('running'),
        cue: ({ title }) => void seen.cues.push(title),
        planCues: (cues) => void (seen.planned = cues),
    };
    return Object.assign(seen, workoutRuntime);
}
