import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { daysUpTo } from 'domain/folder/dateRange';
import { isFresh } from 'domain/measurements/urgency';
import { localDate } from 'domain/time/zone';
import { useFolder } from 'src/context/folder';
import { useOverview } from 'src/features/measurements/useReadings';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';

import { Button, Grid, Loaded, Row, Screen } from '../ui';
import { KindCard } from './KindCard';
import { ReadingNotice } from './ReadingNotice';

const CARD_DAYS = 30;

const LINKS = [
    { to: 'training', icon: 'walk-outline' },
    { to: 'questionnaires', icon: 'clipboard-outline' },
] as const;

export function HealthScreen(): ReactNode {
    const { t } = useTranslation('measurements');
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const now = useNow();
    const range = daysUpTo(localDate(now, zone), CARD_DAYS);
    const overview = useOverview(range);

    const cards = (
        <Loaded query={overview}>
            {(kinds) => (
                <Grid minWidth={280}>
                    {kinds.map((kind) => (
                        <KindCard key={kind.kind} {...kind} {...range} />
                    ))}
                </Grid>
            )}
        </Loaded>
    );
    if (viewer.role === 'professional') {
        return (
            <Screen wide title={t('health.readings')}>
                {cards}
            </Screen>
        );
    }

    const add = (): void => router.push('/measurements/new');
    return (
        <Screen
            wide
            help
            title={t('health.title')}
            footer={<Button icon="add" label={t('health.add')} onPress={add} />}
        >
            {overview.data?.map(
                ({ latest }) =>
                    latest &&
                    isFresh(latest.takenAt, now) && (
                        <ReadingNotice key={latest.id} reading={latest} />
                    ),
            )}
            <Grid minWidth={280}>
                {LINKS.map(({ to, icon }) => (
                    <Row
                        key={to}
                        icon={icon}
                        title={t(`health.${to}.title`)}
                        detail={t(`health.${to}.detail`)}
                        onPress={() => router.push(`/${to}`)}
                    />
                ))}
            </Grid>
            {cards}
        </Screen>
    );
}
