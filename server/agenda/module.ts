import type { ServerModule } from 'server/module';

import { followChanges } from './followChanges';
import { occurrenceRules } from './occurrenceRules';
import { extendOccurrences } from './extendOccurrences';

export const agendaModule: ServerModule = {
    afterWrite: followChanges,
    job: extendOccurrences,
    types: { occurrences: occurrenceRules },
};
