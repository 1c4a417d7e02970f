import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE } from 'domain/time/units';
import { sessionMinutes, sessionSeconds } from 'domain/training/duration';
import { PHASES, startOf } from 'domain/training/phases';
import type { TrainingSession } from 'domain/training/records';
import { Chart } from 'src/components/chart/Chart';
import type { ChartData } from 'src/components/chart/chartData';
import { Card } from 'src/components/ui';
import { useSessionWords } from 'src/features/training/useSessionWords';
import { formatDuration } from 'src/locales/format';

import { heartRateLine } from './heartRateLine';

interface Props {
    session: TrainingSession;
}

export function SessionChart({ session }: Props): ReactNode {
    const { t } = useTranslation('training');
    const words = useSessionWords();
    const data = useMemo((): ChartData => {
        const { phaseSeconds: lengths, samples, zone } = session;
        const phases = PHASES.flatMap((phase) =>
            lengths?.[phase]
                ? { phase, start: startOf(phase, lengths), length: lengths[phase] }
                : [],
        );
        return {
            span: { from: 0, to: Math.max(sessionSeconds(session), samples.at(-1)?.t ?? 0) },
            lines: [heartRateLine(samples)],
            band: zone ?? undefined,
            dividers: phases.slice(1).map(({ start }) => start),
            labels: phases.map(({ phase, start, length }) => ({
                x: start + length / 2,
                text: t(`phase.${phase}`),
            })),
        };
    }, [session, t]);

    return (
        <Card
            title={t('summary.chart', {
                duration: formatDuration(sessionMinutes(session) * MINUTE),
            })}
        >
            <Chart data={data} description={words.detail(session)} />
        </Card>
    );
}
