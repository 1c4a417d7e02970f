import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFolder } from 'src/context/folder';
import type { TimelineFilter } from 'src/features/folder/useTimeline';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useToday } from 'src/features/records/useToday';

import { Button, Column, Inline, Row, Screen, useIsWide } from '../ui';
import { TimelineFilters } from './TimelineFilters';
import { TimelineList } from './TimelineList';

const EVERYTHING: TimelineFilter = { subject: 'all', first: '', last: '' };

export function FolderScreen(): ReactNode {
    const { t } = useTranslation('folder');
    const { viewer } = useFolder();
    const router = useFolderRouter();
    const wide = useIsWide();
    const today = useToday();
    /** On a phone the filters are folded away until they are wanted. */
    const [filter, setFilter] = useState<TimelineFilter>();
    const isPatient = viewer.role === 'patient';

    const timeline = <TimelineList filter={filter ?? EVERYTHING} today={today} />;
    const tools = (
        <Column gap="sm" style={wide && { width: '42%' }}>
            <Row
                icon="document-text-outline"
                {...t('links.summary', { returnObjects: true })}
                onPress={() => router.push('/summary')}
            />
            {isPatient && (
                <Row
                    icon="people-outline"
                    {...t('links.careTeam', { returnObjects: true })}
                    onPress={() => router.push('/care-team')}
                />
            )}
            {!wide && (
                <Button
                    kind="secondary"
                    icon={filter ? 'close' : 'filter'}
                    label={t(filter ? 'filter.clear' : 'filter.open')}
                    aria-expanded={Boolean(filter)}
                    onPress={() => setFilter(filter ? undefined : EVERYTHING)}
                />
            )}
            {(wide || filter) && (
                <TimelineFilters filter={filter ?? EVERYTHING} onChange={setFilter} />
            )}
        </Column>
    );

    return (
        <Screen
            wide
            title={t('title')}
            actions={
                isPatient &&
                !wide && (
                    <Button
                        kind="pill"
                        icon="person-outline"
                        label={t('links.account')}
                        onPress={() => router.push('/account')}
                    />
                )
            }
        >
            {wide ? (
                <Inline gap="xl" align="flex-start">
                    {tools}
                    <Column grow>{timeline}</Column>
                </Inline>
            ) : (
                <>
                    {tools}
                    {timeline}
                </>
            )}
        </Screen>
    );
}
