import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { timedSeconds } from 'domain/training/duration';
import { PHASES, startOf } from 'domain/training/phases';
import type { TrainingSession } from 'domain/training/records';
import { Chart } from 'src/components/chart/Chart';
import type { ChartData } from 'src/components/chart/chartData';
import { Card } from 'src/components/ui';
import { lengthWords, sessionDetail } from 'src/features/training/sessionWords';
import { useSessionFindings } from 'src/features/training/useSessionFindings';

import { heartRateLine, limitMarks } from './heartRateLine';

interface Props {
    session: TrainingSession;
}

export function SessionChart({ session }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { episodes } = useSessionFindings(session);
    const data = useMemo((): ChartData => {
        const { phaseSeconds: lengths, samples } = session;
        const phases = PHASES.flatMap((phase) =>
            lengths?.[phase]
                ? { phase, start: startOf(phase, lengths), length: lengths[phase] }
                : [],
        );
        return {
            span: {
                from: 0,
                to: Math.max(
                    timedSeconds(session),
                    samples.at(-1)?.t ?? 0,
                    ...episodes.map(({ to }) => to),
                ),
            },
            lines: [heartRateLine(samples)],
            ...limitMarks(session),
            highlights: episodes,
            dividers: phases.slice(1).map(({ start }) => start),
            labels: phases.map(({ phase, start, length }) => ({
                x: start + length / 2,
                text: t(`phase.${phase}`),
            })),
        };
    }, [session, episodes, t]);

    return (
        <Card
            title={t('summary.chart', {
                duration: lengthWords(data.span.to),
            })}
        >
            <Chart data={data} description={sessionDetail(session)} />
        </Card>
    );
}
