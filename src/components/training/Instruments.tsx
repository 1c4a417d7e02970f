import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { conditionOf, currentBpm } from 'domain/training/link';
import { elapsedSeconds } from 'domain/training/liveSession';
import { Row } from 'src/components/ui';
import { useTraining } from 'src/features/training/useTrainer';

import { MonitorAdvice } from './MonitorAdvice';
import { MonitorRow } from './MonitorRow';
import { PhaseCard } from './PhaseCard';
import { RecentTrace } from './RecentTrace';
import { ZonePanel } from './ZonePanel';

interface Props {
    /** Goes just below the heart rate. */
    children: ReactNode;
}

/** The part of the live screen that follows every beat. */
export function Instruments({ children }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { link, session } = useTraining((state) => state);
    // The number never waits for the chart.
    const traced = useDeferredValue(session);
    if (!session) return null;

    const { status, monitored, zone, phaseSeconds } = session;
    const condition = link && conditionOf(link);
    const isConnected = link?.confirmed && link.status === 'connected';
    const showsRate = isConnected || (monitored && status !== 'stranded');
    return (
        <>
            {showsRate && <ZonePanel bpm={currentBpm(link)} zone={zone} />}
            {!showsRate && status === 'running' && (
                <Row
                    icon="chatbubble-ellipses-outline"
                    {...t('live.byFeel', { returnObjects: true })}
                />
            )}
            {condition !== 'unreachable' && <MonitorAdvice about={condition} />}
            {children}
            <PhaseCard elapsed={elapsedSeconds(session)} phases={phaseSeconds} />
            {status !== 'stopped' && <MonitorRow showsRate={false} />}
            {showsRate && traced && <RecentTrace session={traced} />}
        </>
    );
}
