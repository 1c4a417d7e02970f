import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutdated } from 'domain/records/format';
import {
    Banner,
    Button,
    Column,
    Emblem,
    goBack,
    Loaded,
    Screen,
    Text,
    useCommand,
} from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import { useObservable } from 'src/context/useObservable';
import { useNow } from 'src/features/records/useNow';
import { useRefusedWrites } from 'src/features/records/useOutbox';
import { refusedChanges } from 'src/features/sync/refusedChanges';
import { formatAgo } from 'src/locales/format';

import { OutdatedBanner } from './OutdatedBanner';
import { RefusedCard } from './RefusedCard';
import { useSyncWords } from './useSyncWords';

export function SyncScreen(): ReactNode {
    const { t } = useTranslation('sync');
    const { sync } = useSession();
    const { syncedAt, clockIsWrong } = useObservable(sync.state);
    const { kind, icon, tone, summary } = useSyncWords();
    const refused = useRefusedWrites();
    const now = useNow();
    const syncNow = useCommand(sync.now);

    return (
        <Screen
            plain
            title={t('title')}
            onBack={() => goBack('/account')}
            footer={
                <Button icon="sync" label={t('now')} busy={syncNow.busy} onPress={syncNow.run} />
            }
        >
            <Emblem icon={icon} tone={tone} />
            <Column gap="sm" aria-live="polite">
                <Text variant="heading" align="center">
                    {summary}
                </Text>
                {!isOutdated(kind) && <Text align="center">{t(`advice.${kind}`)}</Text>}
                {syncedAt && (
                    <Text variant="caption" align="center">
                        {t('last', { ago: formatAgo(syncedAt, now) })}
                    </Text>
                )}
            </Column>
            {isOutdated(kind) && <OutdatedBanner outdated={kind} />}
            {clockIsWrong && <Banner tone="warning" message={t('wrongClock.advice')} />}
            <Loaded query={refused}>
                {(all) =>
                    refusedChanges(all).map((writes) => (
                        <RefusedCard key={writes[0].position} writes={writes} now={now} />
                    ))
                }
            </Loaded>
        </Screen>
    );
}
