import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PeopleList } from 'src/components/patients/PeopleList';
import { EmptyState, Loaded, Screen } from 'src/components/ui';
import { useInbox } from 'src/features/messages/useThreads';
import { useNow } from 'src/features/records/useNow';

import { ThreadRow } from './ThreadRow';

export function InboxScreen(): ReactNode {
    const { t } = useTranslation('messages');
    const inbox = useInbox();
    const now = useNow();
    return (
        <Screen title={t('title')} wide scroll={false}>
            <Loaded query={inbox}>
                {(threads) => (
                    <PeopleList
                        people={threads}
                        idOf={({ patientId }) => patientId}
                        row={({ patientId, displayName, ...thread }) => (
                            <ThreadRow
                                {...thread}
                                name={displayName}
                                now={now}
                                onPress={() => router.push(`/patients/${patientId}/messages`)}
                            />
                        )}
                        empty={
                            <EmptyState
                                icon="chatbubbles-outline"
                                title={t('noneYet')}
                                message={t('emptyInbox')}
                            />
                        }
                        onRefresh={() => inbox.refetch()}
                    />
                )}
            </Loaded>
        </Screen>
    );
}
