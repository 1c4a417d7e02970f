import { keyOf } from 'domain/records/keyOf';
import type { Version } from 'domain/records/recordType';
import type { Change, TypeName } from 'domain/records/registry';
import type { RunSql } from 'src/services/sqlite/sqlite';

import { byRecordKey, existingVersions } from './recordRows';

/** The medicine that a write is about. It is kept with the write, which may outlast the open folder. */
export interface WriteSubject {
    medicineId?: string;
    medicineName?: string;
}

const KEYED_BY_MEDICINE: TypeName[] = ['medicines', 'supplies', 'medicine-photos'];

function medicineIdOf({ type, record }: Change, existing?: Version): string | undefined {
    if (KEYED_BY_MEDICINE.includes(type)) return record.id;
    return ({ ...existing, ...record } as { medicineId?: string }).medicineId;
}

/** One for each change. Call it before they are stored, while a deleted medicine has its name. */
export async function subjectsOf(
    run: RunSql,
    patientId: string,
    changes: Change[],
    existing: Map<string, Version>,
): Promise<WriteSubject[]> {
    const medicineIds = changes.map((change) => medicineIdOf(change, existing.get(keyOf(change))));
    const ids = medicineIds.filter((id) => id !== undefined);
    const stored = ids.length ? await existingVersions(run, patientId, ids) : undefined;
    const written = byRecordKey(changes);

    return medicineIds.map((id) => {
        if (!id) return {};
        const key = keyOf({ type: 'medicines', record: { id } });
        const { name } = { ...stored?.get(key), ...written.get(key) } as { name?: string };
        return { medicineId: id, medicineName: name };
    });
}
