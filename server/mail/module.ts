import type { ServerContext } from 'server/context';
import { inOneProcess } from 'server/db/database';
import { Refusal } from 'server/http/refusal';
import type { ServerModule } from 'server/module';

import type { DueMail } from './dueMail';
import { undeliveredChangeMails } from './undeliveredChanges';
import { unreviewedAlertMails } from './unreviewedAlerts';

type FindDue = (context: ServerContext) => Promise<DueMail[]>;

/**
 * After so many, the mail server is taken to be down until the next run. Mails come in random
 * order, so that a few which always fail cannot hold up the same others each time.
 */
const MOST_FAILURES = 3;

const isWrongAddress = (error: unknown): boolean =>
    error instanceof Refusal && error.status === 422;

/** What is due is worked out afresh each run, so an outage loses no mail and leaves no stale one. */
async function sendDue(context: ServerContext, findDue: FindDue): Promise<void> {
    const failures: unknown[] = [];
    for (const { markSent, ...mail } of await findDue(context)) {
        if (failures.length === MOST_FAILURES) break;
        try {
            await context.mailer.send(mail);
        } catch (error) {
            failures.push(error);
            if (!isWrongAddress(error)) continue;
        }
        await markSent();
    }
    if (failures.length) throw new Error('Some mail was not sent', { cause: failures[0] });
}

function mailModule(name: string, findDue: FindDue): ServerModule {
    return {
        job: (context) => inOneProcess(context.database, name, () => sendDue(context, findDue)),
    };
}

/** Two jobs, so that an urgent alert never waits behind mail to patients. */
export const mailModules = [
    mailModule('unreviewed alerts', unreviewedAlertMails),
    mailModule('undelivered changes', undeliveredChangeMails),
];
