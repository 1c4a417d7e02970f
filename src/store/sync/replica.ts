import { TYPE_NAMES } from 'domain/records/registry';

import { WAITING_FOR_SYNC } from '../outbox';
import type { StoreParts } from '../storeParts';
import { readCursor } from './cursor';
import { type SendSync, syncFolder } from './syncFolder';

/** The device's copies of folders, each taken as a whole. Change one folder at a time. */
export interface Replica {
    isLoaded: (patientId: string) => Promise<boolean>;
    /** The patients whose folders have writes waiting for a sync. */
    waiting: () => Promise<string[]>;
    sync: (patientId: string, send: SendSync) => Promise<void>;
    refuseWaiting: (patientId: string, reason: string) => Promise<void>;
    /** Forgets all of a folder but the owner's writes that are waiting. */
    evict: (patientId: string) => Promise<void>;
}

export function replica(parts: StoreParts): Replica {
    const { database, changed } = parts;
    return {
        isLoaded: async (patientId) => (await readCursor(database.run, patientId)).loaded,
        waiting: async () => {
            const query = `SELECT DISTINCT patient FROM outbox WHERE ${WAITING_FOR_SYNC}`;
            return (await database.run<{ patient: string }>(query)).map(({ patient }) => patient);
        },
        sync: (patientId, send) => syncFolder(parts, send, patientId),
        refuseWaiting: async (patientId, reason) => {
            const refuse = `UPDATE outbox SET refusal = ? WHERE patient = ? AND ${WAITING_FOR_SYNC}`;
            await database.run(refuse, [reason, patientId]);
            changed.emit({ patientId, types: TYPE_NAMES, cause: 'sent' });
        },
        evict: async (patientId) => {
            await database.transaction(async (run) => {
                await run(
                    `DELETE FROM records WHERE patient = ?
                     AND (id, type, patient) NOT IN
                     (SELECT id, type, patient FROM outbox WHERE refusal IS NULL)`,
                    [patientId],
                );
                await run('DELETE FROM cursors WHERE patient = ?', [patientId]);
            });
            changed.emit({ patientId, types: TYPE_NAMES, cause: 'replaced' });
        },
    };
}
