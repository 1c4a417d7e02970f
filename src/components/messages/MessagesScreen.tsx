import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Invitations } from 'src/components/care-links/Invitations';
import { EmptyState, Loaded, Screen, Text } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import { useThreads } from 'src/features/messages/useThreads';
import { useNow } from 'src/features/records/useNow';

import { ThreadRow } from './ThreadRow';

export function MessagesScreen(): ReactNode {
    const { t } = useTranslation('messages');
    const number = useSession().clinic.emergencyNumber;
    const now = useNow();

    const noTeam = (
        <EmptyState
            icon="chatbubbles-outline"
            title={t('noTeam.title')}
            message={t('noTeam.message')}
            action={{ label: t('noTeam.action'), onPress: () => router.push('/care-team') }}
        />
    );
    return (
        <Screen title={t('title')} help wide>
            <Invitations />
            <Loaded query={useThreads()}>
                {(threads) =>
                    threads.length === 0
                        ? noTeam
                        : threads.map(({ link, ...thread }) => (
                              <ThreadRow
                                  key={link.id}
                                  {...thread}
                                  name={link.professionalName}
                                  now={now}
                                  onPress={() => router.push(`/threads/${link.professionalId}`)}
                              />
                          ))
                }
            </Loaded>
            <Text variant="caption" align="center">
                {t('notLive', { number })}
            </Text>
        </Screen>
    );
}
