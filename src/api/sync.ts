import type { SyncReply, SyncRequest } from 'domain/records/sync';
import { MINUTE } from 'domain/time/units';

import type { Api } from './client';

export async function postSync(
    api: Api,
    patientId: string,
    request: SyncRequest,
): Promise<SyncReply> {
    // A full request has to get through on a weak signal too.
    const options = { timeout: 2 * MINUTE };
    return (await api.post<SyncReply>(`patients/${patientId}/sync`, request, options)).data;
}
