import type { UseQueryResult } from '@tanstack/react-query';

import type { TypeName } from 'domain/records/registry';
import { useSession } from 'src/context/account/AccountProvider';
import type { Unsent } from 'src/store/outbox';
import type { StoreEvent } from 'src/store/storeParts';

import { useStoreQuery } from './useStoreQuery';

const anyChange = ({ types }: StoreEvent): boolean => types.length > 0;

export function useUnsentCount(): UseQueryResult<{ waiting: number; refused: number }> {
    return useStoreQuery(['outbox', 'count'], anyChange, useSession().store.outbox.count);
}

export function useRefusedWrites(): UseQueryResult<Unsent[]> {
    return useStoreQuery(['outbox', 'refused'], anyChange, useSession().store.outbox.refused);
}

/** The writes of one type that the server does not have, waiting and refused alike. */
export function useUnsent(type: TypeName): UseQueryResult<Unsent[]> {
    const { outbox } = useSession().store;
    const staleAfter = ({ types }: StoreEvent): boolean => types.includes(type);
    return useStoreQuery(['outbox', type], staleAfter, () => outbox.ofType(type));
}
