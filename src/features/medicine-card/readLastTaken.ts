import type { Occurrence } from 'domain/agenda/occurrence';
import { DAY } from 'domain/time/units';
import type { FolderReader } from 'src/store/folderReader';

/** Entries are in the order in which they were due, and a late dose may be taken after the next. */
const CONFIRMATIONS_COMPARED = 3;

export type TakenDose = Occurrence & { doneAt: string };

function takenLatestFirst(entries: Occurrence[]): TakenDose[] {
    return entries
        .filter((entry): entry is TakenDose => entry.doneAt !== null)
        .sort((a, b) => b.doneAt.localeCompare(a.doneAt));
}

/** The dose of a medicine that was taken last, however many were skipped since. */
async function readLastTaken(
    records: FolderReader,
    medicineId: string,
    limit = 2 * CONFIRMATIONS_COMPARED,
): Promise<TakenDose | null> {
    const latest: Occurrence[] = await records.list('occurrences', {
        groupKey: medicineId,
        newestFirst: true,
        limit,
    });
    const taken = takenLatestFirst(latest);
    if (taken.length < CONFIRMATIONS_COMPARED && latest.length === limit) {
        return readLastTaken(records, medicineId, 8 * limit);
    }
    return taken[0] ?? null;
}

/** The same by medicine id. One read of the last few days settles all that are taken daily. */
export async function readLastTakenOfEach(
    records: FolderReader,
    medicineIds: string[],
    now: Date,
): Promise<Record<string, TakenDose | null>> {
    const from = new Date(now.getTime() - (CONFIRMATIONS_COMPARED + 1) * DAY).toISOString();
    const recent = takenLatestFirst(await records.list('occurrences', { from }));
    const entries = medicineIds.map(async (id) => {
        const taken = recent.filter(({ taskId }) => taskId === id);
        return [
            id,
            taken[0] && taken.length >= CONFIRMATIONS_COMPARED
                ? taken[0]
                : await readLastTaken(records, id),
        ] as const;
    });
    return Object.fromEntries(await Promise.all(entries));
}
