import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StopPage } from './StopPage';

export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
    const { t } = useTranslation();
    return (
        <StopPage
            icon="bandage-outline"
            title={t('crash.title')}
            message={t('crash.message')}
            action={{ label: t('retry'), onPress: () => void retry() }}
        />
    );
}
