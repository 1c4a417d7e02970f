import type { ServerArea } from 'server/area';

import { raiseAlerts } from './raiseAlerts';
import { patientRoutes } from './routes';

export const patientsArea: ServerArea = { routes: patientRoutes, afterWrite: raiseAlerts };
