import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sessionSeconds } from 'domain/training/duration';
import { FALSE_START_SECONDS } from 'domain/training/liveSession';
import type { TrainingSession } from 'domain/training/records';
import { Column, Grid, Screen, useIsWide } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { useSessionFindings } from 'src/features/training/useSessionFindings';
import { formatDateTime } from 'src/locales/format';

import { EpisodeBanner } from './EpisodeBanner';
import { SessionFacts } from './SessionFacts';
import { SessionFigures } from './SessionFigures';

interface Props {
    session: TrainingSession;
    /** Goes above the figures. */
    lead?: ReactNode;
    /** Goes last of all. */
    details?: ReactNode;
    footer?: ReactNode;
    children: ReactNode;
}

/** A session's figures, with how it felt after or beside them. */
export function SummaryFrame({ session, lead, details, footer, children }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { finished } = useLocalSearchParams<{ finished?: string }>();
    const router = useFolderRouter();
    const when = formatDateTime(session.startedAt, useFolder().zone, useNow());
    const { concerns } = useSessionFindings(session);
    // Neither overdoing it nor a false start earns praise.
    const praised = finished && !concerns.length && sessionSeconds(session) >= FALSE_START_SECONDS;
    // In one column the questions come before the small print, so that they are seen.
    const isWide = useIsWide();
    const facts = <SessionFacts session={session} />;
    return (
        <Screen
            title={t(praised ? 'summary.wellDone' : `activity.${session.activity}`)}
            subtitle={praised ? undefined : when}
            pageTitle={t('summary.title')}
            onBack={() => router.back('/training')}
            wide
            footer={footer}
        >
            <EpisodeBanner session={session} />
            {lead}
            <Grid gap="lg">
                <Column>
                    <SessionFigures session={session} />
                    {isWide && facts}
                </Column>
                <Column gap="lg">
                    {children}
                    {!isWide && facts}
                    {details}
                </Column>
            </Grid>
        </Screen>
    );
}
