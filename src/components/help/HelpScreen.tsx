import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Bullets, Card, goBack, Screen } from 'src/components/ui';

import { HelpAdvice } from './HelpAdvice';

export function HelpScreen(): ReactNode {
    const { t } = useTranslation('help');
    return (
        <Screen title={t('title')} onBack={() => goBack('/')} plain>
            <HelpAdvice />
            <Card tab={{ label: t('today.title'), icon: 'time-outline', tone: 'warning' }}>
                <Bullets items={t('today.signs', { returnObjects: true })} />
            </Card>
        </Screen>
    );
}
