import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from 'src/context/account/AccountProvider';

import { NoticeLine } from './NoticeLine';

/** Doses and reminders follow the device's clock. A tap checks it again. */
export function WrongClockNotice(): ReactNode {
    const { t } = useTranslation('sync');
    const { state, now: syncNow } = useSession().sync;
    if (!useSyncExternalStore(state.subscribe, () => state.current().clockIsWrong)) return null;
    return (
        <NoticeLine
            icon="time-outline"
            tone="warning"
            summary={t('wrongClock')}
            onPress={() => void syncNow()}
        />
    );
}
