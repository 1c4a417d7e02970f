import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { type DateRange, daysUpTo } from 'domain/folder/dateRange';
import { localDate } from 'domain/time/zone';
import { useFolder } from 'src/context/folder';
import {
    CARD_DAYS,
    type KindOverview,
    useKindOverviews,
} from 'src/features/measurements/useReadings';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useIsFresh } from 'src/features/records/useIsFresh';
import { useNow } from 'src/features/records/useNow';

import { Button, Grid, Loaded, Row, Screen } from '../ui';
import { KindCard } from './KindCard';
import { ReadingNotice } from './ReadingNotice';
import { WeightGainNotice } from './WeightGainNotice';

const LINKS = [
    { to: 'training', icon: 'walk-outline' },
    { to: 'questionnaires', icon: 'clipboard-outline' },
] as const;

export function HealthScreen(): ReactNode {
    const { t } = useTranslation('measurements');
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const now = useNow();
    const isFresh = useIsFresh();
    const range = daysUpTo(localDate(now, zone), CARD_DAYS);
    const overview = useKindOverviews(range);

    const cards = <Loaded query={overview}>{(kinds) => <Cards kinds={kinds} {...range} />}</Loaded>;
    if (viewer.role === 'professional') {
        return (
            <Screen wide title={t('health.readings')}>
                {cards}
            </Screen>
        );
    }

    const fresh = overview.data
        ?.flatMap(({ newest }) => newest)
        .filter(({ takenAt }) => isFresh(takenAt));
    const add = (): void => router.push('/measurements/new');
    return (
        <Screen
            wide
            help
            title={t('health.title')}
            footer={<Button icon="add" label={t('health.add')} onPress={add} />}
        >
            {fresh?.map((reading) => {
                const Notice = reading.kind === 'weight' ? WeightGainNotice : ReadingNotice;
                return <Notice key={reading.id} reading={reading} />;
            })}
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

/** As many as a phone has in view. They are drawn first, and the others a moment later. */
const FIRST_CARDS = 2;

function Cards({ kinds, ...range }: DateRange & { kinds: KindOverview[] }): ReactNode {
    const shown = useDeferredValue(kinds.length, FIRST_CARDS);
    return (
        <Grid minWidth={280}>
            {kinds.slice(0, shown).map((kind) => (
                <KindCard key={kind.kind} {...kind} {...range} />
            ))}
        </Grid>
    );
}
