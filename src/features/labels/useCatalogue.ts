import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type Catalogue, openCatalogue } from 'domain/labels/catalogue';
import { useSession } from 'src/context/account/AccountProvider';

import { catalogueCopy } from './keptCopies';

/** `undefined` while it loads. It is empty on a device that has never been able to fetch it. */
export function useCatalogue(): Catalogue | undefined {
    const { data, isFetched } = useQuery(catalogueCopy(useSession()));
    const labels = data?.labels;
    return useMemo(
        () => (isFetched ? openCatalogue(labels ?? []) : undefined),
        [isFetched, labels],
    );
}
