import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Activity, TrainingSession } from 'domain/training/records';
import { Button, EmptyState, type IconName, Loaded, Row, Section, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { useLatestSessions } from 'src/features/training/useSavedSessions';
import { useSessionWords } from 'src/features/training/useSessionWords';
import { formatDateTime } from 'src/locales/format';

import { ConcernChips } from './ConcernChips';

const PAGE = 10;

const ICONS: Record<Activity, IconName> = {
    walk: 'walk-outline',
    cycle: 'bicycle-outline',
    class: 'people-outline',
    other: 'fitness-outline',
};

export function SessionList(): ReactNode {
    const { t } = useTranslation(['training', 'common']);
    const { zone } = useFolder();
    const router = useFolderRouter();
    const now = useNow();
    const words = useSessionWords();
    const [shown, setShown] = useState(PAGE);
    const query = useLatestSessions(shown + 1);

    const rowOf = (session: TrainingSession): ReactNode => (
        <Row
            key={session.id}
            icon={ICONS[session.activity]}
            title={words.title(session)}
            detail={formatDateTime(session.startedAt, zone, now)}
            onPress={() => router.push(`/training/sessions/${session.id}`)}
        >
            <Text variant="caption">{words.brief(session)}</Text>
            <ConcernChips session={session} />
        </Row>
    );
    return (
        <Section title={t('progress.sessions')}>
            <Loaded query={query}>
                {(sessions) => (
                    <>
                        {!sessions.length && (
                            <EmptyState
                                icon="walk-outline"
                                {...t('progress.empty', { returnObjects: true })}
                            />
                        )}
                        {sessions.slice(0, shown).map(rowOf)}
                        {sessions.length > shown && (
                            <Button
                                kind="secondary"
                                label={t('common:showMore')}
                                onPress={() => setShown(shown + PAGE)}
                            />
                        )}
                    </>
                )}
            </Loaded>
        </Section>
    );
}
