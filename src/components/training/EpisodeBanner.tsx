import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from 'domain/training/records';
import { Banner } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useIsFresh } from 'src/features/records/useIsFresh';
import { concernWords } from 'src/features/training/sessionWords';
import { useSessionFindings } from 'src/features/training/useSessionFindings';
import { formatFacts } from 'src/locales/format';

interface Props {
    session: TrainingSession;
}

/** Stands above the figures, which may leave out the very values that made the episode. */
export function EpisodeBanner({ session }: Props): ReactNode {
    const { t } = useTranslation('training');
    const isFresh = useIsFresh();
    const isPatient = useFolder().viewer.role === 'patient';
    const episodes = useSessionFindings(session).concerns.filter(
        ({ kind }) => kind === 'training-episode',
    );
    if (!episodes.length) return null;

    const advises = isPatient && isFresh(session.endedAt ?? session.startedAt);
    const help = { label: t('feedback.advice.action'), onPress: () => router.push('/help') };
    return (
        <Banner
            tone="warning"
            title={formatFacts(...episodes.map(concernWords))}
            message={t(advises ? 'episode.afterwards' : 'episode.shaded')}
            action={advises ? help : undefined}
        />
    );
}
