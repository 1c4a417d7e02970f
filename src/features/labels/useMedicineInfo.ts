import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from 'src/context/account/AccountProvider';

import { labelCopy, type MedicineInfo } from './keptCopies';

export function useMedicineInfo(labelSetId: string): UseQueryResult<MedicineInfo> {
    return useQuery(labelCopy(useSession(), labelSetId));
}
