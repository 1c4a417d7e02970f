import type { Actor } from 'domain/records/recordType';
import { remove, type Write } from 'domain/records/writes';
import type { FolderReader } from 'src/store/folderReader';

/** Removes an entry made by mistake, with all that belongs to it but the patient's confirmations. */
export async function deleteMedicine(
    records: FolderReader,
    medicineId: string,
    writer: Actor,
): Promise<Write[]> {
    const parts = await records.entries(['regimens', 'recommendations'], { topic: medicineId });
    const removable = parts.filter(
        ({ type, record }) =>
            type === 'regimens' || writer.role === 'patient' || record.createdBy === writer.id,
    );
    return [
        remove('medicines', medicineId),
        remove('supplies', medicineId),
        remove('medicine-photos', medicineId),
        ...removable.map(({ type, record }) => remove(type, record.id)),
    ];
}
