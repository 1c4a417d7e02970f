import type { ServerModule } from 'server/module';

import { recordRoutes } from './recordRoutes';
import { syncRoute } from './syncRoute';

export const recordsModule: ServerModule = {
    routes(api, context) {
        recordRoutes(api, context);
        syncRoute(api, context);
    },
};
