import type { Rejection, SyncReply } from 'domain/records/sync';
import type { Caller } from 'server/account/caller';
import type { Submission } from 'server/area';
import type { DataContext } from 'server/context';
import { noAccess } from 'server/http/refusal';

import { withFolder } from './folder';
import { noteProgress } from './progress';
import { type Page, pull, type Stamps } from './pull';
import { keyOf } from './rows';
import { type Outcome, submit } from './submit';

const NOTHING_NEW: Page = { changes: null, lastStamp: null, more: false };

function rejections(outcomes: Outcome[]): Rejection[] {
    return outcomes.flatMap(({ sent, refusal }) =>
        refusal ? { type: sent.type, id: sent.record.id, ...refusal.body } : [],
    );
}

/** The server's version of each change that lost, was altered or was refused, unless just pulled. */
function corrections(outcomes: Outcome[], pulled: Stamps): string[] {
    const lastOfEach = new Map(outcomes.map((outcome) => [keyOf(outcome.sent), outcome]));
    return [...lastOfEach.values()].flatMap(({ kept, asSent }) => {
        if (!kept || asSent) return [];
        const { type, body, stamp = 0 } = kept;
        return stamp > pulled.after && stamp <= pulled.until
            ? []
            : `{"type":"${type}","record":${body}}`;
    });
}

/** Stores a device's changes and answers with the folder's: a `SyncReply`, as JSON text. */
export async function sync(
    context: DataContext,
    caller: Caller,
    request: { since: number; epoch?: string; changes: Submission[] },
): Promise<string> {
    const { folder, epoch } = caller;
    if (!folder) throw noAccess();
    const { since } = request;

    function reply(
        changes: string[],
        rest: Pick<SyncReply, 'rejected' | 'until' | 'more'>,
    ): string {
        const others = JSON.stringify({ ...rest, epoch, serverTime: context.clock.now() });
        return `{"changes":[${changes.join()}],${others.slice(1)}`;
    }

    if ((request.epoch ?? epoch) !== epoch) {
        return reply([], { rejected: [], until: 0, more: true });
    }
    // First, so that a care team that hears of these changes finds the time of the sync with them.
    if (caller.role === 'patient') await noteProgress(context, folder, since);

    const own = { after: folder.stamp, until: folder.stamp };
    let outcomes: Outcome[] = [];
    if (request.changes.length) {
        await withFolder(context, folder.patientId, async (locked) => {
            own.after = locked.stamp;
            outcomes = await submit(locked, caller, request.changes);
            own.until = locked.stamp;
        });
    }

    const isBehind = since < own.after;
    const page = isBehind
        ? await pull(context.database, folder.patientId, caller, since, own)
        : NOTHING_NEW;
    const until = Math.max(page.lastStamp ?? since, page.more ? 0 : own.until);
    const changes = corrections(outcomes, { after: since, until }).concat(page.changes ?? []);
    return reply(changes, { rejected: rejections(outcomes), until, more: page.more });
}
