import type { Actor, Stored } from 'domain/records/recordType';
import type { RecordOf, TypeName } from 'domain/records/registry';
import { LIMITS } from 'server/limits';

import type { Folder } from './folder';
import { tableName } from './rows';

export interface RecordFilter {
    ids?: string[];
    groupKey?: string;
    groupKeys?: string[];
    /** Instants. `from` is included and `to` is not. */
    from?: string;
    to?: string;
    /** The last record of the page before. */
    after?: { at: string; id: string };
}

export interface PageQuery extends RecordFilter {
    limit: number;
}

export interface RecordPage {
    records: Stored<object>[];
    /** The `after` of the next page, if there is one. */
    next: RecordFilter['after'];
}

/** `$?` stands for the filter's value. */
const CONDITIONS: Record<keyof RecordFilter | 'reader', string> = {
    ids: 'id = ANY ($?)',
    groupKey: 'group_key = $?',
    groupKeys: 'group_key = ANY ($?)',
    from: 'at >= $?',
    to: 'at < $?',
    after: `(at, id) > (($?::json->>'at')::timestamptz, ($?::json->>'id')::uuid)`,
    reader: '(private_to IS NULL OR $? IN (patient_id, private_to))',
};

const FILTERS = Object.keys(CONDITIONS) as (keyof typeof CONDITIONS)[];

/** A table and its `WHERE`, with a name for each shape, under which it can be prepared. */
function matching(
    patientId: string,
    type: TypeName,
    filter: RecordFilter & { reader?: string },
): { name: string; source: string; values: unknown[] } {
    const given = FILTERS.filter((name) => filter[name]);
    const conditions = given.map((name, place) =>
        CONDITIONS[name].replaceAll('?', String(place + 2)),
    );
    return {
        name: ['read', type, ...given].join(),
        source: `${tableName(type)} WHERE ${['patient_id = $1', 'NOT deleted', ...conditions].join(' AND ')}`,
        values: [patientId, ...given.map((name) => filter[name])],
    };
}

/** For the server's own use: the matches, whoever may read them, oldest first. See `readBytes`. */
export async function readRecords<Name extends TypeName>(
    { database, patientId, countWork }: Omit<Folder, 'now'>,
    type: Name,
    filter: RecordFilter = {},
): Promise<RecordOf<Name>[]> {
    const { source, ...statement } = matching(patientId, type, filter);
    const text = `
        SELECT body FROM (
            SELECT body, sum(bytes) OVER (ORDER BY at DESC, id DESC) AS bytes_since FROM ${source}
        ) AS matches
        WHERE bytes_since <= ${LIMITS.readBytes} ORDER BY bytes_since DESC`;
    const { rows } = await database.$client.query<{ body: RecordOf<Name> }>({ ...statement, text });
    countWork?.(rows.length);
    return rows.map(({ body }) => body);
}

/** The zone whose clocks the patient's plan follows. */
export async function readPatientZone(folder: Omit<Folder, 'now'>): Promise<string> {
    const [profile] = await readRecords(folder, 'profiles');
    return profile?.timeZone ?? 'UTC';
}

/** One page of what `reader` may see, oldest first. */
export async function readPage(
    { database, patientId }: Folder,
    reader: Actor,
    type: TypeName,
    { limit, ...filter }: PageQuery,
): Promise<RecordPage> {
    const { source, values } = matching(patientId, type, { ...filter, reader: reader.id });
    const fits = `sum(bytes) OVER (ORDER BY at, id) - bytes < ${LIMITS.listPage.bytes}`;
    const { rows } = await database.$client.query<{ id: string; at: Date; record: Stored<object> }>(
        `SELECT id, at, CASE WHEN ${fits} THEN body END AS record FROM ${source}
         ORDER BY at, id LIMIT ${limit + 1}`,
        values,
    );

    const page = rows.slice(0, limit).filter(({ record }) => record);
    const last = page.length < rows.length ? page.at(-1) : undefined;
    return {
        records: page.map(({ record }) => record),
        next: last && { at: last.at.toISOString(), id: last.id },
    };
}
