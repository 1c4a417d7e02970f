import { getTableName } from 'drizzle-orm';

import { keyOf } from 'domain/records/keyOf';
import type { Version } from 'domain/records/recordType';
import { type Change, indexOf, recordType, type TypeName } from 'domain/records/registry';
import type { Address } from 'domain/records/writeRules';

import type { LockedFolder } from './folder';
import { tableOf } from './tables';

/** A version with its JSON text, which is made once and then stored, compared and sent as it is. */
export interface Row extends Change {
    body: string;
    bytes: number;
    alteredFrom: string | null;
}

interface StampedRow extends Row {
    stamp: number;
}

export function rowOf({ type, record }: Change): Row {
    const body = JSON.stringify(record);
    return { type, record, body, bytes: Buffer.byteLength(body), alteredFrom: null };
}

export function tableName(type: TypeName): string {
    return `"${getTableName(tableOf(type))}"`;
}

/** Runs one statement for each type among `items`, without waiting between them. */
function forEachType<Item extends { type: TypeName }, Result>(
    items: Item[],
    run: (type: TypeName, ofType: Item[]) => Promise<Result>,
): Promise<Result[]> {
    const types = [...new Set(items.map(({ type }) => type))];
    const ofType = (type: TypeName): Item[] => items.filter((item) => item.type === type);
    return Promise.all(types.map((type) => run(type, ofType(type))));
}

/** What the folder holds under these ids, tombstones included, by `keyOf`. */
export async function readExisting(
    { database, patientId }: LockedFolder,
    wanted: Address[],
): Promise<Map<string, StampedRow>> {
    const existing = new Map<string, StampedRow>();
    await forEachType(wanted, async (type, ofType) => {
        // The LIMIT holds the plan to one look-up for each id, however small the table once was.
        const { rows } = await database.$client.query<Omit<StampedRow, keyof Change>>({
            name: `existing_${type}`,
            text: `SELECT existing.* FROM unnest($2::uuid[]) AS wanted, LATERAL (
                       SELECT body::text, bytes, stamp::float8, altered_from AS "alteredFrom"
                       FROM ${tableName(type)} WHERE patient_id = $1 AND id = wanted LIMIT 1
                   ) AS existing`,
            values: [patientId, [...new Set(ofType.map(({ record }) => record.id))]],
        });
        for (const found of rows) {
            const row = { ...found, type, record: JSON.parse(found.body) as Version };
            existing.set(keyOf(row), row);
        }
    });
    return existing;
}

/** The columns that a write sets, but for the key. */
const COLUMNS = Object.entries({
    stamp: 'bigint',
    created_at: 'timestamptz',
    created_by: 'uuid',
    updated_at: 'timestamptz',
    updated_by: 'uuid',
    deleted: 'boolean',
    at: 'timestamptz',
    group_key: 'text',
    private_to: 'uuid',
    altered_from: 'text',
    bytes: 'integer',
    body: 'json',
});

const UPSERT = `(patient_id, id, ${COLUMNS.map(([name]) => name).join()})
    SELECT $1, * FROM json_to_recordset($2)
        AS sent (id uuid, ${COLUMNS.map((column) => column.join(' ')).join()})
    ON CONFLICT (patient_id, id) DO UPDATE
    SET ${COLUMNS.map(([name]) => `${name} = excluded.${name}`).join()}`;

function asJson(row: StampedRow): string {
    const { type, record, body } = row;
    const { at, groupKey } = indexOf(row);
    const columns = JSON.stringify({
        id: record.id,
        stamp: row.stamp,
        created_at: record.createdAt,
        created_by: record.createdBy,
        updated_at: record.updatedAt,
        updated_by: record.updatedBy,
        deleted: record.deleted ?? false,
        at,
        group_key: groupKey,
        private_to: record.deleted ? undefined : recordType(type).privateTo?.(record),
        altered_from: row.alteredFrom,
        bytes: row.bytes,
    });
    return `${columns.slice(0, -1)},"body":${body}}`;
}

export async function writeRows(
    { database, patientId }: LockedFolder,
    rows: StampedRow[],
): Promise<void> {
    await forEachType(rows, (type, ofType) =>
        database.$client.query({
            name: `write_${type}`,
            text: `INSERT INTO ${tableName(type)} ${UPSERT}`,
            values: [patientId, `[${ofType.map(asJson).join()}]`],
        }),
    );
}
