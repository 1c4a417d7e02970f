import { type Query, QueryClient } from '@tanstack/react-query';

import type { Store } from 'src/store/store';
import type { StoreEvent } from 'src/store/storeParts';

declare module '@tanstack/react-query' {
    interface Register {
        queryMeta: { staleAfter?: (event: StoreEvent) => boolean };
    }
}

/** A query client in which each read of the store follows the changes it names in `staleAfter`. */
export function createStoreQueries(store: Store): QueryClient {
    const queries = new QueryClient({
        // The store answers while offline, and the API client does its own retrying.
        defaultOptions: {
            queries: { networkMode: 'always', retry: false },
            mutations: { networkMode: 'always' },
        },
    });

    store.onChange((event) => {
        const predicate = ({ meta }: Query): boolean => meta?.staleAfter?.(event) ?? false;
        // Dropped, not marked stale, so that no screen ever opens on an outdated dose.
        queries.removeQueries({ predicate, type: 'inactive' });
        // Invalidating alone would let a first read that began before the change stand.
        void queries.cancelQueries({ predicate }).then(() => {
            // SQLite answers in turn, so what a screen shows goes before counts and badges.
            void queries.invalidateQueries({ predicate, queryKey: ['folder'] });
            void queries.invalidateQueries({ predicate }, { cancelRefetch: false });
        });
    });
    return queries;
}
