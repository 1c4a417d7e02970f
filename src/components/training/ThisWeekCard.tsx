import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingWeek } from 'domain/training/progress';
import { Card, Text } from 'src/components/ui';
import {
    typedMinutesWords,
    weekMinutesWords,
    weekSessionsWords,
} from 'src/features/training/progressWords';
import { formatFacts } from 'src/locales/format';

import { PartsBar } from './PartsBar';

interface Props {
    week: TrainingWeek;
}

export function ThisWeekCard({ week }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { minutes, planned } = week;
    return (
        <Card tab={{ label: t('progress.thisWeek') }}>
            <Text variant="figure">{weekMinutesWords(week)}</Text>
            {planned.minutes > 0 && (
                <PartsBar parts={[{ length: planned.minutes, done: minutes }]} />
            )}
            <Text variant="caption">
                {formatFacts(weekSessionsWords(week), typedMinutesWords(week))}
            </Text>
        </Card>
    );
}
