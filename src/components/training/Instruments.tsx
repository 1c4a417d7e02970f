import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { conditionOf, currentBpm, type Link } from 'domain/training/link';
import {
    currentPhase,
    elapsedSeconds,
    hadUrgentEpisode,
    isTalkTestDue,
    type LiveSession,
} from 'domain/training/liveSession';
import { Row, Text } from 'src/components/ui';
import { useTraining } from 'src/features/training/useTrainer';

import { EffortPanel } from './EffortPanel';
import { EndTodayPanel } from './EndTodayPanel';
import { EpisodePanel } from './EpisodePanel';
import { MonitorAdvice } from './MonitorAdvice';
import { MonitorRow } from './MonitorRow';
import { PhaseCard } from './PhaseCard';
import { RecentTrace } from './RecentTrace';
import { ZonePanel } from './ZonePanel';

function expectsRate(link: Link | null, { monitored, status }: LiveSession): boolean {
    return (link?.confirmed && link.status === 'connected') || (monitored && status !== 'stranded');
}

function isToldToEnd(session: LiveSession): boolean {
    return session.status === 'paused' && hadUrgentEpisode(session);
}

/** The one thing that the patient should see first. */
function Lead({ link, session }: { link: Link | null; session: LiveSession }): ReactNode {
    const { t } = useTranslation('training');
    const { status, unanswered, stopBpm, talkTest, zone } = session;
    const bpm = currentBpm(link);

    if (unanswered) return <EpisodePanel kind={unanswered} bpm={bpm} />;
    if (isToldToEnd(session)) return <EndTodayPanel bpm={bpm} />;
    if (stopBpm) {
        const hasRested = talkTest === 'none' && status === 'running';
        const answer = currentPhase(session) === 'main' && !hasRested ? talkTest : null;
        return (
            <EffortPanel
                bpm={bpm}
                stopBpm={stopBpm}
                talkTest={isTalkTestDue(session) ? 'due' : answer}
            />
        );
    }
    if (expectsRate(link, session)) return <ZonePanel bpm={bpm} zone={zone} />;
    if (status !== 'running') return null;
    return (
        <Row icon="chatbubble-ellipses-outline" {...t('live.byFeel', { returnObjects: true })} />
    );
}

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

    const { status, phaseSeconds, intervals, activity, unanswered, instructions } = session;
    const hasRate = expectsRate(link, session);
    const condition = link && conditionOf(link);
    // A silent strap can still accept a connection. To the patient it is simply lost.
    const isLost = status === 'reconnecting' || status === 'stranded';
    const isAdviceMoot =
        unanswered || condition === 'unreachable' || (isLost && condition === 'noBeat');
    const isRowMoot = status === 'stopped' || (isLost && link?.status === 'connected');
    return (
        <>
            <Lead link={link} session={session} />
            {!isAdviceMoot && <MonitorAdvice about={condition} />}
            {children}
            {!unanswered && !isToldToEnd(session) && (
                <PhaseCard
                    elapsed={elapsedSeconds(session)}
                    {...{ phaseSeconds, intervals, activity }}
                />
            )}
            {instructions && status === 'running' && !unanswered ? (
                <Row
                    icon="reader-outline"
                    title={t('targets.instructions')}
                    detail={instructions}
                />
            ) : null}
            {hasRate && traced && <RecentTrace session={traced} />}
            {!isRowMoot && <MonitorRow />}
            {hasRate && <Text variant="caption">{t('noEcg')}</Text>}
        </>
    );
}
