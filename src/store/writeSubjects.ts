import { keyOf } from 'domain/records/keyOf';
import type { Actor, Version } from 'domain/records/recordType';
import type { Change, RecordOf, TypeName } from 'domain/records/registry';
import type { RunSql } from 'src/services/sqlite/sqlite';

import { byRecordKey, existingVersions } from './recordRows';

/** Whom and what a write is about. It is kept with the write, which may outlast the open folder. */
export interface WriteSubject {
    /** Only for a professional. */
    patientName?: string;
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
    { owner, patientId }: { owner: Actor; patientId: string },
    changes: Change[],
    existing: Map<string, Version>,
): Promise<WriteSubject[]> {
    const medicineIds = changes.map((change) => medicineIdOf(change, existing.get(keyOf(change))));
    const profileId = owner.role === 'professional' ? patientId : undefined;
    const ids = [profileId, ...medicineIds].filter((id) => id !== undefined);
    const stored = ids.length ? await existingVersions(run, patientId, ids) : undefined;
    const written = byRecordKey(changes);

    function find<Name extends TypeName>(type: Name, id = ''): Partial<RecordOf<Name>> {
        const key = keyOf({ type, record: { id } });
        return { ...stored?.get(key), ...written.get(key) } as Partial<RecordOf<Name>>;
    }
    return medicineIds.map((medicineId) => ({
        patientName: find('profiles', profileId).displayName,
        medicineId,
        medicineName: find('medicines', medicineId).name,
    }));
}
