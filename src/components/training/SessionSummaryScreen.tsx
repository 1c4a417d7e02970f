import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from 'domain/training/records';
import { Card, Loaded, NotFoundScreen, Screen, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useSavedSession } from 'src/features/training/useSavedSessions';

import { ConcernChips } from './ConcernChips';
import { Fact } from './Fact';
import { OwnSummary } from './OwnSummary';
import { SummaryFrame } from './SummaryFrame';

function ReportedSummary({ session }: { session: TrainingSession }): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'feedback.reported' });
    const { effort, symptoms, note } = session;
    return (
        <SummaryFrame session={session}>
            <Card title={t('title')}>
                <ConcernChips session={session} />
                <Fact
                    label={t('effort')}
                    value={effort === null ? t('notGiven') : t('outOf', { effort })}
                />
                {!symptoms.length && <Fact label={t('symptoms')} value={t('none')} />}
                {note ? <Text>{note}</Text> : null}
            </Card>
        </SummaryFrame>
    );
}

export function SessionSummaryScreen(): ReactNode {
    const { t } = useTranslation('training');
    const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
    const { viewer } = useFolder();
    const router = useFolderRouter();
    const query = useSavedSession(sessionId);

    if (query.data === null) return <NotFoundScreen />;
    if (query.data === undefined) {
        return (
            <Screen title={t('summary.title')} onBack={() => router.back('/training')}>
                <Loaded query={query}>{() => null}</Loaded>
            </Screen>
        );
    }
    const Summary = viewer.role === 'patient' ? OwnSummary : ReportedSummary;
    return <Summary key={sessionId} session={query.data} />;
}
