import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, goBack, Loaded, NotFoundScreen, Screen } from 'src/components/ui';
import { useCareLinks } from 'src/features/care-links/useCareLinks';

import { Composer } from './Composer';
import { Conversation } from './Conversation';

/** The patient's thread with one professional. */
export function ThreadScreen(): ReactNode {
    const { t } = useTranslation('messages');
    const { professionalId } = useLocalSearchParams<{ professionalId: string }>();
    const links = useCareLinks();
    const link = links.data?.find((one) => one.professionalId === professionalId);
    if (links.data && !link) return <NotFoundScreen />;

    const name = link?.professionalName ?? t('title');
    const footer =
        link?.status === 'active' ? (
            <Composer key={professionalId} professionalId={professionalId} />
        ) : (
            link && <Banner message={t('ended', { name })} />
        );
    return (
        <Screen
            title={name}
            pageTitle={t('title')}
            onBack={() => goBack('/messages')}
            help
            scroll={false}
            footer={footer}
        >
            <Loaded query={links}>
                {() => (
                    <Conversation
                        key={professionalId}
                        professionalId={professionalId}
                        name={name}
                    />
                )}
            </Loaded>
        </Screen>
    );
}
