import type { UseQueryResult } from '@tanstack/react-query';

import type { CareLink } from 'domain/care-links/records';

import { useFolderQuery } from '../records/useFolderQuery';

/** The open folder's links, whatever their status. */
export function useCareLinks(): UseQueryResult<CareLink[]> {
    return useFolderQuery(['care-links'], ['care-links'], (records) => records.list('care-links'));
}
