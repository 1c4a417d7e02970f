import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { statusAt } from 'domain/agenda/status';
import { calendarDate } from 'domain/input/fields';
import { localDate } from 'domain/time/zone';
import { Column, Loaded, NotFoundScreen, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useOccurrencesAround, useTasks } from 'src/features/agenda/useOccurrences';
import { useClock } from 'src/features/agenda/useTravel';
import { clockTime, repeatWords } from 'src/features/agenda/words';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatRelativeDay } from 'src/locales/format';

import { OutcomeDetails } from './OutcomeDetails';
import { LoggedRecordRow } from './LoggedRecordRow';
import { OccurrenceRow } from './OccurrenceRow';
import { TaskLogger } from './TaskLogger';
import { TaskPlanCard } from './TaskPlanCard';

/** One day's occurrence of a task. */
export function TaskScreen(): ReactNode {
    const params = useLocalSearchParams();
    const date = calendarDate.safeParse(params.date).data;
    if (!date) return <NotFoundScreen />;
    return <TaskOn date={date} taskId={String(params.taskId)} id={String(params.id)} />;
}

function TaskOn({ date, taskId, id }: Record<'date' | 'taskId' | 'id', string>): ReactNode {
    const { t } = useTranslation(['agenda', 'common']);
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const now = useNow();
    const clock = useClock(now);
    const occurrences = useOccurrencesAround(date);
    const task = useTasks().data?.find(({ id }) => id === taskId);
    // A day of a series can be moved onto another, and then only the id tells the two apart.
    const onDay = occurrences.data?.filter((one) => one.taskId === taskId && one.date === date);
    const occurrence = onDay?.find((one) => one.id === id) ?? onDay?.[0];
    const close = (): void => router.back('/agenda');

    if (occurrences.data && !occurrence) return <NotFoundScreen />;
    return (
        <Screen
            title={t(
                occurrence && occurrence.type !== 'other'
                    ? `types.${occurrence.type}`
                    : 'task.pageTitle',
            )}
            subtitle={
                occurrence &&
                t('common:date.withTime', {
                    date: formatRelativeDay(date, localDate(now, zone)),
                    time: clockTime(occurrence.dueAt, occurrence.timeZone, clock),
                })
            }
            onBack={close}
        >
            <Loaded query={{ ...occurrences, data: occurrence }}>
                {(shown) => (
                    <>
                        <Column gap="sm">
                            <OccurrenceRow
                                occurrence={shown}
                                detail={task && repeatWords(task)}
                                status={statusAt(shown, now)}
                            />
                            <OutcomeDetails occurrence={shown} now={now} />
                            <LoggedRecordRow occurrence={shown} />
                        </Column>
                        {task && <TaskPlanCard task={task} occurrence={shown} onChanged={close} />}
                        {viewer.role === 'patient' && (
                            <TaskLogger task={task} occurrence={shown} now={now} onDone={close} />
                        )}
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
