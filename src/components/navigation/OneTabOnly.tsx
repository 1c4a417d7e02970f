import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useObservable } from 'src/context/useObservable';
import type { TabLock } from 'src/services/tab-lock/tabLock';

import { StopPage, WaitPage } from './StopPage';

interface Props {
    lock: TabLock;
    children: ReactNode;
}

export function OneTabOnly({ lock, children }: Props): ReactNode {
    const { t } = useTranslation();
    const holder = useObservable(lock.holder);
    if (holder === 'this-tab') return children;
    if (holder === 'unknown') return <WaitPage />;
    return (
        <StopPage
            icon="browsers-outline"
            title={t('otherTab.title')}
            message={t('otherTab.message')}
            action={{ label: t('otherTab.action'), onPress: lock.takeOver }}
        />
    );
}
