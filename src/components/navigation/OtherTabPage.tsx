import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from 'src/context/device';

import { StopPage } from './StopPage';

export function OtherTabPage(): ReactNode {
    const { t } = useTranslation();
    const { tabs } = useDevice();
    return (
        <StopPage
            icon="browsers-outline"
            title={t('otherTab.title')}
            message={t('otherTab.message')}
            action={{ label: t('otherTab.action'), onPress: () => tabs?.fileLock.takeOver() }}
        />
    );
}
