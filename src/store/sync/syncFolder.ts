import { dequal } from 'dequal';

import { encodeError } from 'domain/input/fieldError';
import { recordError } from 'domain/records/errors';
import { FormatMismatch, RECORD_FORMAT } from 'domain/records/format';
import { keyOf } from 'domain/records/keyOf';
import { redate } from 'domain/records/redate';
import { recordType, TYPE_NAMES } from 'domain/records/registry';
import { resolveConflict } from 'domain/records/resolveConflict';
import { SYNC_BATCH, type SyncReply, type SyncRequest } from 'domain/records/sync';
import { isReadable } from 'domain/records/unknownParts';
import type { RunSql } from 'src/services/sqlite/sqlite';

import {
    AMONG,
    enqueue,
    hideRefused,
    positionsOf,
    readOutbox,
    type Unsent,
    WAITING_FOR_SOCKET,
    WAITING_FOR_SYNC,
} from '../outbox';
import { byRecordKey, putRecords, typesOf } from '../recordRows';
import type { ServerClock } from '../serverClock';
import type { StoreParts } from '../storeParts';
import { readCursor, writeCursor } from './cursor';

export type SendSync = (patientId: string, request: SyncRequest) => Promise<SyncReply>;

/** As many of the waiting writes as one request takes, and always the first. */
function fillRequest(waiting: Unsent[]): Unsent[] {
    let characters = 0;
    return waiting.slice(0, SYNC_BATCH.changes).filter((unsent, index) => {
        characters += unsent.characters;
        return index === 0 || characters <= SYNC_BATCH.characters;
    });
}

async function clearSent(run: RunSql, sent: Unsent[], { rejected }: SyncReply): Promise<void> {
    if (!sent.length) return;
    const positions = positionsOf(sent);
    for (const { type, id, ...error } of rejected) {
        const refuse = `UPDATE outbox SET refusal = ? WHERE id = ? AND type = ? AND ${AMONG}`;
        await run(refuse, [encodeError(error), id, type, positions]);
    }
    await run(`DELETE FROM outbox WHERE refusal IS NULL AND ${AMONG}`, [positions]);
}

/**
 * The forms take no time in the future, so such a refusal means a wrong clock, and the reading may
 * well be urgent. Queues each again with its true time, and returns whether there was any.
 */
async function requeueMisdated(run: RunSql, sent: Unsent[], clock: ServerClock): Promise<boolean> {
    const misdated = await readOutbox(run, `refusal = ? AND ${AMONG}`, [
        recordError('inFuture'),
        positionsOf(sent),
    ]);
    const corrected = misdated.flatMap(({ refusal, ...unsent }) => {
        const record = redate(unsent, clock.now(), clock.error());
        return dequal(record, unsent.record) ? [] : { ...unsent, record };
    });
    await putRecords(run, corrected);
    await enqueue(run, corrected);
    return corrected.length > 0;
}

/** Where an edit is still waiting, keeps what the server will keep once it has that edit. */
async function storePulled(run: RunSql, patientId: string, { changes }: SyncReply): Promise<void> {
    if (!changes.length) return;
    const edits = byRecordKey(
        await readOutbox(run, 'patient = ? AND refusal IS NULL', [patientId]),
    );
    const merged = changes.map(({ type, record }) => {
        const edit = edits.get(keyOf({ type, record }));
        return { type, record: edit ? resolveConflict({ type, record: edit }, record) : record };
    });
    await putRecords(run, merged);
}

const SERVER_WRITTEN = JSON.stringify(
    TYPE_NAMES.filter((name) => !recordType(name).writers.length),
);

/** The server has gone back to a backup, so the patient's device sends it everything again. */
async function queueEverything(run: RunSql): Promise<void> {
    await run('DELETE FROM records WHERE type IN (SELECT value FROM json_each(?))', [
        SERVER_WRITTEN,
    ]);
    // A read mark alone would find no message there, so the whole message goes in its place.
    await run(`DELETE FROM outbox WHERE ${WAITING_FOR_SOCKET} AND body ->> 'senderId' <> patient`);
    await run(
        `INSERT OR IGNORE INTO outbox (patient, type, id, body, restored)
         SELECT patient, type, id, body, 1 FROM records`,
    );
    // Unsent writes go behind what they rest on: answers are refused without their assignment.
    await enqueue(run, await readOutbox(run, `NOT restored AND ${WAITING_FOR_SYNC}`));
}

/** One request and its reply. Returns whether another is needed. */
async function exchange(parts: StoreParts, send: SendSync, patientId: string): Promise<boolean> {
    const { database, changed } = parts;
    const { since, epoch, loaded, stalled } = await readCursor(database.run, patientId);
    const condition = `patient = ? AND ${WAITING_FOR_SYNC}`;
    const waiting = await readOutbox(database.run, condition, [patientId], SYNC_BATCH.changes + 1);
    // A write made without knowing the folder's latest records could undo one of them.
    const sent = stalled ? [] : fillRequest(waiting);

    const changes = sent.map(({ type, record, restored }) => ({ type, record, restored }));
    const asStored = { format: RECORD_FORMAT };
    const reply = await send(patientId, { since, epoch, changes, asStored, stalled });
    await parts.serverClock.setTo(reply.serverTime);

    if (epoch && reply.epoch !== epoch) {
        await database.transaction(async (run) => {
            if (parts.owner.role === 'patient') await queueEverything(run);
            await writeCursor(run, patientId, { since: 0, epoch: reply.epoch, loaded, stalled });
        });
        changed.emit({ patientId, types: TYPE_NAMES, cause: 'replaced' });
        return true;
    }
    if (!reply.changes.every(isReadable)) {
        if (stalled) throw new FormatMismatch('app-outdated');
        await writeCursor(database.run, patientId, {
            since,
            epoch: reply.epoch,
            loaded,
            stalled: true,
        });
        // The next request tells the server, and through it the care team.
        return true;
    }
    if (loaded && !stalled && !sent.length && reply.until === since) return false;

    let requeued = false;
    await database.transaction(async (run) => {
        await clearSent(run, sent, reply);
        if (reply.rejected.length) requeued = await requeueMisdated(run, sent, parts.serverClock);
        await hideRefused(run, parts.owner);
        await storePulled(run, patientId, reply);
        const reached = { since: reply.until, epoch: reply.epoch, loaded: loaded || !reply.more };
        const rewound = (await readCursor(run, patientId)).since !== since;
        if (!rewound) await writeCursor(run, patientId, { ...reached, stalled: false });
    });
    changed.emit({ patientId, types: typesOf(sent), cause: 'sent' });
    const types = loaded
        ? typesOf(requeued ? [...sent, ...reply.changes] : reply.changes)
        : TYPE_NAMES;
    changed.emit({ patientId, types, cause: 'replaced' });

    // The server learns from the next request's `since` that the care team's change has arrived.
    const owesReceipt =
        loaded &&
        parts.owner.role === 'patient' &&
        reply.changes.some(({ record }) => record.updatedBy !== patientId);
    return reply.more || stalled || requeued || sent.length < waiting.length || owesReceipt;
}

/** Sends a folder's waiting writes and pulls its changes. Stopping at any point loses nothing. */
export async function syncFolder(
    parts: StoreParts,
    send: SendSync,
    patientId: string,
): Promise<void> {
    let unfinished = true;
    while (unfinished) unfinished = await exchange(parts, send, patientId);
}
