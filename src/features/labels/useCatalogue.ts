import { useQuery } from '@tanstack/react-query';

import { type Catalogue, openCatalogue } from 'domain/labels/catalogue';
import type { LabelFacts } from 'domain/labels/label';
import { useSession } from 'src/context/account/AccountProvider';

import { catalogueCopy } from './keptCopies';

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
