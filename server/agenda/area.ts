import type { ServerArea } from 'server/area';

import { followChanges } from './followChanges';
import { occurrenceRules } from './occurrenceRules';
import { rollOn } from './rollOn';

export const agendaArea: ServerArea = {
    afterWrite: followChanges,
    job: rollOn,
    types: { occurrences: occurrenceRules },
};
