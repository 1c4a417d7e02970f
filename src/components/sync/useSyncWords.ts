import { useTranslation } from 'react-i18next';

import type { IconName, Tone } from 'src/components/ui';
import { type SyncStatus, useSyncStatus } from 'src/features/sync/useSyncStatus';
import { formatFacts } from 'src/locales/format';

interface Look {
    icon: IconName;
    tone: Exclude<Tone, 'urgent'>;
}

const LOOKS: Record<SyncStatus['kind'], Look> = {
    current: { icon: 'cloud-done-outline', tone: 'success' },
    waiting: { icon: 'cloud-upload-outline', tone: 'info' },
    offline: { icon: 'cloud-offline-outline', tone: 'info' },
    server: { icon: 'cloud-offline-outline', tone: 'warning' },
    storage: { icon: 'warning-outline', tone: 'warning' },
    'app-outdated': { icon: 'arrow-up-circle-outline', tone: 'warning' },
    'server-outdated': { icon: 'arrow-up-circle-outline', tone: 'warning' },
    refused: { icon: 'warning-outline', tone: 'warning' },
};

/** The state of syncing as it is shown: in a few words, with an icon and a colour. */
export function useSyncWords(): Look & { kind: SyncStatus['kind']; summary: string } {
    const { t } = useTranslation('sync');
    const { kind, waiting, refused } = useSyncStatus();
    const summary = formatFacts(
        kind !== 'waiting' && t(`summary.${kind}`, { count: refused }),
        kind !== 'current' && waiting > 0 && t('summary.waiting', { count: waiting }),
    );
    return { ...LOOKS[kind], kind, summary };
}
