import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { statusAt } from 'domain/agenda/status';
import { localDate } from 'domain/time/zone';
import { IconButton } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { doingPath, occurrencePath } from 'src/features/agenda/paths';
import { useLoggedReading } from 'src/features/agenda/useLoggedReading';
import { useTasks } from 'src/features/agenda/useOccurrences';
import { doseDetail, statusLabel } from 'src/features/agenda/words';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatFacts } from 'src/locales/format';

import { OccurrenceRow } from './OccurrenceRow';

interface Props {
    occurrence: Occurrence;
    time: string;
    now: Date;
}

/** A task, or a dose that stands alone. When a tap goes straight to a logger, a button leads to the task. */
export function DayRow({ occurrence, time, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const tasks = useTasks().data ?? [];
    const reading = useLoggedReading(occurrence);
    const readingWords = useReadingWords();

    const status = statusAt(occurrence, now);
    const isAhead = status === 'scheduled';
    const page = occurrencePath(occurrence);
    const isToDo = viewer.role === 'patient' && occurrence.date === localDate(now, zone);
    const path = isToDo ? doingPath(occurrence, tasks) : page;
    return (
        <OccurrenceRow
            occurrence={occurrence}
            detail={formatFacts(
                time,
                isAhead && statusLabel(status, false),
                reading ? readingWords.value(reading) : doseDetail(occurrence),
            )}
            status={isAhead ? undefined : status}
            path={path}
            action={
                path !== page && (
                    <IconButton
                        icon="ellipsis-horizontal"
                        label={t('task.options', { title: occurrence.title })}
                        onPress={() => router.push(page)}
                    />
                )
            }
        />
    );
}
