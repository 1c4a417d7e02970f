import { and, eq, gte, inArray, isNull, lt, or, type SQL, sql } from 'drizzle-orm';

import type { Actor, Stored } from 'domain/records/recordType';
import type { RecordOf, TypeName } from 'domain/records/registry';
import { LIMITS } from 'server/limits';

import type { Folder } from './folder';
import { type RecordTable, tableOf } from './tables';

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

function matching(table: RecordTable, patientId: string, filter: RecordFilter): SQL | undefined {
    const { ids, groupKey, groupKeys, from, to, after } = filter;
    return and(
        eq(table.patientId, patientId),
        eq(table.deleted, false),
        ids && inArray(table.id, ids),
        groupKey ? eq(table.groupKey, groupKey) : undefined,
        groupKeys && inArray(table.groupKey, groupKeys),
        from ? gte(table.at, new Date(from)) : undefined,
        to ? lt(table.at, new Date(to)) : undefined,
        after && sql`(${table.at}, ${table.id}) > (${after.at}, ${after.id})`,
    );
}

/** For the server's own use: every match, whoever may read it, oldest first. */
export async function readRecords<Name extends TypeName>(
    { database, patientId }: Omit<Folder, 'now'>,
    type: Name,
    filter: RecordFilter = {},
): Promise<RecordOf<Name>[]> {
    const table = tableOf(type);
    const rows = await database
        .select({ body: table.body })
        .from(table)
        .where(matching(table, patientId, filter))
        .orderBy(table.at, table.id);
    return rows.map(({ body }) => body as RecordOf<Name>);
}

/** The zone whose clocks the patient's plan follows. */
export async function readZone(folder: Omit<Folder, 'now'>): Promise<string> {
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
    const table = tableOf(type);
    const { id, at, body, bytes, privateTo } = table;
    const readable =
        reader.role === 'patient' ? undefined : or(isNull(privateTo), eq(privateTo, reader.id));
    const bytesBefore = sql`sum(${bytes}) OVER (ORDER BY ${at}, ${id}) - ${bytes}`;
    const ifItFits = sql<
        RecordOf<TypeName>
    >`CASE WHEN ${bytesBefore} < ${LIMITS.listPage.bytes} THEN ${body} END`;
    const rows = await database
        .select({ id, at, record: ifItFits })
        .from(table)
        .where(and(matching(table, patientId, filter), readable))
        .orderBy(at, id)
        .limit(limit + 1);

    const page = rows.slice(0, limit).filter(({ record }) => record);
    const last = page.length < rows.length ? page.at(-1) : undefined;
    return {
        records: page.map(({ record }) => record),
        next: last?.at ? { at: last.at.toISOString(), id: last.id } : undefined,
    };
}
