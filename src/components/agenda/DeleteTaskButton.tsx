import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import type { Task } from 'domain/agenda/task';
import { Button, useCommand, useDialog, useToast } from 'src/components/ui';
import { useRemoveOccurrence } from 'src/features/agenda/useOccurrenceWrites';
import { useDeleteTask } from 'src/features/agenda/useTaskWrites';
import { occurrenceTitle } from 'src/features/agenda/words';

interface Props {
    task: Task;
    /** The day from which the task was opened. */
    occurrence: Occurrence | undefined;
    onDeleted: () => void;
}

export function DeleteTaskButton({ task, occurrence, onDeleted }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const dialog = useDialog();
    const toast = useToast();
    const deleteTask = useDeleteTask();
    const removeOccurrence = useRemoveOccurrence();
    const title = occurrence ? occurrenceTitle(occurrence) : task.title;
    const words = t('task.delete', { returnObjects: true, title });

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
        const undo = await (chosen === 'task' ? deleteTask(task) : removeOccurrence(chosen));
        toast(words.done, { undo });
        onDeleted();
    });

    return (
        choices.length > 0 && <Button kind="danger" label={words.action} onPress={command.run} />
    );
}
