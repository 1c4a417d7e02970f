import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Batch } from 'domain/medicine-import/batches';
import { currentRegimen } from 'domain/medicines/plan';
import { localDate } from 'domain/time/zone';
import { Column, Row, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { regimenSentence } from 'src/features/medicines/scheduleWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatDateTime } from 'src/locales/format';

/** Medicines that the care team added at one time, as one piece of news. */
export function AddedTogether({ authorId, at, plans }: Batch): ReactNode {
    const { t } = useTranslation('medicine-import');
    const { zone } = useFolder();
    const router = useFolderRouter();
    const nameOf = useAuthorName();
    const now = useNow();
    return (
        <Column gap="sm">
            <Column gap="none">
                <Text variant="strong">
                    {t('batch', { count: plans.length, name: nameOf(authorId) })}
                </Text>
                <Text variant="caption">{formatDateTime(at, zone, now)}</Text>
            </Column>
            {plans.map((plan) => {
                const { id, name } = plan.medicine;
                const regimen = currentRegimen(plan, now);
                return (
                    <Row
                        key={id}
                        title={medicineTitle(name, regimen.dosing.strength)}
                        detail={`${regimenSentence(regimen, localDate(now, zone))} ${regimen.instructions}`}
                        onPress={() => router.push(`/medicines/${id}`)}
                    />
                );
            })}
        </Column>
    );
}
