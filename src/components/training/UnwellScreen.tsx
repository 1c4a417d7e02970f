import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpAdvice } from 'src/components/help/HelpAdvice';
import { Button, goBack, Screen, Text } from 'src/components/ui';
import { useSavedSession } from 'src/features/training/useSavedSessions';

import { SymptomChecks } from './SymptomChecks';

export function UnwellScreen(): ReactNode {
    const { t } = useTranslation('training');
    const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
    const session = useSavedSession(sessionId).data;
    return (
        <Screen title={t('unwell.title')} onBack={() => goBack('/')} plain>
            <Text>{t('unwell.call')}</Text>
            <HelpAdvice>
                {session && <SymptomChecks session={session} label={t('unwell.question')} />}
                {session && <Text variant="caption">{t('unwell.saved')}</Text>}
            </HelpAdvice>
            {session && (
                <Button
                    kind="secondary"
                    label={t('unwell.summary')}
                    onPress={() => router.replace(`/training/sessions/${session.id}`)}
                />
            )}
        </Screen>
    );
}
