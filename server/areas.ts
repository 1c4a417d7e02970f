import { accountArea } from './account/area';
import { agendaArea } from './agenda/area';
import type { ServerArea } from './area';
import { careLinksArea } from './care-links/area';
import { clinicArea } from './clinic/area';
import { labelsArea } from './labels/area';
import { measurementsArea } from './measurements/area';
import { medicinesArea } from './medicines/area';
import { messagesArea } from './messages/area';
import { patientsArea } from './patients/area';
import { questionnairesArea } from './questionnaires/area';
import { recordsArea } from './records/area';

/** Hooks and jobs run in this order. */
export const AREAS: ServerArea[] = [
    accountArea,
    careLinksArea,
    clinicArea,
    recordsArea,
    messagesArea,
    medicinesArea,
    labelsArea,
    agendaArea,
    measurementsArea,
    questionnairesArea,
    patientsArea,
];
