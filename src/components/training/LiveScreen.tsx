import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { conditionOf, currentBpm } from 'domain/training/link';
import { elapsedSeconds, type SessionStatus } from 'domain/training/liveSession';
import { Banner, goBack, Row, Screen } from 'src/components/ui';
import { useObservable } from 'src/context/useObservable';
import { useTrainer, useTraining } from 'src/features/training/useTrainer';

import { MonitorAdvice } from './MonitorAdvice';
import { MonitorRow } from './MonitorRow';
import { PhaseCard } from './PhaseCard';
import { RecentTrace } from './RecentTrace';
import { SessionControls } from './SessionControls';
import { ZonePanel } from './ZonePanel';

/** The part that follows every beat. */
function Instruments(): ReactNode {
    const { t } = useTranslation('training');
    const { link, session } = useTraining((state) => state);
    if (!session) return null;

    const condition = link && conditionOf(link);
    const showsRate = session.monitored || (link?.confirmed && link.status === 'connected');
    return (
        <>
            {showsRate && <ZonePanel bpm={currentBpm(link)} zone={session.zone} />}
            {!showsRate && session.status === 'running' && (
                <Row
                    icon="chatbubble-ellipses-outline"
                    {...t('live.byFeel', { returnObjects: true })}
                />
            )}
            {condition !== 'unreachable' && <MonitorAdvice about={condition} />}
            <PhaseCard elapsed={elapsedSeconds(session)} phases={session.phaseSeconds} />
            <MonitorRow showsRate={false} />
            {showsRate && <RecentTrace session={session} />}
        </>
    );
}

interface Props {
    status: SessionStatus;
    onFinish: (feltUnwell: boolean) => Promise<void>;
}

export function LiveScreen({ status, onFinish }: Props): ReactNode {
    const { t } = useTranslation('training');
    const atRisk = useObservable(useTrainer().atRisk);
    return (
        <Screen
            title={t('title')}
            onBack={() => goBack('/')}
            help
            plain
            footer={<SessionControls status={status} onFinish={onFinish} />}
        >
            {status !== 'running' && (
                <Banner
                    tone={status === 'paused' ? 'info' : 'warning'}
                    title={t(`live.status.${status}`)}
                    message={t(`live.explain.${status}`)}
                />
            )}
            {atRisk && <Banner tone="warning" {...t('live.atRisk', { returnObjects: true })} />}
            <Instruments />
        </Screen>
    );
}
