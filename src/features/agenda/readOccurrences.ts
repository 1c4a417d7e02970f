import { logSpan, type CarePlan, occurrencesOf } from 'domain/agenda/expand';
import type { Occurrence } from 'domain/agenda/occurrence';
import { type RareMedicine, rareMedicines, withRareDoses } from 'domain/agenda/rareDoses';
import { addDays } from 'domain/time/calendar';
import { readMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import type { FolderReader, Slice } from 'src/store/folderReader';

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

/** The days whose doses bear on those of `date`. The rules on nitrates look two days back. */
export function daysAround(date: string): { first: string; last: string } {
    return { first: addDays(date, -2), last: addDays(date, 1) };
}

/** Where the log entries of each medicine's round before `first` are. */
export function roundSlices(rare: RareMedicine[], first: string): Slice[] {
    return rare.map(({ plan, since }) => ({
        ...logSpan(since, first),
        groupKey: plan.medicine.id,
    }));
}

export async function readLogEntries(
    records: FolderReader,
    slices: Slice[],
): Promise<Occurrence[]> {
    return (await Promise.all(slices.map((slice) => records.list('occurrences', slice)))).flat();
}

/** The occurrences of `date`, with all that bear on them, and on as far as `last`. */
export async function readOccurrencesAround(
    records: FolderReader,
    plan: CarePlan,
    date: string,
    last = daysAround(date).last,
): Promise<Occurrence[]> {
    const { first } = daysAround(date);
    const rare = rareMedicines(plan.medicines, date);
    const near = await readOccurrences(records, plan, first, last);
    return withRareDoses(
        near,
        rare,
        await readLogEntries(records, roundSlices(rare, first)),
        first,
    );
}
