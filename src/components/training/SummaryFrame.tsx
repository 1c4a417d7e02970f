import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sessionConcerns } from 'domain/training/concerns';
import type { TrainingSession } from 'domain/training/records';
import { Column, Grid, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatDateTime } from 'src/locales/format';

import { SessionFigures } from './SessionFigures';

interface Props {
    session: TrainingSession;
    footer?: ReactNode;
    children: ReactNode;
}

/** A session's figures, with how it felt after or beside them. */
export function SummaryFrame({ session, footer, children }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { finished } = useLocalSearchParams<{ finished?: string }>();
    const router = useFolderRouter();
    const when = formatDateTime(session.startedAt, useFolder().zone, useNow());
    // Overdoing it earns no praise.
    const praised = Boolean(finished) && sessionConcerns(session).length === 0;
    return (
        <Screen
            title={t(praised ? 'summary.wellDone' : `activity.${session.activity}`)}
            subtitle={praised ? undefined : when}
            pageTitle={t('summary.title')}
            onBack={() => router.back('/training')}
            wide
            footer={footer}
        >
            <Grid gap="lg">
                <SessionFigures session={session} />
                <Column gap="lg">{children}</Column>
            </Grid>
        </Screen>
    );
}
