import type { Database } from './db/database';
import type { Mailer } from './mailer';
import type { WriteHooks } from './records/folder';
import type { Settings } from './settings';

export interface Clock {
    now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What a server is built from. */
export interface ServerParts {
    database: Database;
    mailer: Mailer;
    clock: Clock;
    settings: Settings;
}

/** Enough to read and write the clinic's data, as a command does. */
export interface DataContext extends Pick<ServerParts, 'database' | 'clock'> {
    modules: WriteHooks[];
}

export interface ServerContext extends ServerParts, DataContext {}

export function fromNow(clock: Clock, duration: number): Date {
    return new Date(clock.now().getTime() + duration);
}
