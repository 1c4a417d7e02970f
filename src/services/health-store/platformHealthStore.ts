import type { HealthStore } from './healthStore';

/** A browser has none. Each phone platform has a file of its own beside this one. */
export const platformHealthStore: HealthStore | undefined = undefined;
