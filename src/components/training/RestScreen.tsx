import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpAdvice } from 'src/components/help/HelpAdvice';
import { Button, goBack, Screen, Text } from 'src/components/ui';

/** For a patient who does not feel well enough to start. */
export function RestScreen(): ReactNode {
    const { t } = useTranslation('training');
    return (
        <Screen
            title={t('unwell.restTitle')}
            onBack={() => goBack('/')}
            plain
            footer={
                <Button
                    kind="secondary"
                    icon="chatbubbles-outline"
                    label={t('unwell.message')}
                    onPress={() => router.dismissTo('/messages')}
                />
            }
        >
            <Text>{t('unwell.rest')}</Text>
            <HelpAdvice />
        </Screen>
    );
}
