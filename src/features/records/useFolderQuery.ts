import type { UseQueryResult } from '@tanstack/react-query';

import type { TypeName } from 'domain/records/registry';
import { useFolder } from 'src/context/folder';
import type { FolderReader } from 'src/store/folderReader';

import { changesTo, type ReadOptions, useStoreQuery } from './useStoreQuery';

/**
 * Reads from the open folder, and again whenever a record of one of `types` changes, here or on
 * another device. `key` names the read and holds every value that it depends on.
 */
export function useFolderQuery<Result>(
    key: readonly unknown[],
    types: readonly TypeName[],
    read: (records: FolderReader) => Promise<Result>,
    options?: ReadOptions<Result>,
): UseQueryResult<Result> {
    const { patientId, records } = useFolder();
    const staleAfter = changesTo(patientId, types);
    return useStoreQuery(['folder', patientId, ...key], staleAfter, () => read(records), options);
}
