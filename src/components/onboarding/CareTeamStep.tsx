import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CareCodeField } from 'src/components/care-links/CareCodeField';
import { useGrantForm } from 'src/components/care-links/useGrantForm';
import { Button, SaveButton, Text } from 'src/components/ui';

import { type StepPlace, StepScreen } from './StepScreen';

interface Props extends StepPlace {
    onNext: () => void;
}

export function CareTeamStep({ onNext, ...place }: Props): ReactNode {
    const { t } = useTranslation(['onboarding', 'common']);
    const form = useGrantForm(onNext);
    const label = t('common:continue');
    const footer = form.watch('careCode').trim() ? (
        <>
            <SaveButton form={form} label={label} />
            <Button kind="secondary" label={t('notNow')} onPress={onNext} />
        </>
    ) : (
        <Button label={label} onPress={onNext} />
    );
    return (
        <StepScreen {...place} title={t('careTeam.title')} footer={footer}>
            <Text>{t('careTeam.why')}</Text>
            <CareCodeField form={form} />
        </StepScreen>
    );
}
