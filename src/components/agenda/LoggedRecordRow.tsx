import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { Row } from 'src/components/ui';
import { useLoggedReading } from 'src/features/agenda/useLoggedReading';
import { readingPath } from 'src/features/measurements/readingPath';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

interface Props {
    occurrence: Occurrence;
}

/** Leads to the reading or training session that completed a task. */
export function LoggedRecordRow({ occurrence }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const router = useFolderRouter();
    const reading = useLoggedReading(occurrence);
    const { type, recordId } = occurrence;
    const sessionPath =
        type === 'training' && recordId && (`/training/sessions/${recordId}` as const);
    const path = reading ? readingPath(reading) : sessionPath;
    if (!path) return null;
    return (
        <Row
            icon="pulse-outline"
            tone="info"
            title={t('task.seeRecord')}
            onPress={() => router.push(path)}
        />
    );
}
