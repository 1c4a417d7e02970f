import type { WorkoutRuntime } from './workoutRuntime';

/** Nothing to hold: iOS wakes the app for each packet, and a browser delivers them to a hidden page. */
export const keepRunning: WorkoutRuntime['keepRunning'] = () => () => undefined;
