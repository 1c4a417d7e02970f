import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';
import { useObservable } from 'src/context/useObservable';

/** Shows in a portal that was open while the server was upgraded. */
export function ReloadOffer(): ReactNode {
    const { t } = useTranslation('sync', { keyPrefix: 'update' });
    const { updates } = useDevice();
    if (!useObservable(useSession().hasNewRelease) || !updates) return null;
    return (
        <Banner
            icon="refresh"
            {...t('offer', { returnObjects: true })}
            action={{ label: t('reload'), onPress: updates.reload }}
        />
    );
}
