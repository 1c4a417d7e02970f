import type { Change } from 'domain/records/registry';
import { localDate } from 'domain/time/zone';
import type { DataContext } from 'server/context';
import { withFolder } from 'server/records/folder';
import { storeChanges } from 'server/records/storeRows';

import { seededRandom } from '../seededRandom';
import { sampleAgenda } from './agenda';
import { sampleAllergies } from './allergies';
import { sampleMeasurements } from './measurements';
import { sampleMedicines } from './medicines';
import { sampleMessages } from './messages';
import { sampleQuestionnaires } from './questionnaires';
import type { SamplePatient } from './samplePatient';
import { sampleTraining } from './training';

const MODULES = [
    sampleMedicines,
    sampleAllergies,
    sampleAgenda,
    sampleMeasurements,
    sampleTraining,
    sampleQuestionnaires,
    sampleMessages,
];

export function sampleHistory(patient: SamplePatient): Change[] {
    return MODULES.flatMap((sample) => sample(patient));
}

/** Makes up `days` of a patient's recovery, up to now, and stores it on the server. */
export async function storeHistory(
    context: DataContext,
    who: Pick<SamplePatient, 'patientId' | 'professionalId' | 'zone' | 'days' | 'daysDiffer'>,
): Promise<Change[]> {
    const now = context.clock.now();
    const patient = {
        ...who,
        now,
        today: localDate(now, who.zone),
        random: seededRandom(who.days),
    };
    const changes = sampleHistory(patient);
    await withFolder(context, who.patientId, (folder) => storeChanges(folder, changes));
    return changes;
}
