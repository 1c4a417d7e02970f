import type { Change } from 'domain/records/registry';
import type { RunSql, SqlValue } from 'src/services/sqlite/sqlite';

import { changeIn, type ChangeRow } from './recordRows';
import type { StoreEvent, StoreParts } from './storeParts';

/** A write that the server does not have. */
export interface Unsent extends Change {
    position: number;
    /** The length of its JSON. */
    characters: number;
    restored: boolean;
    /** Why the server will not take it. Without one it is still waiting to be sent. */
    refusal: string | null;
}

interface OutboxRow extends ChangeRow {
    position: number;
    restored: number;
    refusal: string | null;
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
        `SELECT position, type, body, restored, refusal FROM outbox
         WHERE ${condition} ORDER BY position LIMIT ?`,
        [...values, limit],
    );
    return rows.map((row) => ({
        ...changeIn(row),
        position: row.position,
        characters: row.body.length,
        restored: Boolean(row.restored),
        refusal: row.refusal,
    }));
}

export interface Outbox {
    count: () => Promise<{ waiting: number; refused: number }>;
    refused: () => Promise<Unsent[]>;
    /** Waiting and refused alike. */
    ofType: (type: Change['type']) => Promise<Unsent[]>;
    refuse: (unsent: Unsent, reason: string) => Promise<void>;
    retry: (unsent: Unsent) => Promise<void>;
    /** Gives a refused write up for the server's version, if it has one. */
    discard: (unsent: Unsent) => Promise<void>;
}

export function outbox({ database, changed }: StoreParts): Outbox {
    const announce = ({ type, record }: Unsent, cause: StoreEvent['cause']): void =>
        changed.emit({ patientId: record.patientId, types: [type], cause });

    async function setRefusal(unsent: Unsent, refusal: string | null): Promise<void> {
        const update = 'UPDATE outbox SET refusal = ? WHERE position = ?';
        await database.run(update, [refusal, unsent.position]);
        announce(unsent, refusal === null ? 'queued' : 'sent');
    }

    return {
        count: async () => {
            const [counts] = await database.run<{ waiting: number; refused: number }>(
                'SELECT count(*) - count(refusal) AS waiting, count(refusal) AS refused FROM outbox',
            );
            return { waiting: 0, refused: 0, ...counts };
        },
        refused: () => readOutbox(database.run, 'refusal IS NOT NULL'),
        ofType: (type) => readOutbox(database.run, 'type = ?', [type]),
        refuse: setRefusal,
        retry: (unsent) => setRefusal(unsent, null),
        discard: async (unsent) => {
            await database.transaction(async (run) => {
                await run(
                    `DELETE FROM records WHERE (id, type, patient, body) IN
                     (SELECT id, type, patient, body FROM outbox WHERE position = ?)`,
                    [unsent.position],
                );
                await run('DELETE FROM outbox WHERE position = ?', [unsent.position]);
                // The server may have taken it before a reply was lost, and refused only the repeat.
                await run('UPDATE cursors SET since = 0 WHERE patient = ?', [
                    unsent.record.patientId,
                ]);
            });
            announce(unsent, 'queued');
        },
    };
}
