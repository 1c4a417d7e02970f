import { router } from 'expo-router';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from 'src/context/account/AccountProvider';

import { NoticeLine } from './NoticeLine';

/** Doses and reminders follow the device's clock. */
export function WrongClockNotice(): ReactNode {
    const { t } = useTranslation('sync');
    const { state } = useSession().sync;
    if (!useSyncExternalStore(state.subscribe, () => state.current().clockIsWrong)) return null;
    return (
        <NoticeLine
            icon="time-outline"
            tone="warning"
            summary={t('wrongClock.title')}
            onPress={() => router.navigate('/sync')}
        />
    );
}
