import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from 'src/components/ui';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

export function MedicineCardLink(): ReactNode {
    const { t } = useTranslation('medicine-card');
    const router = useFolderRouter();
    return (
        <Row
            icon="id-card-outline"
            title={t('title.patient')}
            detail={t('purpose')}
            onPress={() => router.push('/medicines/card')}
        />
    );
}
