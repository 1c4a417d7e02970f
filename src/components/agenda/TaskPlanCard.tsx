import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import type { Task } from 'domain/agenda/task';
import { Card, Grid, Text } from 'src/components/ui';
import { useAuthorName } from 'src/features/care-links/useAuthorName';

import { DeleteTaskButton } from './DeleteTaskButton';
import { EditTaskButton } from './EditTaskButton';

interface Props {
    task: Task;
    occurrence: Occurrence;
    /** After an edit or a deletion, either of which may take the task off this day. */
    onChanged: () => void;
}

export function TaskPlanCard({ task, occurrence, onChanged }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const nameOf = useAuthorName();
    const isEditable = task.sourceId === null;
    return (
        <Card>
            {task.notes ? <Text>{task.notes}</Text> : null}
            <Text variant="caption">
                {t(isEditable ? 'task.addedBy' : 'task.fromTrainingPlan', {
                    name: nameOf(task.createdBy),
                })}
            </Text>
            <Grid minWidth={120} gap="sm">
                {isEditable && (
                    <EditTaskButton task={task} occurrence={occurrence} onEdited={onChanged} />
                )}
                <DeleteTaskButton task={task} occurrence={occurrence} onDeleted={onChanged} />
            </Grid>
        </Card>
    );
}
