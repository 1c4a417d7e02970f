import type { ServerModule } from 'server/module';

import { folderReadCommands } from './commands';
import { folderReadRoutes } from './routes';

export const folderReadsModule: ServerModule = {
    routes: folderReadRoutes,
    commands: folderReadCommands,
};
