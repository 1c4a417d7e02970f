import { useQuery } from '@tanstack/react-query';

import { type Catalogue, openCatalogue } from 'domain/labels/catalogue';
import type { LabelFacts } from 'domain/labels/label';
import { useSession } from 'src/context/account/AccountProvider';
import type { Session } from 'src/context/account/session';

import { CATALOGUE_KEY, catalogueCopy } from './keptCopies';

const NO_LABELS: LabelFacts[] = [];
const opened = new WeakMap<LabelFacts[], Catalogue>();

/** Every screen gets the same indexes, instead of building its own. */
function shared(labels: LabelFacts[]): Catalogue {
    const catalogue = opened.get(labels) ?? openCatalogue(labels);
    opened.set(labels, catalogue);
    return catalogue;
}

/** `undefined` while it loads. It is empty on a device that has never been able to fetch it. */
export function useCatalogue(): Catalogue | undefined {
    const { data, isFetched } = useQuery(catalogueCopy(useSession()));
    return isFetched ? shared(data?.labels ?? NO_LABELS) : undefined;
}

/** The device's copy, for work that is done with no screen open. */
export async function readCatalogue(store: Session['store']): Promise<Catalogue> {
    const kept = await store.values.get<{ labels: LabelFacts[] }>(CATALOGUE_KEY);
    return shared(kept?.labels ?? NO_LABELS);
}
