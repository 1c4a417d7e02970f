import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from 'domain/folder/dateRange';
import { daysBetween } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';
import { useFolder } from 'src/context/folder';
import type { KindOverview } from 'src/features/measurements/useReadings';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatDate, formatRelativeDay } from 'src/locales/format';

import { Card, Column, Icon, IconTile, Inline, Text } from '../ui';
import { KIND_ICONS } from './kindIcons';
import { ReadingChart } from './ReadingChart';
import { ReadingFigure } from './ReadingFigure';

/** The range ends today. */
type Props = KindOverview & DateRange;

function briefDay(date: string, today: string): string {
    return daysBetween(date, today) > 1
        ? formatDate(date, 'medium')
        : formatRelativeDay(date, today);
}

export const KindCard = memo(function KindCard(props: Props): ReactNode {
    const { kind, latest, recent, ...range } = props;
    const { t } = useTranslation('measurements');
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const startsEntry = !latest && viewer.role === 'patient';

    const caption = latest
        ? briefDay(localDate(latest.takenAt, zone), range.last)
        : t(startsEntry ? 'card.addFirst' : 'card.none');
    return (
        <Card grow onPress={() => router.push(`/measurements/${kind}${startsEntry ? '/new' : ''}`)}>
            <Inline gap="md">
                <IconTile icon={KIND_ICONS[kind]} />
                <Column grow gap="none">
                    <Text variant="strong">{t(`kinds.${kind}`)}</Text>
                    <Text variant="caption">{caption}</Text>
                </Column>
                <Icon name={startsEntry ? 'add' : 'chevron-forward'} size="small" color="body" />
            </Inline>
            {latest && <ReadingFigure reading={latest} />}
            {recent && <ReadingChart compact readings={recent} {...range} />}
            {latest && !recent && <Text variant="caption">{t('card.nothingRecent')}</Text>}
        </Card>
    );
});
