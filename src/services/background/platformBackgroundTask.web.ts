import type { BackgroundTask } from './backgroundTask';

/** A closed page runs nothing. */
export const platformBackgroundTask: BackgroundTask | undefined = undefined;
