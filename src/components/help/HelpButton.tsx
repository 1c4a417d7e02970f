import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'src/components/ui';

export function HelpButton(): ReactNode {
    const { t } = useTranslation('help');
    return (
        <Button
            kind="pill"
            icon="call-outline"
            label={t('title')}
            onPress={() => router.navigate('/help')}
        />
    );
}
