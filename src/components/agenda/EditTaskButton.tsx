import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import type { Task } from 'domain/agenda/task';
import { Button, useCommand, useDialog } from 'src/components/ui';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { TaskDaySheet } from './TaskDaySheet';

interface Props {
    task: Task;
    occurrence: Occurrence;
    onEdited: () => void;
}

/** For a repeating task, first asks whether one day is meant or all of them. */
export function EditTaskButton({ task, occurrence, onEdited }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const router = useFolderRouter();
    const dialog = useDialog();
    const [editingDay, setEditingDay] = useState(false);

    const edit = useCommand(async () => {
        const choices = (['one', 'all'] as const).map((value) => ({
            value,
            label: t(`task.scope.${value}`),
        }));
        const question = {
            title: t('task.scope.title'),
            message: t('task.scope.message'),
            choices,
        };
        const scope = task.repeatRule === null ? 'all' : await dialog.choose(question);
        if (scope === 'one') setEditingDay(true);
        // The editor takes this page's place, since an edit may move the task off this day.
        if (scope === 'all') router.replace(`/tasks/${task.id}/edit?date=${occurrence.date}`);
    });

    return (
        <>
            <Button kind="secondary" label={t('task.edit')} onPress={edit.run} />
            {editingDay && (
                <TaskDaySheet
                    task={task}
                    occurrence={occurrence}
                    onClose={() => setEditingDay(false)}
                    onSaved={onEdited}
                />
            )}
        </>
    );
}
