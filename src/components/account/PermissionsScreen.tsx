import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Card, Chip, goBack, Screen, Text, useCommand } from 'src/components/ui';
import {
    PERMISSION_NAMES,
    type PermissionName,
    usePermission,
} from 'src/features/account/usePermission';

const LOOKS = {
    granted: { tone: 'success', icon: 'checkmark' },
    denied: { tone: 'warning', icon: 'close' },
    undecided: { tone: 'neutral', icon: 'remove' },
    unavailable: { tone: 'neutral', icon: 'remove' },
} as const;

export function PermissionsScreen(): ReactNode {
    const { t } = useTranslation('account');
    return (
        <Screen title={t('permissions.title')} onBack={() => goBack('/account')}>
            {PERMISSION_NAMES.map((name) => (
                <PermissionCard key={name} name={name} />
            ))}
        </Screen>
    );
}

function PermissionCard({ name }: { name: PermissionName }): ReactNode {
    const { t } = useTranslation('account', { keyPrefix: 'permissions' });
    const { state, request } = usePermission(name);
    const allow = useCommand(request);
    const settings = useCommand(openSettings);
    const inBrowser = Platform.OS === 'web';

    return (
        <Card
            title={t(`${name}.name`)}
            aside={state && <Chip {...LOOKS[state]} label={t(`states.${state}`)} />}
        >
            <Text>
                {t(`${name}.${state === 'denied' || state === 'unavailable' ? state : 'why'}`)}
            </Text>
            {state === 'undecided' && (
                <Button kind="secondary" label={t(`${name}.allow`)} onPress={allow.run} />
            )}
            {state === 'denied' && inBrowser && (
                <Text variant="caption">{t('browserSettings')}</Text>
            )}
            {(state === 'denied' || state === 'granted') && !inBrowser && (
                <Button kind="secondary" label={t('openSettings')} onPress={settings.run} />
            )}
        </Card>
    );
}
