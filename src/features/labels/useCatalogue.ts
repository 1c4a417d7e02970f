import { useQuery } from '@tanstack/react-query';

import { type Catalogue, openCatalogue } from 'domain/labels/catalogue';
import { useSession } from 'src/context/account/AccountProvider';
import type { Session } from 'src/context/account/session';

import { CATALOGUE_KEY, catalogueCopy, type KeptCatalogue } from './keptCopies';
import { catalogueOfLabels } from './olderCatalogue';

const NEVER_FETCHED: KeptCatalogue = { labels: [], fetchedAt: '' };

let opened: { fetchedAt: string; catalogue: Catalogue } | undefined;

/** Every screen gets the same indexes, instead of building its own. */
function shared(copy: KeptCatalogue): Catalogue {
    if (opened?.fetchedAt !== copy.fetchedAt) {
        const data = 'vocabulary' in copy ? copy : catalogueOfLabels(copy.labels);
        opened = { fetchedAt: copy.fetchedAt, catalogue: openCatalogue(data) };
    }
    return opened.catalogue;
}

/** `undefined` while it loads. It is empty on a device that has never been able to fetch it. */
export function useCatalogue(): Catalogue | undefined {
    const { data, isFetched } = useQuery(catalogueCopy(useSession()));
    return isFetched ? shared(data ?? NEVER_FETCHED) : undefined;
}

/** True on a device that has tried to fetch it, and has never been able to. */
export function useLacksCatalogue(): boolean {
    const { data, isFetched } = useQuery(catalogueCopy(useSession()));
    return isFetched && !data;
}

/** The device's copy, for work that is done with no screen open. */
export async function readCatalogue(store: Session['store']): Promise<Catalogue> {
    return shared((await store.values.get<KeptCatalogue>(CATALOGUE_KEY)) ?? NEVER_FETCHED);
}
