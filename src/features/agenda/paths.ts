import type { Group } from 'domain/agenda/day';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isDrug, isOpen, needsLogger } from 'domain/agenda/status';
import type { Task } from 'domain/agenda/task';
import type { Path } from 'src/features/navigation/path';

export function dosesPath(doses: Group): Path {
    return `/doses/${doses[0].date}?ids=${doses.map(({ id }) => id).join()}`;
}

export function occurrencePath(occurrence: Occurrence): Path {
    const { id, type, taskId, date } = occurrence;
    return type === 'dose' ? dosesPath([occurrence]) : `/tasks/${taskId}?date=${date}&id=${id}`;
}

/** Where a training or measurement task is carried out. Saving there completes it. */
export function loggerPath({ id, type, measurementKind }: Task, date: string): Path {
    const query = `taskId=${id}&date=${date}`;
    if (type === 'training') return `/training/start?${query}`;
    return measurementKind
        ? `/measurements/${measurementKind}/new?${query}`
        : `/measurements/new?${query}`;
}

/** Where a patient goes to do something today: its logger if it has one, or else its own page. */
export function loggerOrDetailPath(occurrence: Occurrence, tasks: Task[]): Path {
    const task = tasks.find(({ id }) => id === occurrence.taskId);
    const logs = task && isOpen(occurrence) && needsLogger(occurrence);
    return logs ? loggerPath(task, occurrence.date) : occurrencePath(occurrence);
}

export function reminderPath([first, ...rest]: Occurrence[], tasks: Task[], date: string): Path {
    if (first && !rest.length) return loggerOrDetailPath(first, tasks);
    const together = first && isDrug(first) && rest.every(({ dueAt }) => dueAt === first.dueAt);
    return together ? dosesPath([first, ...rest]) : `/agenda?date=${date}`;
}
