import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { put, remove } from 'domain/records/writes';
import type { WalkTest, WalkTestFields } from 'domain/training/records';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

/** Oldest first. */
export function useWalkTests(): UseQueryResult<WalkTest[]> {
    return useFolderQuery(['walk-tests'], ['walk-tests'], (records) => records.list('walk-tests'));
}

export function useSaveWalkTest(): (fields: WalkTestFields, id?: string) => Promise<void> {
    const { records } = useFolder();
    return (fields, id = randomUUID()) => records.save(put('walk-tests', id, fields));
}

export function useDeleteWalkTest(): (id: string) => Promise<void> {
    const { records } = useFolder();
    return (id) => records.save(remove('walk-tests', id));
}
