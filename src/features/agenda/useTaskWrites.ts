import { randomUUID } from 'expo-crypto';

import type { Occurrence } from 'domain/agenda/occurrence';
import type { Task, TaskDay } from 'domain/agenda/task';
import { editTask, editTaskDay } from 'domain/agenda/taskEdits';
import { saveTask } from 'domain/agenda/taskSeries';
import type { FieldsOf } from 'domain/records/registry';
import { put, remove } from 'domain/records/writes';
import { localDate } from 'domain/time/zone';
import { useFolder } from 'src/context/folder';

import type { Undo } from './reopen';

/** Adds a task, or edits `existing`. `opened` is the day of it from which the editor was opened. */
export function useSaveTask(): (
    fields: FieldsOf<'tasks'>,
    existing: Task | null,
    opened: Occurrence | undefined,
) => Promise<void> {
    const { records, viewer, zone } = useFolder();
    return (fields, existing, opened) => {
        const today = localDate(new Date(), zone);
        if (!existing) return records.save(saveTask(randomUUID(), fields, null, today));
        return records.save(...editTask(existing, fields, today, { opened, role: viewer.role }));
    };
}

export function useSaveTaskDay(): (task: Task, opened: Occurrence, day: TaskDay) => Promise<void> {
    const { records, viewer } = useFolder();
    return (task, opened, day) =>
        records.save(...editTaskDay(task, day, { opened, role: viewer.role }));
}

export function useDeleteTask(): (task: Task) => Promise<Undo> {
    const { records } = useFolder();
    return async (task) => {
        await records.save(remove('tasks', task.id));
        return () => records.save(put('tasks', task.id, task));
    };
}
