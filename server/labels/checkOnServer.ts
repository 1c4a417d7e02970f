import {
    checkMedicines,
    type MedicineCheck,
    type NamedMedicine,
} from 'domain/labels/checkMedicines';
import type { Queries } from 'server/db/database';

import { bundled } from './bundled/bundled';
import { readImported } from './imported/readImported';

/** The same check that the app makes, for the care team's alerts. */
export async function checkOnServer(
    database: Queries,
    medicines: NamedMedicine[],
): Promise<Map<string, MedicineCheck>> {
    const labelSetIds = medicines.flatMap(({ labelSetId }) => labelSetId ?? []);
    const imported = await readImported(database, labelSetIds);
    return checkMedicines(medicines, {
        find: (id) => bundled.find(id) ?? imported.find(({ labelSetId }) => labelSetId === id),
        recognise: bundled.recognise,
    });
}
