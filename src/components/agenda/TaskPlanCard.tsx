import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import type { Task } from 'domain/agenda/task';
import { Button, Card, Grid, Text } from 'src/components/ui';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { DeleteTaskButton } from './DeleteTaskButton';

interface Props {
    task: Task;
    occurrence: Occurrence;
    onDeleted: () => void;
}

export function TaskPlanCard({ task, occurrence, onDeleted }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const router = useFolderRouter();
    const nameOf = useAuthorName();
    const isEditable = task.sourceId === null;
    // The editor takes this page's place, since an edit may move the task off this day.
    const edit = (): void => router.replace(`/tasks/${task.id}/edit?date=${occurrence.date}`);
    return (
        <Card>
            {task.notes ? <Text>{task.notes}</Text> : null}
            <Text variant="caption">
                {t(isEditable ? 'task.addedBy' : 'task.fromTrainingPlan', {
                    name: nameOf(task.createdBy),
                })}
            </Text>
            <Grid minWidth={120} gap="sm">
                {isEditable && <Button kind="secondary" label={t('task.edit')} onPress={edit} />}
                <DeleteTaskButton task={task} occurrence={occurrence} onDeleted={onDeleted} />
            </Grid>
        </Card>
    );
}
