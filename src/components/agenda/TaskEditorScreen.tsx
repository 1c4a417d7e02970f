import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calendarDate } from 'domain/input/fields';
import { Loaded, NotFoundScreen, Screen } from 'src/components/ui';
import { useTasks } from 'src/features/agenda/useOccurrences';
import { useToday } from 'src/features/records/useToday';

import { TaskEditor } from './TaskEditor';

export function TaskEditorScreen(): ReactNode {
    const { t } = useTranslation('agenda');
    const params = useLocalSearchParams();
    const today = useToday();
    const tasks = useTasks();

    const date = calendarDate.safeParse(params.date ?? today).data;
    if (!date) return <NotFoundScreen />;
    if (params.taskId === undefined) return <TaskEditor task={null} date={date} />;

    const task = tasks.data?.find(({ id, sourceId }) => id === params.taskId && !sourceId);
    if (tasks.data) return task ? <TaskEditor task={task} date={date} /> : <NotFoundScreen />;
    return (
        <Screen title={t('task.edit')}>
            <Loaded query={tasks}>{() => null}</Loaded>
        </Screen>
    );
}
