import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { elapsedSeconds, type LiveSession } from 'domain/training/liveSession';
import { SECONDS_PER_STORED_SAMPLE } from 'domain/training/records';
import { samplesSince } from 'domain/training/sampleLog';
import { thinSamples } from 'domain/training/samples';
import { Chart } from 'src/components/chart/Chart';
import type { ChartData } from 'src/components/chart/chartData';
import { Card } from 'src/components/ui';

import { heartRateLine, limitMarks } from './heartRateLine';

const MINUTES = 3;

interface Props {
    session: LiveSession;
}

function lastPointAt({ session }: Props): number {
    return elapsedSeconds(session) - (elapsedSeconds(session) % SECONDS_PER_STORED_SAMPLE);
}

/** Drawn again only when it gains a point. */
export const RecentTrace = memo(
    function RecentTrace({ session }: Props): ReactNode {
        const { t } = useTranslation('training');
        const to = lastPointAt({ session });
        const from = to - MINUTES * 60;
        const data: ChartData = {
            span: { from, to },
            lines: [heartRateLine(thinSamples(samplesSince(session.log, from)))],
            ...limitMarks(session),
            labels: [
                { x: from, text: t('live.traceStart', { minutes: MINUTES }) },
                { x: to, text: t('live.traceEnd') },
            ],
        };
        return (
            <Card>
                <Chart data={data} description={t('live.traceDescription')} height={84} />
            </Card>
        );
    },
    (before, after) => lastPointAt(before) === lastPointAt(after),
);
