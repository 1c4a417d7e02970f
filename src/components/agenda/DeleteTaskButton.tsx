import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { leaveOut } from 'domain/agenda/commands';
import type { Occurrence } from 'domain/agenda/occurrence';
import type { Task } from 'domain/agenda/task';
import { put, remove } from 'domain/records/writes';
import { Button, useCommand, useDialog, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';

import { useSaveWithUndo } from './useSaveWithUndo';

interface Props {
    task: Task;
    /** The day from which the task was opened. */
    occurrence: Occurrence | undefined;
    onDeleted: () => void;
}

export function DeleteTaskButton({ task, occurrence, onDeleted }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { records } = useFolder();
    const dialog = useDialog();
    const toast = useToast();
    const saveWithUndo = useSaveWithUndo();
    const words = t('task.delete', { returnObjects: true, title: task.title });

    const isSeries = task.repeatRule !== null;
    const choices: { value: Occurrence | 'task'; label: string; kind: 'danger' }[] = [];
    if (isSeries && occurrence && occurrence.status !== 'done') {
        choices.push({ value: occurrence, label: words.one, kind: 'danger' });
    }
    if (task.sourceId === null) {
        choices.push({
            value: 'task',
            label: isSeries ? words.series : words.action,
            kind: 'danger',
        });
    }

    const command = useCommand(async () => {
        const chosen = await dialog.choose({ title: words.title, message: words.message, choices });
        if (!chosen) return;
        if (chosen === 'task') {
            await records.save(remove('tasks', task.id));
            toast(words.done, { undo: () => records.save(put('tasks', task.id, task)) });
        } else {
            await saveWithUndo([leaveOut(chosen)], words.done);
        }
        onDeleted();
    });

    return (
        choices.length > 0 && <Button kind="danger" label={words.action} onPress={command.run} />
    );
}
