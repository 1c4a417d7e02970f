import type { ServerModule } from 'server/module';

import { careLinkRoutes } from './routes';

export const careLinksModule: ServerModule = { routes: careLinkRoutes };
