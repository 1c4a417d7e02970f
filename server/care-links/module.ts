import type { ServerModule } from 'server/module';

import { careLinkRoutes } from './routes';
import { forgetOldInvitations } from './sentInvitations';

export const careLinksModule: ServerModule = { routes: careLinkRoutes, job: forgetOldInvitations };
