import {
    type DescribedMedicine,
    identifierFor,
    type Identify,
    type LabelSource,
} from 'domain/labels/identify';
import type { Queries } from 'server/db/database';

import { bundled } from './bundled/bundled';
import { readImported } from './imported/readImported';

/** Asks the database only when one of the medicines has an imported label. */
export async function labelSourceFor(
    database: Queries,
    medicines: DescribedMedicine[],
): Promise<LabelSource> {
    const labelSetIds = medicines.flatMap(({ labelSetId }) => labelSetId ?? []);
    const imported = await readImported(database, labelSetIds);
    return {
        ...bundled,
        find: (id) => bundled.find(id) ?? imported.find(({ labelSetId }) => labelSetId === id),
    };
}

/** Tells what is in any of `medicines`, as the app does. */
export async function identifyOnServer(
    database: Queries,
    medicines: DescribedMedicine[],
): Promise<Identify> {
    return identifierFor(await labelSourceFor(database, medicines));
}
