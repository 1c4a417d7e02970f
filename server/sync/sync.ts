import type { FastifyBaseLogger } from 'fastify';

import { RECORD_FORMAT } from 'domain/records/format';
import { keyOf } from 'domain/records/keyOf';
import type { Change } from 'domain/records/registry';
import { type Rejection, SYNC_BATCH, type SyncReply, type SyncRequest } from 'domain/records/sync';
import type { Caller } from 'server/account/caller';
import type { DataContext } from 'server/context';
import { isJustNoted, noteProgress } from 'server/delivery/progress';
import { showChanges } from 'server/flat/show';
import { submitFlat } from 'server/flat/submitFlat';
import { noAccess } from 'server/http/refusal';
import { type Folder, withFolder } from 'server/records/folder';
import { type Outcome, submit } from 'server/records/submit';
import type { Submission } from 'server/records/validateChange';

import { isFault, storeIsolatingFaults } from './isolateFaults';
import { type Page, pull, type Stamps } from './pull';

interface Request extends Omit<SyncRequest, 'changes' | 'asStored'> {
    changes: Submission[];
    asStored?: boolean | SyncRequest['asStored'];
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

/** The app's changes pass through as JSON text. A plain client's are parsed, to be translated. */
async function flatten(folder: Folder, texts: string[]): Promise<string[]> {
    const changes = await showChanges(folder, JSON.parse(`[${texts.join()}]`) as Change[]);
    return changes.map((change) => JSON.stringify(change));
}

/** A phone counts as synced only with its changes stored, and not while it has more to send. */
async function noteSync(folder: Folder, caller: Caller, request: Request): Promise<void> {
    const hasMore = request.changes.length >= SYNC_BATCH.changes;
    if (caller.role !== 'patient' || !caller.folder || hasMore) return;
    const { since, phoneId, remindersPlanned, stalled: outdated = false } = request;
    const reached = phoneId && !remindersPlanned ? 0 : Math.min(since, caller.folder.stamp);
    const report = { signInId: caller.signInId, phoneId, reached, outdated };
    await noteProgress(folder, caller.folder, report);
}

/** All at once, and only after a fault in parts. `own` are the stamps that they were given. */
async function push(
    context: DataContext,
    caller: Caller,
    patientId: string,
    request: Request,
): Promise<{ outcomes: Outcome[]; own: Stamps }> {
    const { changes, asStored } = request;
    const attempt = (inParts: boolean): ReturnType<typeof push> =>
        withFolder(context, patientId, async (folder) => {
            const after = folder.stamp;
            const store = (some: Submission[]): Promise<Outcome[]> =>
                (asStored ? submit : submitFlat)(folder, caller, some);
            const outcomes = await (inParts
                ? storeIsolatingFaults(folder, changes, store)
                : store(changes));
            await noteSync(folder, caller, request);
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
        const serverTime = context.clock.now();
        const others = JSON.stringify({ ...rest, epoch, serverTime, format: RECORD_FORMAT });
        return `{"changes":[${changes.join()}],${others.slice(1)}`;
    }

    if ((request.epoch ?? epoch) !== epoch) {
        return reply([], { rejected: [], until: 0, more: true });
    }
    const { database, clock } = context;
    const { patientId, stamp } = folder;
    const unlocked = { database, patientId, now: clock.now() };
    if (!request.changes.length) await noteSync(unlocked, caller, request);
    const { outcomes, own } = request.changes.length
        ? await push(context, caller, patientId, request)
        : { outcomes: [], own: { after: stamp, until: stamp } };
    const faults = outcomes.flatMap(({ refusal }) => refusal?.cause ?? []);
    if (faults.length) log.error({ err: faults[0], count: faults.length }, 'changes not stored');
    if (caller.role === 'patient' && !isJustNoted(folder, unlocked.now)) {
        // The changes are stored, so a fault here must not fail the sync.
        for (const module of context.modules) {
            await module
                .afterSync?.(context, patientId)
                .catch((err: unknown) => log.error({ err }));
        }
    }

    const isBehind = since < own.after;
    const page = isBehind ? await pull(database, patientId, caller, since, own) : NOTHING_NEW;
    const until = Math.max(page.lastStamp ?? since, page.more ? 0 : own.until);
    const changes = corrections(outcomes, { after: since, until }).concat(page.changes ?? []);
    const shown = request.asStored ? changes : await flatten(unlocked, changes);
    return reply(shown, { rejected: rejections(outcomes), until, more: page.more });
}
