import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { statusAt } from 'domain/agenda/status';
import { localDate } from 'domain/time/zone';
import { IconButton } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { loggerOrDetailPath, occurrencePath } from 'src/features/agenda/paths';
import { useLoggedReading } from 'src/features/agenda/useLoggedReading';
import { useTasks } from 'src/features/agenda/useOccurrences';
import { occurrenceTitle, statusLabel } from 'src/features/agenda/words';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatFacts } from 'src/locales/format';

import { OccurrenceRow } from './OccurrenceRow';

interface Props {
    occurrence: Occurrence;
    time: string;
    detail: string;
    caution: string | undefined;
    now: Date;
}

/** A task, or a dose that stands alone. When a tap goes straight to a logger, a button leads to the task. */
export const DayRow = memo(function DayRow({
    occurrence,
    time,
    detail,
    caution,
    now,
}: Props): ReactNode {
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
    const path = isToDo ? loggerOrDetailPath(occurrence, tasks) : page;
    return (
        <OccurrenceRow
            occurrence={occurrence}
            detail={formatFacts(
                time,
                isAhead && statusLabel(status, false),
                reading ? readingWords.value(reading) : detail,
            )}
            status={isAhead ? undefined : status}
            caution={caution}
            path={path}
            action={
                path !== page && (
                    <IconButton
                        icon="ellipsis-horizontal"
                        label={t('task.options', { title: occurrenceTitle(occurrence) })}
                        onPress={() => router.push(page)}
                    />
                )
            }
        />
    );
}, dequal);
