import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Bullets, Card, Column } from 'src/components/ui';

import { CallButton } from './CallButton';

/** When to call for an ambulance, and the button that does. It needs no connection. */
export function HelpAdvice(): ReactNode {
    const { t } = useTranslation('help');
    return (
        <Column>
            <CallButton />
            <Banner
                icon="eye-off-outline"
                title={t('unwatched.title')}
                message={t('unwatched.message')}
            />
            <Card tab={{ label: t('now.title'), icon: 'alert-circle' }}>
                <Bullets items={t('now.signs', { returnObjects: true })} />
            </Card>
            <Card title={t('waiting.title')}>
                <Bullets items={t('waiting.steps', { returnObjects: true })} />
            </Card>
        </Column>
    );
}
