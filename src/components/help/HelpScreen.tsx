import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MedicineCardLink } from 'src/components/medicine-card/MedicineCardLink';
import { Bullets, Card, goBack, Screen } from 'src/components/ui';

import { CallClinicButton } from './CallButton';
import { HelpAdvice } from './HelpAdvice';

export function HelpScreen(): ReactNode {
    const { t } = useTranslation('help');
    return (
        <Screen title={t('title')} onBack={() => goBack('/')} plain>
            <HelpAdvice />
            <MedicineCardLink />
            <Card title={t('lowSugar.title')}>
                <Bullets items={t('lowSugar.steps', { returnObjects: true })} />
            </Card>
            <Card tab={{ label: t('today.title'), icon: 'time-outline', tone: 'warning' }}>
                <Bullets items={t('today.signs', { returnObjects: true })} />
                <CallClinicButton kind="secondary" />
            </Card>
        </Screen>
    );
}
