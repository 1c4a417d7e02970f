import type { ServerArea } from 'server/area';

import { recordRoutes } from './recordRoutes';
import { syncRoute } from './syncRoute';

export const recordsArea: ServerArea = {
    routes(api, context) {
        recordRoutes(api, context);
        syncRoute(api, context);
    },
};
