import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingWeek } from 'domain/training/progress';
import { Chart } from 'src/components/chart/Chart';
import { Card, Text } from 'src/components/ui';
import { formatDate, formatList } from 'src/locales/format';

const WEEKS_PER_LABEL = 3;

interface Props {
    weeks: TrainingWeek[];
    planned: number | undefined;
}

export function WeeklyMinutes({ weeks, planned }: Props): ReactNode {
    const { t } = useTranslation('training');
    const count = weeks.at(-1)?.minutes ?? 0;
    const data = {
        span: { from: 0, to: weeks.length - 1 },
        bars: weeks.map(({ minutes }, x) => ({ x, y: minutes })),
        labels: weeks
            .map(({ monday }, x) => ({ x, text: formatDate(monday, 'short') }))
            .filter(({ x }) => (weeks.length - 1 - x) % WEEKS_PER_LABEL === 0),
        target: planned,
    };
    return (
        <Card tab={{ label: t('progress.thisWeek') }}>
            <Text variant="figure">
                {planned
                    ? t('progress.ofPlan', { minutes: count, planned })
                    : t('progress.minutes', { count })}
            </Text>
            {weeks.some(({ minutes }) => minutes > 0) && (
                <>
                    <Chart
                        data={data}
                        height={150}
                        description={t('progress.chart', {
                            minutes: formatList(weeks.map(({ minutes }) => String(minutes))),
                        })}
                    />
                    <Text variant="caption">
                        {t(planned ? 'progress.legendWithPlan' : 'progress.legend')}
                    </Text>
                </>
            )}
        </Card>
    );
}
