import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimelineItem } from 'domain/folder/timeline';
import { readingConcern } from 'domain/safety/readings';
import { localDate } from 'domain/time/zone';
import { useFolder } from 'src/context/folder';
import type { Timeline } from 'src/features/folder/useTimeline';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatFacts, formatRelativeDay, formatTime } from 'src/locales/format';

import { UrgencyChip } from '../measurements/UrgencyChip';
import { Row, Section, Text } from '../ui';
import { useTimelineItemWords } from './useTimelineItemWords';

interface Props {
    timeline: Timeline;
    today: string;
}

export const TimelineDays = memo(function TimelineDays({ timeline, today }: Props): ReactNode {
    const { t } = useTranslation('folder');
    const { zone } = useFolder();
    const router = useFolderRouter();
    const wordsOf = useTimelineItemWords(timeline.medicines);

    function timeOf({ type, record, at }: TimelineItem): string {
        const time = formatTime(at, zone);
        if (type === 'occurrences' && !record.dose?.asNeeded) return t('line.planned', { time });
        // A questionnaire is due on a day, not at a time.
        return type === 'assignments' ? '' : time;
    }

    const days = new Map<string, ReactNode[]>();
    for (const item of timeline.items) {
        const { type, record, at } = item;
        const { fact, text, path, ...row } = wordsOf(item);
        const date = type === 'assignments' ? record.dueDate : localDate(at, zone);
        days.set(date, [
            ...(days.get(date) ?? []),
            <Row
                key={type + record.id + at}
                {...row}
                detail={formatFacts(timeOf(item), fact)}
                trailing={
                    type === 'measurements' &&
                    readingConcern(record) && <UrgencyChip reading={record} />
                }
                onPress={path ? () => router.push(path) : undefined}
            >
                {text ? <Text numberOfLines={3}>{text}</Text> : null}
            </Row>,
        ]);
    }
    return [...days].map(([date, rows]) => (
        <Section key={date} title={formatRelativeDay(date, today)}>
            {rows}
        </Section>
    ));
});
