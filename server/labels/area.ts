import type { ServerArea } from 'server/area';

import { labelCommands } from './commands';
import { labelRoutes } from './routes';

export const labelsArea: ServerArea = { routes: labelRoutes, commands: labelCommands };
