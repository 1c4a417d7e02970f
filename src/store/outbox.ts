import { keyOf } from 'domain/records/keyOf';
import type { Actor } from 'domain/records/recordType';
import type { Change } from 'domain/records/registry';
import { resolveConflict } from 'domain/records/resolveConflict';
import type { RunSql, SqlValue } from 'src/services/sqlite/sqlite';

import { insertRows } from './database';
import { changeIn, type ChangeRow, existingVersions, putRecords, typesOf } from './recordRows';
import type { StoreParts } from './storeParts';
import type { WriteSubject } from './writeSubjects';

/** A write that the server does not have. */
export interface Unsent extends Change {
    position: number;
    /** The length of its JSON. */
    characters: number;
    restored: boolean;
    /** Why the server will not take it. Without one it is still waiting to be sent. */
    refusal: string | null;
    subject: WriteSubject;
}

/** The code in the refusal of each write to a folder that its writer can no longer open. */
export const NO_ACCESS = 'no-access';

interface OutboxRow extends ChangeRow {
    position: number;
    restored: number;
    refusal: string | null;
    subject: string;
}

/** Conditions on the outbox. New messages go over the socket, and all else with a sync. */
const BY_SOCKET = "type = 'messages' AND NOT restored";
export const WAITING_FOR_SOCKET = `refusal IS NULL AND ${BY_SOCKET}`;
export const WAITING_FOR_SYNC = `refusal IS NULL AND NOT (${BY_SOCKET})`;

/** Oldest first. */
export async function readOutbox(
    run: RunSql,
    condition: string,
    values: SqlValue[] = [],
    limit = -1,
): Promise<Unsent[]> {
    const rows = await run<OutboxRow>(
        `SELECT position, type, body, restored, refusal, subject FROM outbox
         WHERE ${condition} ORDER BY position LIMIT ?`,
        [...values, limit],
    );
    return rows.map((row) => ({
        ...changeIn(row),
        position: row.position,
        characters: row.body.length,
        restored: Boolean(row.restored),
        refusal: row.refusal,
        subject: JSON.parse(row.subject) as WriteSubject,
    }));
}

/** A replaced row takes a new position, so the reply to its older version leaves it queued. */
export function enqueue(run: RunSql, writes: (Change & Partial<Unsent>)[]): Promise<void> {
    const rows = writes.map(({ type, record, refusal = null, subject = {} }) => [
        record.patientId,
        type,
        record.id,
        JSON.stringify(record),
        refusal,
        JSON.stringify(subject),
    ]);
    return insertRows(run, 'REPLACE INTO outbox (patient, type, id, body, refusal, subject)', rows);
}

/** Makes the writes that are waiting show in their folders, unless something there outranks them. */
export async function showWaiting(run: RunSql): Promise<void> {
    for (const unsent of await readOutbox(run, 'refusal IS NULL')) {
        const { patientId, id } = unsent.record;
        const existing = (await existingVersions(run, patientId, [id])).get(keyOf(unsent));
        await putRecords(run, [{ ...unsent, record: resolveConflict(unsent, existing) }]);
    }
}

/** Takes out of their folders the writes that meet a condition on the outbox. */
async function hide(run: RunSql, condition: string, values: SqlValue[] = []): Promise<void> {
    await run(
        `DELETE FROM records WHERE (id, type, patient, body) IN
         (SELECT id, type, patient, body FROM outbox WHERE ${condition})`,
        values,
    );
}

/**
 * A professional must never take a refused change for done. A patient's goes on showing, since
 * hiding it could make a dose that they have taken due again.
 */
export async function hideRefused(run: RunSql, owner: Actor): Promise<void> {
    if (owner.role === 'professional') await hide(run, 'refusal IS NOT NULL');
}

/** A condition on the outbox, whose value is `positionsOf` some writes. */
export const AMONG = 'position IN (SELECT value FROM json_each(?))';

export function positionsOf(writes: Unsent[]): string {
    return JSON.stringify(writes.map(({ position }) => position));
}

export interface Outbox {
    count: () => Promise<{ waiting: number; refused: number }>;
    refused: () => Promise<Unsent[]>;
    /** Waiting and refused alike. */
    ofType: (type: Change['type']) => Promise<Unsent[]>;
    refuse: (unsent: Unsent, reason: string) => Promise<void>;
    retry: (...writes: Unsent[]) => Promise<void>;
    /** Gives refused writes up for the server's versions, where it has them. */
    discard: (...writes: Unsent[]) => Promise<void>;
    /** Takes over the writes of a store that has closed. */
    adopt: (writes: Unsent[]) => Promise<void>;
}

/** One medicine's refused writes are shown together, so they count as one. */
const COUNTS = `
    SELECT count(*) - count(refusal) AS waiting,
        count(DISTINCT coalesce(subject ->> 'medicineId', position))
            FILTER (WHERE refusal IS NOT NULL) AS refused
    FROM outbox`;

export function outbox({ database, owner, changed }: StoreParts): Outbox {
    async function change(
        writes: Unsent[],
        work: (run: RunSql) => Promise<unknown>,
    ): Promise<void> {
        await database.transaction(work);
        for (const patientId of new Set(writes.map(({ record }) => record.patientId))) {
            changed.emit({ patientId, types: typesOf(writes), cause: 'queued' });
        }
    }

    const setRefusal = (writes: Unsent[], refusal: string | null): Promise<void> =>
        change(writes, async (run) => {
            await run(`UPDATE outbox SET refusal = ? WHERE ${AMONG}`, [
                refusal,
                positionsOf(writes),
            ]);
            await (refusal === null ? showWaiting(run) : hideRefused(run, owner));
        });

    return {
        count: async () => {
            const [counts] = await database.run<{ waiting: number; refused: number }>(COUNTS);
            return { waiting: 0, refused: 0, ...counts };
        },
        refused: () => readOutbox(database.run, 'refusal IS NOT NULL'),
        ofType: (type) => readOutbox(database.run, 'type = ?', [type]),
        refuse: (unsent, reason) => setRefusal([unsent], reason),
        retry: (...writes) => setRefusal(writes, null),
        discard: (...writes) =>
            change(writes, async (run) => {
                const positions = [positionsOf(writes)];
                await hide(run, AMONG, positions);
                // The server may have taken one before a reply was lost, and refused only the repeat.
                const theirFolders = `SELECT patient FROM outbox WHERE ${AMONG}`;
                await run(
                    `UPDATE cursors SET since = 0 WHERE patient IN (${theirFolders})`,
                    positions,
                );
                await run(`DELETE FROM outbox WHERE ${AMONG}`, positions);
            }),
        adopt: (writes) =>
            change(writes, async (run) => {
                const waiting = await readOutbox(run, 'refusal IS NULL');
                await enqueue(
                    run,
                    writes.map((unsent) => mergedWith(waiting, unsent)),
                );
                await showWaiting(run);
            }),
    };
}

/** The outbox holds one write to each record. */
function mergedWith(waiting: Unsent[], unsent: Unsent): Unsent {
    const own = waiting.find(
        (other) =>
            keyOf(other) === keyOf(unsent) && other.record.patientId === unsent.record.patientId,
    );
    if (!own) return unsent;
    return unsent.refusal === null ? { ...own, record: resolveConflict(unsent, own.record) } : own;
}
