import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletedMedicine } from 'domain/medicines/deletion';
import { Banner, Column } from 'src/components/ui';

import { DeletedRow } from '../DeletedRow';
import { CrossedDeletion } from './CrossedDeletion';

export function DeletionToCheck(medicine: DeletedMedicine): ReactNode {
    const { t } = useTranslation('medicines');
    return (
        <Column gap="sm">
            <DeletedRow {...medicine} />
            {medicine.crossedWith ? (
                <CrossedDeletion change={medicine.crossedWith} />
            ) : (
                <Banner
                    tone="warning"
                    title={t('check.deleted')}
                    message={t('check.deletedAdvice')}
                />
            )}
        </Column>
    );
}
