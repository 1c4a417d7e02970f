import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingWeek } from 'domain/training/progress';
import { Chart } from 'src/components/chart/Chart';
import { Card, Segments, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { comparisonWords } from 'src/features/training/progressWords';
import { useComparison } from 'src/features/training/useProgress';
import { formatList, formatNumber } from 'src/locales/format';

import { sinceFirstExercise, type Trend, trendChart, TRENDS } from './trendChart';

interface Props {
    weeks: TrainingWeek[];
}

/** Answers "Am I getting better?" in one sentence, with the weekly figures behind it. */
export function TrendCard({ weeks }: Props): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'trend' });
    const { role } = useFolder().viewer;
    const comparison = useComparison().data;
    const [trend, setTrend] = useState<Trend>('minutes');
    const chart = trendChart(sinceFirstExercise(weeks), trend);
    const figures = weeks
        .flatMap((week) => week[trend] ?? [])
        .map((value) => formatNumber(value, 1));

    return (
        <Card title={t(`title.${role}`)}>
            {comparison !== undefined && (
                <Text>{comparison ? comparisonWords(comparison) : t('tooSoon')}</Text>
            )}
            {weeks.some(({ minutes }) => minutes > 0) && (
                <>
                    <Segments
                        label={t('choose')}
                        options={TRENDS.map((value) => ({ value, label: t(`${value}.short`) }))}
                        value={trend}
                        onChange={setTrend}
                    />
                    {chart && (
                        <Chart
                            data={chart}
                            height={150}
                            description={t('chart', {
                                name: t(`${trend}.name`),
                                figures: formatList(figures),
                            })}
                        />
                    )}
                    <Text variant="caption">
                        {chart?.target
                            ? t('minutes.legendWithPlan')
                            : t(`${trend}.${chart ? 'legend' : 'none'}`)}
                    </Text>
                </>
            )}
        </Card>
    );
}
