import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calendarDate } from 'domain/input/fields';
import { localDate } from 'domain/time/zone';
import { Loaded, NotFoundScreen, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useTasks } from 'src/features/agenda/useOccurrences';
import { useNow } from 'src/features/records/useNow';

import { TaskEditor } from './TaskEditor';

export function TaskEditorScreen(): ReactNode {
    const { t } = useTranslation('agenda');
    const params = useLocalSearchParams();
    const today = localDate(useNow(), useFolder().zone);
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
