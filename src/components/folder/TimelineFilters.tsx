import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SUBJECTS } from 'domain/folder/timeline';
import { calendarDate } from 'domain/input/fields';
import type { TimelineFilter } from 'src/features/folder/useTimeline';

import { Card, Grid, MomentInput, Select } from '../ui';

interface Props {
    filter: TimelineFilter;
    onChange: (filter: TimelineFilter) => void;
}

export function TimelineFilters({ filter, onChange }: Props): ReactNode {
    const { t } = useTranslation('folder');
    const backwards =
        (['first', 'last'] as const).every((end) => calendarDate.safeParse(filter[end]).success) &&
        filter.last < filter.first;
    return (
        <Card>
            <Select
                label={t('filter.subject')}
                options={(['all', ...SUBJECTS] as const).map((value) => ({
                    value,
                    label: t(`subjects.${value}`),
                }))}
                value={filter.subject}
                onChange={(subject) => onChange({ ...filter, subject })}
            />
            <Grid minWidth={180}>
                {(['first', 'last'] as const).map((end) => (
                    <MomentInput
                        key={end}
                        optional
                        mode="date"
                        label={t(`range.${end}`)}
                        error={backwards && end === 'last' ? t('filter.backwards') : undefined}
                        value={filter[end]}
                        onChange={(date) => onChange({ ...filter, [end]: date })}
                    />
                ))}
            </Grid>
        </Card>
    );
}
