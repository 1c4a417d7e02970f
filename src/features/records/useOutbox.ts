import type { UseQueryResult } from '@tanstack/react-query';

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
