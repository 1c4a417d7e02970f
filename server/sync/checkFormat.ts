import type { FastifyRequest } from 'fastify';

import { COOKIE_HEADER } from 'domain/account/user';
import { type Outdated, RECORD_FORMAT, whichIsOutdated } from 'domain/records/format';
import type { DataContext } from 'server/context';
import { noteProgress } from 'server/delivery/progress';
import { Refusal } from 'server/http/refusal';

const MESSAGES: Record<Outdated, string> = {
    'app-outdated':
        'Update Mendbeat to go on syncing. Until then, the plan that it shows may be out of date.',
    'server-outdated':
        'The clinic has to update its Mendbeat server. Until then, the plan that this app shows may be out of date.',
};

/** Refuses an app that speaks another record format, and lets its patient's care team know. */
export async function checkFormat(
    { database, clock }: DataContext,
    { caller, headers }: Pick<FastifyRequest, 'caller' | 'headers'>,
    app: { format: number; phoneId?: string },
): Promise<void> {
    const code = whichIsOutdated({ app: app.format, server: RECORD_FORMAT });
    if (!code) return;

    if (caller.role === 'patient' && caller.folder) {
        const { id: patientId, signInId } = caller;
        // Release 1.0.0 gives no id for a phone. Only a browser sends the cookie's header.
        const phoneId = app.phoneId ?? (COOKIE_HEADER in headers ? undefined : signInId);
        const report = { signInId, phoneId, reached: 0, outdated: code === 'app-outdated' };
        await noteProgress({ database, patientId, now: clock.now() }, caller.folder, report);
    }
    throw new Refusal(426, MESSAGES[code], { code });
}
