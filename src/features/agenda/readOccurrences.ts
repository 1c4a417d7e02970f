import { logSpan, type CarePlan, occurrencesOf } from 'domain/agenda/expand';
import type { Occurrence } from 'domain/agenda/occurrence';
import { readMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import type { FolderReader } from 'src/store/folderReader';

export async function readCarePlan(records: FolderReader, zone: string): Promise<CarePlan> {
    return {
        medicines: await readMedicinePlans(records),
        tasks: await records.list('tasks'),
        zone,
    };
}

/** Every dose and task of the dates from `first` to `last`, both included, in order of time. */
export async function readOccurrences(
    records: FolderReader,
    plan: CarePlan,
    first: string,
    last: string,
): Promise<Occurrence[]> {
    const logEntries = await records.list('occurrences', logSpan(first, last));
    return occurrencesOf(plan, logEntries, first, last);
}
