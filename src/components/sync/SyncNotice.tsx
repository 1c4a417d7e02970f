import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutdated } from 'domain/records/format';
import { Banner } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';
import { useObservable } from 'src/context/useObservable';
import { useSyncProblem } from 'src/features/sync/useSyncStatus';

import { OutdatedBanner } from './OutdatedBanner';
import { SyncLine } from './SyncLine';

/** What stands at the top of every screen while syncing needs a word. */
export function SyncNotice(): ReactNode {
    const { t } = useTranslation('sync', { keyPrefix: 'update' });
    const { updates } = useDevice();
    const problem = useSyncProblem();
    const hasNewRelease = useObservable(useSession().hasNewRelease);

    if (isOutdated(problem)) return <OutdatedBanner outdated={problem} />;
    return (
        <>
            {hasNewRelease && updates && (
                <Banner
                    icon="refresh"
                    {...t('offer', { returnObjects: true })}
                    action={{ label: t('reload'), onPress: updates.reload }}
                />
            )}
            <SyncLine />
        </>
    );
}
