import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RegimenChange } from 'domain/medicines/records';
import { Banner, Column, Row, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { changeWords } from 'src/features/medicines/changeWords';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { useNow } from 'src/features/records/useNow';
import { formatDateTime } from 'src/locales/format';

export function DeletionToCheck({ change }: { change: RegimenChange }): ReactNode {
    const { t } = useTranslation('medicines');
    const { zone } = useFolder();
    const authorName = useAuthorName();
    const now = useNow();
    return (
        <Column gap="sm">
            <Row
                icon="trash-outline"
                title={medicineTitle(change.deletedName ?? '', change.regimen.dosing.strength)}
                detail={changeWords(change, authorName(change.createdBy))}
            >
                <Text variant="caption">{formatDateTime(change.from, zone, now)}</Text>
            </Row>
            <Banner tone="warning" title={t('check.deleted')} message={t('check.deletedAdvice')} />
        </Column>
    );
}
