import { keyOf } from 'domain/records/keyOf';
import type { Version } from 'domain/records/recordType';
import { type Change, indexOf, type TypeName } from 'domain/records/registry';
import type { RunSql } from 'src/services/sqlite/sqlite';

import { insertRows } from './database';

export interface ChangeRow {
    type: TypeName;
    body: string;
}

export function changeIn({ type, body }: ChangeRow): Change {
    return { type, record: JSON.parse(body) as Version };
}

export function byRecordKey(changes: Change[]): Map<string, Version> {
    return new Map(changes.map((change) => [keyOf(change), change.record]));
}

export function typesOf(changes: { type: TypeName }[]): TypeName[] {
    return [...new Set(changes.map(({ type }) => type))];
}

/** The existing versions with these ids, tombstones included, by `keyOf`. */
export async function existingVersions(
    run: RunSql,
    patientId: string,
    ids: string[],
): Promise<Map<string, Version>> {
    // The plus keeps SQLite from walking the whole folder by its index on the patient.
    const rows = await run<ChangeRow>(
        `SELECT type, body FROM records
         WHERE id IN (SELECT value FROM json_each(?)) AND +patient = ?`,
        [JSON.stringify(ids), patientId],
    );
    return byRecordKey(rows.map(changeIn));
}

export async function putRecords(run: RunSql, changes: Change[]): Promise<void> {
    const rows = changes.map((change) => {
        const { type, record } = change;
        const { at, groupKey } = indexOf(change);
        return [record.patientId, type, record.id, at, groupKey, JSON.stringify(record)];
    });
    await insertRows(run, 'REPLACE INTO records (patient, type, id, at, group_key, body)', rows);
}
