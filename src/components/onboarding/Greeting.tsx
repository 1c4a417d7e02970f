import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from 'src/components/account/SignOutButton';
import { Button, Column, Emblem, Row, Screen, Text } from 'src/components/ui';

const PROMISES = [
    { name: 'medicines', icon: 'medkit-outline' },
    { name: 'training', icon: 'walk-outline' },
    { name: 'team', icon: 'chatbubbles-outline' },
] as const;

interface Props {
    onStart: () => void;
}

export function Greeting({ onStart }: Props): ReactNode {
    const { t } = useTranslation('onboarding', { keyPrefix: 'greeting' });
    const footer = (
        <>
            <Button label={t('start')} onPress={onStart} />
            <SignOutButton kind="link" />
        </>
    );
    return (
        <Screen title={t('title')} subtitle={t('subtitle')} footer={footer}>
            <Column justify="center" style={{ flexGrow: 1 }}>
                <Emblem icon="heart" />
            </Column>
            {PROMISES.map(({ name, icon }) => (
                <Row
                    key={name}
                    icon={icon}
                    title={t(`${name}.title`)}
                    detail={t(`${name}.detail`)}
                />
            ))}
            <Text variant="caption" align="center">
                {t('limits')}
            </Text>
        </Screen>
    );
}
