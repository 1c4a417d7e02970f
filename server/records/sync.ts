import { keyOf } from 'domain/records/keyOf';
import type { FastifyBaseLogger } from 'fastify';

import type { Rejection, SyncReply } from 'domain/records/sync';
import type { Caller } from 'server/account/caller';
import type { Submission } from 'server/module';
import type { DataContext } from 'server/context';
import { noAccess } from 'server/http/refusal';

import { isFault, storeAroundFaults } from './aroundFaults';
import { withFolder } from './folder';
import { noteProgress } from './progress';
import { type Page, pull, type Stamps } from './pull';
import { type Outcome, submit } from './submit';
import { showWholes, submitWithWholes } from './wholes';

interface Request {
    since: number;
    epoch?: string;
    changes: Submission[];
    asStored?: boolean;
}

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

/** All at once, and only after a fault in parts. `own` are the stamps that they were given. */
async function push(
    context: DataContext,
    caller: Caller,
    patientId: string,
    { changes, asStored }: Request,
): Promise<{ outcomes: Outcome[]; own: Stamps }> {
    const attempt = (inParts: boolean): ReturnType<typeof push> =>
        withFolder(context, patientId, async (folder) => {
            const after = folder.stamp;
            const store = (some: Submission[]): Promise<Outcome[]> =>
                (asStored ? submit : submitWithWholes)(folder, caller, some);
            const outcomes = await (inParts
                ? storeAroundFaults(folder, changes, store)
                : store(changes));
            return { outcomes, own: { after, until: folder.stamp } };
        });
    try {
        return await attempt(false);
    } catch (error) {
        if (!isFault(error)) throw error;
        return attempt(true);
    }
}

/** Stores a device's changes and answers with the folder's: a `SyncReply`, as JSON text. */
export async function sync(
    context: DataContext,
    caller: Caller,
    request: Request,
    log: FastifyBaseLogger,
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

    const { database, clock, modules } = context;
    const { patientId, stamp } = folder;
    const { outcomes, own } = request.changes.length
        ? await push(context, caller, patientId, request)
        : { outcomes: [], own: { after: stamp, until: stamp } };
    const faults = outcomes.flatMap(({ refusal }) => refusal?.cause ?? []);
    if (faults.length) log.error({ err: faults[0], count: faults.length }, 'changes not stored');

    const isBehind = since < own.after;
    const page = isBehind ? await pull(database, patientId, caller, since, own) : NOTHING_NEW;
    const until = Math.max(page.lastStamp ?? since, page.more ? 0 : own.until);
    const changes = corrections(outcomes, { after: since, until }).concat(page.changes ?? []);
    const shown = request.asStored
        ? changes
        : await showWholes({ database, patientId, now: clock.now() }, modules, changes);
    return reply(shown, { rejected: rejections(outcomes), until, more: page.more });
}
