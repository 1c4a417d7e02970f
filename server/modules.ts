import { accountModule } from './account/module';
import { agendaModule } from './agenda/module';
import { careLinksModule } from './care-links/module';
import { clinicModule } from './clinic/module';
import { deliveryRoutes } from './delivery/routes';
import { recordRoutes } from './flat/routes';
import { folderReadsModule } from './folder-reads/module';
import { labelsModule } from './labels/module';
import { mailModules } from './mail/module';
import { medicinesModule } from './medicines/module';
import { messagesModule } from './messages/module';
import type { ServerModule } from './module';
import { patientsModule } from './patients/module';
import { questionnairesModule } from './questionnaires/module';
import { syncRoute } from './sync/syncRoute';

/** Write hooks run in this order. */
export const MODULES: ServerModule[] = [
    accountModule,
    careLinksModule,
    clinicModule,
    { routes: recordRoutes },
    { routes: syncRoute },
    { routes: deliveryRoutes },
    folderReadsModule,
    messagesModule,
    medicinesModule,
    labelsModule,
    agendaModule,
    questionnairesModule,
    patientsModule,
    ...mailModules,
];
