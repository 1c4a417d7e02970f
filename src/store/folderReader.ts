import type { Entry, RecordOf, TypeName } from 'domain/records/registry';
import type { RunSql, SqlValue } from 'src/services/sqlite/sqlite';

import { changeIn, type ChangeRow } from './recordRows';
import { type SupplyTotal, supplyTotals } from './supplyTotals';

/** Narrows a list by each type's `at` and `groupKey`. Instants are ISO strings in UTC. */
export interface Slice {
    /** Included. */
    from?: string;
    /** Not included. */
    to?: string;
    groupKey?: string;
    newestFirst?: boolean;
    limit?: number;
}

/** Deleted records are never returned. */
export interface FolderReader {
    get: <Name extends TypeName>(type: Name, id: string) => Promise<RecordOf<Name> | null>;
    list: <Name extends TypeName>(type: Name, slice?: Slice) => Promise<RecordOf<Name>[]>;
    ids: (type: TypeName) => Promise<string[]>;
    /** Records of several types in one order of time. */
    entries: <Name extends TypeName>(
        types: readonly Name[],
        slice?: Slice,
    ) => Promise<Entry<Name>[]>;
    supplyTotals: () => Promise<SupplyTotal[]>;
}

function sliceQuery(
    patientId: string,
    types: readonly TypeName[],
    // Every instant sorts between these two, and a tombstone has none.
    { from = '0', to = ':', groupKey, newestFirst, limit = -1 }: Slice,
): [string, SqlValue[]] {
    const direction = newestFirst ? 'DESC' : 'ASC';
    const order = `ORDER BY at ${direction}, id ${direction} LIMIT ?`;
    const groupKeys = groupKey === undefined ? [] : [groupKey];
    // Each type is cut to the limit along its own index, so a long history costs nothing extra.
    const ofOneType = `SELECT * FROM (
        SELECT type, id, at, body FROM records WHERE patient = ? AND type = ? AND at >= ? AND at < ?
        ${groupKeys.length ? 'AND group_key = ?' : ''} ${order})`;
    return [
        `SELECT type, body FROM (${types.map(() => ofOneType).join(' UNION ALL ')}) ${order}`,
        [...types.flatMap((type) => [patientId, type, from, to, ...groupKeys, limit]), limit],
    ];
}

export function folderReader(run: RunSql, patientId: string): FolderReader {
    async function select(types: readonly TypeName[], slice: Slice = {}): Promise<ChangeRow[]> {
        return types.length ? run(...sliceQuery(patientId, types, slice)) : [];
    }

    return {
        get: async <Name extends TypeName>(type: Name, id: string) => {
            const [row] = await run<ChangeRow>(
                `SELECT type, body FROM records
                 WHERE id = ? AND type = ? AND patient = ? AND at IS NOT NULL`,
                [id, type, patientId],
            );
            return row ? (changeIn(row).record as RecordOf<Name>) : null;
        },
        list: async <Name extends TypeName>(type: Name, slice?: Slice) =>
            (await select([type], slice)).map((row) => changeIn(row).record as RecordOf<Name>),
        ids: async (type) => {
            const query =
                'SELECT id FROM records WHERE patient = ? AND type = ? AND at IS NOT NULL';
            return (await run<{ id: string }>(query, [patientId, type])).map(({ id }) => id);
        },
        entries: async <Name extends TypeName>(types: readonly Name[], slice?: Slice) =>
            (await select(types, slice)).map((row) => changeIn(row) as Entry<Name>),
        supplyTotals: () => supplyTotals(run, patientId),
    };
}
