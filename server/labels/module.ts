import type { ServerModule } from 'server/module';

import { labelCommands } from './commands';
import { labelRoutes } from './routes';

export const labelsModule: ServerModule = { routes: labelRoutes, commands: labelCommands };
