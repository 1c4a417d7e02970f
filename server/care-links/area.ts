import type { ServerArea } from 'server/area';

import { updateCareTeam } from './links';
import { careLinkRoutes } from './routes';

export const careLinksArea: ServerArea = { routes: careLinkRoutes, afterWrite: updateCareTeam };
