import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Delivery } from 'domain/delivery/delivery';
import { getDelivery } from 'src/api/delivery';
import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';
import { useLiveQuery } from 'src/features/patients/useLiveQuery';

/** Whether the care team's changes to the open folder have reached its patient. */
export function useDelivery(): UseQueryResult<Delivery> {
    const { api } = useSession();
    const { patientId } = useFolder();
    return useLiveQuery({
        name: `delivery/${patientId}`,
        read: () => getDelivery(api, patientId),
        staleAfter: useCallback(
            (frame) => frame.type === 'folder.changed' && frame.patientId === patientId,
            [patientId],
        ),
    });
}
