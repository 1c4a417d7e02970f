import type { ServerModule } from 'server/module';

import { keepLatestPlans } from './latestPlans';

export const medicinesModule: ServerModule = { afterWrite: keepLatestPlans };
