import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { LinkCondition } from 'domain/training/link';
import { Banner } from 'src/components/ui';

interface Props {
    about: LinkCondition | null;
}

/** What the patient can do about a monitor's trouble, if it has any. */
export function MonitorAdvice({ about }: Props): ReactNode {
    const { t } = useTranslation('training');
    if (!about || about === 'off' || about === 'notChosen') return null;
    if (about === 'connecting' || about === 'connected') return null;

    const toSettings = { label: t('monitor.openSettings'), onPress: () => void openSettings() };
    return (
        <Banner
            {...t(`advice.${about}`, { returnObjects: true })}
            tone={about === 'doubtful' || about === 'stuck' ? 'warning' : 'info'}
            action={about === 'denied' && Platform.OS !== 'web' ? toSettings : undefined}
        />
    );
}
