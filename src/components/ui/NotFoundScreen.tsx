import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { goBack } from './goBack';
import { Screen } from './Screen';

export function NotFoundScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen title={t('notFound.title')}>
            <EmptyState
                icon="search-outline"
                title={t('notFound.heading')}
                message={t('notFound.message')}
                action={{ label: t('notFound.action'), onPress: () => goBack('/') }}
            />
        </Screen>
    );
}
