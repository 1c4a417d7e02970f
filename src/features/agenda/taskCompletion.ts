import { confirm } from 'domain/agenda/commands';
import type { Task } from 'domain/agenda/task';
import { taskOccurrences } from 'domain/agenda/taskSeries';
import { withLogEntries } from 'domain/agenda/withLogEntries';
import { calendarDate } from 'domain/input/fields';
import type { Write } from 'domain/records/writes';
import { localDate } from 'domain/time/zone';
import type { OpenFolder } from 'src/context/folder';

/** A reading or training session that is about to be saved. */
export interface Logged {
    recordId: string;
    at: string;
    /** `training`, or the kind of reading. */
    what: 'training' | NonNullable<Task['measurementKind']>;
    /** As the Agenda put them in the logger's address, when it was opened from there. */
    taskId?: string;
    date?: string;
}

function asksFor(task: Task, { what, taskId }: Logged): boolean {
    if (taskId !== undefined && task.id !== taskId) return false;
    if (what === 'training') return task.type === 'training';
    if (task.type !== 'measurement') return false;
    return task.measurementKind === null ? task.id === taskId : task.measurementKind === what;
}

/**
 * The writes that complete the task behind something logged, to be saved together with it. With
 * no task named, it is the nearest one of that day that asks for the same thing.
 */
export async function taskCompletion(
    { records, zone }: Pick<OpenFolder, 'records' | 'zone'>,
    logged: Logged,
): Promise<Write[]> {
    const { recordId, at } = logged;
    const date = calendarDate.safeParse(logged.date).data ?? localDate(at, zone);
    const tasks = (await records.list('tasks')).filter((task) => asksFor(task, logged));
    const planned = tasks.flatMap((task) => taskOccurrences(task, [date], zone));
    const existing = await Promise.all(planned.map(({ id }) => records.get('occurrences', id)));
    const logEntries = existing.filter((logEntry) => logEntry !== null);
    if (logEntries.some((logEntry) => logEntry.recordId === recordId)) return [];

    const distance = (dueAt: string): number => Math.abs(Date.parse(dueAt) - Date.parse(at));
    return withLogEntries(planned, logEntries)
        .filter(({ status }) => status !== 'done')
        .sort((a, b) => distance(a.dueAt) - distance(b.dueAt))
        .slice(0, 1)
        .map((occurrence) => confirm(occurrence, new Date(), { doneAt: at, recordId }));
}
