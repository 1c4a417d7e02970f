import type { Stored } from 'domain/records/recordType';
import { type Change, TYPE_NAMES, type TypeName } from 'domain/records/registry';
import type { Folder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';

import { FLAT_TYPES } from './flatTypes';

/** Stored records as the documented API shows them. */
export async function show(
    folder: Folder,
    type: TypeName,
    records: Stored<object>[],
): Promise<object[]> {
    return (await FLAT_TYPES[type]?.show?.(folder, records)) ?? records;
}

/** For a plain sync: a record that is stored in parts comes whole whenever any of them changes. */
export async function showChanges(folder: Folder, changes: Change[]): Promise<object[]> {
    const live = (wanted: TypeName): Stored<object>[] =>
        changes.flatMap(({ type, record }) => (type === wanted && !record.deleted ? record : []));

    const shown: object[] = [];
    for (const type of TYPE_NAMES) {
        const part = FLAT_TYPES[type]?.part;
        if (!part) continue;
        const owners = live(part.type).map((record) => part.ownerId(record));
        const ids = [...new Set([...live(type).map(({ id }) => id), ...owners])];
        if (!ids.length) continue;
        const records = await show(folder, type, await readRecords(folder, type, { ids }));
        shown.push(...records.map((record) => ({ type, record })));
    }
    const others = changes.filter(({ type, record }) => record.deleted ?? !FLAT_TYPES[type]?.part);
    return [...shown, ...others];
}
