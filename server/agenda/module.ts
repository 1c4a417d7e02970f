import type { ServerModule } from 'server/module';

import { followChanges } from './followChanges';
import { extendOccurrences } from './extendOccurrences';

export const agendaModule: ServerModule = {
    afterWrite: followChanges,
    job: extendOccurrences,
};
