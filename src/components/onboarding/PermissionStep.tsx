import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, Emblem, type IconName, Text, useCommand } from 'src/components/ui';
import { type PermissionName, usePermission } from 'src/features/account/usePermission';

import { type StepPlace, StepScreen } from './StepScreen';

const ICONS: Record<PermissionName, IconName> = {
    reminders: 'notifications-outline',
    bluetooth: 'bluetooth',
    healthStore: 'fitness-outline',
};

interface Props extends StepPlace {
    name: PermissionName;
    onNext: () => void;
}

/** Says why before the device asks. */
export function PermissionStep({ name, onNext, ...place }: Props): ReactNode {
    const { t } = useTranslation(['onboarding', 'account', 'common']);
    const { state = 'undecided', request } = usePermission(name);
    const allow = useCommand(async () => (await request()) === 'granted' && onNext());

    const footer =
        state === 'undecided' ? (
            <>
                <Button
                    label={t(`account:permissions.${name}.allow`)}
                    busy={allow.busy}
                    onPress={allow.run}
                />
                <Button kind="link" label={t('notNow')} onPress={onNext} />
            </>
        ) : (
            <Button label={t('common:continue')} onPress={onNext} />
        );
    return (
        <StepScreen {...place} title={t(`${name}.title`)} footer={footer}>
            <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
                <Emblem icon={ICONS[name]} />
                <Text align="center">{t(`account:permissions.${name}.why`)}</Text>
                {state !== 'undecided' && (
                    <Banner
                        tone={state === 'granted' ? 'success' : 'info'}
                        message={t(`account:permissions.${name}.${state}`)}
                    />
                )}
            </Column>
        </StepScreen>
    );
}
