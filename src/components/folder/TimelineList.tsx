import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { calendarDate } from 'domain/input/fields';
import {
    PAGE,
    THE_BEGINNING,
    type TimelineFilter,
    useTimeline,
} from 'src/features/folder/useTimeline';

import { Button, EmptyState, Loaded } from '../ui';
import { TimelineDays } from './TimelineDays';

interface Props {
    /** A date that is empty, or still being typed, sets no limit. */
    filter: TimelineFilter;
    today: string;
}

export function TimelineList({ filter, today }: Props): ReactNode {
    const { t } = useTranslation(['folder', 'common']);
    const [limit, setLimit] = useState(PAGE.first);
    const first = calendarDate.safeParse(filter.first).data ?? THE_BEGINNING;
    const last = calendarDate.safeParse(filter.last).data ?? today;
    const query = useTimeline({ ...filter, first, last }, limit);

    return (
        <Loaded query={query}>
            {(timeline) => (
                <>
                    <TimelineDays timeline={timeline} today={today} />
                    {timeline.more && (
                        <Button
                            kind="secondary"
                            label={t('common:showMore')}
                            onPress={() => setLimit(limit + PAGE.further)}
                        />
                    )}
                    {!timeline.more && !timeline.items.length && (
                        <EmptyState
                            icon="folder-open-outline"
                            {...t('timeline.empty', { returnObjects: true })}
                        />
                    )}
                </>
            )}
        </Loaded>
    );
}
