import { useQueries } from '@tanstack/react-query';

import type { LabelSource } from 'domain/labels/identify';
import { distinct } from 'domain/labels/words';
import { useSession } from 'src/context/account/AccountProvider';

import { labelCopy } from './keptCopies';
import { useCatalogue } from './useCatalogue';

/** The bundled labels, joined by the imported ones among `labelSetIds` as each arrives. */
export function useLabelSource(
    labelSetIds: (string | null | undefined)[],
): LabelSource | undefined {
    const session = useSession();
    const catalogue = useCatalogue();
    const importedIds = distinct(labelSetIds).flatMap((id) =>
        id && catalogue && !catalogue.find(id) ? [id] : [],
    );
    const imported = useQueries({ queries: importedIds.map((id) => labelCopy(session, id)) });
    return (
        catalogue && {
            ...catalogue,
            find: (id) => catalogue.find(id) ?? imported[importedIds.indexOf(id)]?.data,
        }
    );
}
