import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Bullets, Card, Column } from 'src/components/ui';

import { CallButton } from './CallButton';

interface Props {
    /** Goes just below the button. */
    children?: ReactNode;
}

/** When to call for an ambulance, and the button that does. It needs no connection. */
export function HelpAdvice({ children }: Props): ReactNode {
    const { t } = useTranslation('help');
    return (
        <Column>
            <CallButton />
            {children}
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
