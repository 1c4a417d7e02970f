import type { ServerArea } from 'server/area';

import { careLinkRoutes } from './routes';

export const careLinksArea: ServerArea = { routes: careLinkRoutes };
