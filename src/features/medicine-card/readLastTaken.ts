import type { Occurrence } from 'domain/agenda/occurrence';
import type { FolderReader } from 'src/store/folderReader';

/** Entries are in the order in which they were due, and a late dose may be taken after the next. */
const CONFIRMATIONS_COMPARED = 3;

export type TakenDose = Occurrence & { doneAt: string };

/** The dose of a medicine that was taken last, however many were skipped since. */
export async function readLastTaken(
    records: FolderReader,
    medicineId: string,
    limit = 2 * CONFIRMATIONS_COMPARED,
): Promise<TakenDose | null> {
    const latest: Occurrence[] = await records.list('occurrences', {
        groupKey: medicineId,
        newestFirst: true,
        limit,
    });
    const taken = latest.filter((entry): entry is TakenDose => entry.doneAt !== null);
    if (taken.length < CONFIRMATIONS_COMPARED && latest.length === limit) {
        return readLastTaken(records, medicineId, 8 * limit);
    }
    return taken.sort((a, b) => b.doneAt.localeCompare(a.doneAt))[0] ?? null;
}
