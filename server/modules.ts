import { accountModule } from './account/module';
import { agendaModule } from './agenda/module';
import type { ServerModule } from './module';
import { careLinksModule } from './care-links/module';
import { clinicModule } from './clinic/module';
import { labelsModule } from './labels/module';
import { measurementsModule } from './measurements/module';
import { medicinesModule } from './medicines/module';
import { messagesModule } from './messages/module';
import { patientsModule } from './patients/module';
import { questionnairesModule } from './questionnaires/module';
import { recordsModule } from './records/module';

/** Hooks and jobs run in this order. */
export const MODULES: ServerModule[] = [
    accountModule,
    careLinksModule,
    clinicModule,
    recordsModule,
    messagesModule,
    medicinesModule,
    labelsModule,
    agendaModule,
    measurementsModule,
    questionnairesModule,
    patientsModule,
];
