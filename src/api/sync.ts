import { FormatMismatch, isOutdated } from 'domain/records/format';
import type { SyncReply, SyncRequest } from 'domain/records/sync';
import { MINUTE } from 'domain/time/units';

import type { Api } from './client';
import { RequestFailure } from './requestFailure';

function nameMismatch(error: unknown): never {
    if (!(error instanceof RequestFailure)) throw error;
    if (isOutdated(error.code)) throw new FormatMismatch(error.code);
    // Release 1.0.0 knows no formats, and answers that it expected `true` or `false` there.
    throw error.field === 'asStored' ? new FormatMismatch('server-outdated') : error;
}

export async function postSync(
    api: Api,
    patientId: string,
    request: SyncRequest,
): Promise<SyncReply> {
    // A full request has to get through on a weak signal too.
    const options = { timeout: 2 * MINUTE };
    const path = `patients/${patientId}/sync`;
    return (await api.post<SyncReply>(path, request, options).catch(nameMismatch)).data;
}
