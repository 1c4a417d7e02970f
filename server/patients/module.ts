import type { ServerModule } from 'server/module';

import { checkAfterSync, checkByClock } from './checkByClock';
import { raiseAlerts } from './raiseAlerts';
import { patientRoutes } from './routes';

export const patientsModule: ServerModule = {
    routes: patientRoutes,
    afterWrite: raiseAlerts,
    afterSync: checkAfterSync,
    job: checkByClock,
};
