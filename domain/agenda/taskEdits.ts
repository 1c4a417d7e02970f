import type { Role } from 'domain/records/recordType';
import type { FieldsOf } from 'domain/records/registry';
import { put, type Write } from 'domain/records/writes';

import type { Occurrence } from './occurrence';
import { type Task, type TaskDay, taskFields } from './task';
import { saveTask, taskOccurrences, withDayChanged } from './taskSeries';
import { asEdited } from './withLogEntries';

interface Editor {
    /** The day of the task from which it is edited. */
    opened: Occurrence | undefined;
    role: Role;
}

/**
 * The timeline shows a done task from its log entry, so that is corrected with the plan. Only the
 * patient may write one: a professional's edit shows on the Agenda alone.
 */
function withLogEntry(task: Task, edit: Write, { opened, role }: Editor): Write[] {
    if (opened?.status !== 'done' || role !== 'patient') return [edit];
    const edited = { ...task, ...taskFields.parse(edit.fields) };
    const planned = taskOccurrences(edited, [opened.date], opened.timeZone);
    const corrected = asEdited(
        opened,
        planned.find(({ id }) => id === opened.id),
    );
    return [edit, put('occurrences', opened.id, corrected)];
}

export function editTask(
    task: Task,
    fields: FieldsOf<'tasks'>,
    today: string,
    editor: Editor,
): Write[] {
    return withLogEntry(task, saveTask(task.id, fields, task, today), editor);
}

export function editTaskDay(
    task: Task,
    day: TaskDay,
    editor: Editor & { opened: Occurrence },
): Write[] {
    const edit = put('tasks', task.id, withDayChanged(task, editor.opened, day));
    return withLogEntry(task, edit, editor);
}
