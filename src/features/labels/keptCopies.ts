import type { UseQueryOptions } from '@tanstack/react-query';

import type { CatalogueData } from 'domain/labels/catalogue';
import type { Label, LabelFacts } from 'domain/labels/label';
import { HOUR, SECOND } from 'domain/time/units';
import { getCatalogue, getLabel } from 'src/api/labels';
import { RequestFailure } from 'src/api/requestFailure';
import type { Session } from 'src/context/account/session';

type Kept<Value> = Value & { fetchedAt: string };

/** A label as this device last fetched it. */
export type MedicineInfo = Kept<Label>;

/** Keeps asking for what could not be fetched, unless the server said that there is none. */
export function untilFetched({ state }: { state: { error: Error | null } }): number | false {
    const { error } = state;
    return error instanceof RequestFailure && error.status !== 404 ? 15 * SECOND : false;
}

/** Answers with the device's copy at once and renews it behind. Only a first read has to wait. */
function keptCopy<Value>(
    { store, queries }: Session,
    name: string,
    fetchValue: () => Promise<Value>,
): UseQueryOptions<Kept<Value>> {
    const queryKey = ['labels', name];
    async function renew(): Promise<Kept<Value>> {
        const copy = { ...(await fetchValue()), fetchedAt: new Date().toISOString() };
        // A full device still shows what it has just fetched.
        await store.values.set(name, copy).catch(() => undefined);
        return copy;
    }
    return {
        queryKey,
        queryFn: async () => {
            const kept = await store.values.get<Kept<Value>>(name);
            if (!kept) return renew();
            renew().then(
                (copy) => queries.setQueryData(queryKey, copy),
                () => undefined,
            );
            return kept;
        },
        staleTime: HOUR,
        refetchInterval: untilFetched,
    };
}

/** A device that has not been online since version 1.0.0 has a list of labels. */
type StoredCatalogue = CatalogueData | { labels: LabelFacts[] };
export type KeptCatalogue = Kept<StoredCatalogue>;

export const CATALOGUE_KEY = 'label-catalogue';

export function catalogueCopy(session: Session): UseQueryOptions<KeptCatalogue> {
    return keptCopy<StoredCatalogue>(session, CATALOGUE_KEY, () => getCatalogue(session.api));
}

export function labelCopy(session: Session, labelSetId: string): UseQueryOptions<MedicineInfo> {
    return keptCopy(session, `label/${labelSetId}`, () => getLabel(session.api, labelSetId));
}
