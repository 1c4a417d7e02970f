import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';
import { useObservable } from 'src/context/useObservable';

import { NoticeLine } from './NoticeLine';

/** Shows in a portal that was open while the server was upgraded. */
export function ReloadOffer(): ReactNode {
    const { t } = useTranslation('sync', { keyPrefix: 'update' });
    const { updates } = useDevice();
    if (!useObservable(useSession().hasNewRelease) || !updates) return null;
    return <NoticeLine icon="refresh" tone="info" summary={t('offer')} onPress={updates.reload} />;
}
