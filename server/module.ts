import type { Command } from 'commander';

import type { DataContext, ServerContext } from './context';
import type { RouteSource } from './http/api';
import type { WriteHooks } from './records/folder';

/** What one area of the product adds to the server: routes, write hooks, commands and a job. */
export interface ServerModule extends RouteSource, WriteHooks {
    /** Subcommands of `npm run admin`. */
    commands?(program: Command, context: DataContext): void;
    /** Runs at the start and then every minute, in each server process. */
    job?(context: ServerContext): Promise<void>;
}
