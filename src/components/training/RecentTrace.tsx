import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { elapsedSeconds, type LiveSession } from 'domain/training/liveSession';
import { SECONDS_PER_STORED_SAMPLE } from 'domain/training/records';
import { samplesSince } from 'domain/training/sampleLog';
import { thinSamples } from 'domain/training/samples';
import { Chart } from 'src/components/chart/Chart';
import { Card } from 'src/components/ui';

import { heartRateLine } from './heartRateLine';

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
        const from = Math.max(0, lastPointAt({ session }) - MINUTES * 60);
        const line = heartRateLine(thinSamples(samplesSince(session.log, from)));
        return (
            <Card title={t('live.trace', { count: MINUTES })}>
                <Chart
                    data={{
                        span: { from, to: from + MINUTES * 60 },
                        lines: [line],
                        band: session.zone,
                    }}
                    description={t('live.traceDescription')}
                    height={96}
                />
            </Card>
        );
    },
    (before, after) => lastPointAt(before) === lastPointAt(after),
);
