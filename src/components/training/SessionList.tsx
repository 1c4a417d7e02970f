import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Loaded, Section, useIsWide, useTextScale } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useLatestSessions } from 'src/features/training/useSavedSessions';

import { SessionRow } from './SessionRow';
import { SessionTable } from './SessionTable';

const PAGE = 10;

/** From this text size on, six columns no longer fit. */
const TABLE_TEXT_SCALE = 1.4;

export function SessionList(): ReactNode {
    const { t } = useTranslation(['training', 'common']);
    const isProfessional = useFolder().viewer.role === 'professional';
    const isWide = useIsWide();
    const asTable = useTextScale() < TABLE_TEXT_SCALE && isWide && isProfessional;
    const [shown, setShown] = useState(PAGE);
    const query = useLatestSessions(shown + 1);

    return (
        <Section title={t('progress.sessions')}>
            <Loaded query={query}>
                {(sessions) => {
                    const page = sessions.slice(0, shown);
                    if (!page.length) {
                        return (
                            <EmptyState
                                icon="walk-outline"
                                {...t('progress.empty', { returnObjects: true })}
                            />
                        );
                    }
                    return (
                        <>
                            {asTable ? (
                                <SessionTable sessions={page} />
                            ) : (
                                page.map((session) => (
                                    <SessionRow key={session.id} session={session} />
                                ))
                            )}
                            {sessions.length > shown && (
                                <Button
                                    kind="secondary"
                                    label={t('common:showMore')}
                                    onPress={() => setShown(shown + PAGE)}
                                />
                            )}
                        </>
                    );
                }}
            </Loaded>
        </Section>
    );
}
