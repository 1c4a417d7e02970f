import { useTranslation } from 'react-i18next';

import type { Outdated } from 'domain/records/format';
import { useDevice } from 'src/context/device';

interface UpdateAdvice {
    title: string;
    message: string;
    action?: { label: string; onPress: () => void };
}

/** What has to be updated, and how that is done on this device. */
export function useUpdateAdvice(outdated: Outdated): UpdateAdvice {
    const { t } = useTranslation('sync', { keyPrefix: 'update' });
    const { updates } = useDevice();
    if (outdated === 'server-outdated') return t('server', { returnObjects: true });
    if (!updates) return t('app', { returnObjects: true });
    const action = { label: t('reload'), onPress: updates.reload };
    return { ...t('page', { returnObjects: true }), action };
}
