import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CareLink } from 'domain/care-links/records';
import { Button, EmptyState, goBack, Loaded, Row, Screen, Text } from 'src/components/ui';
import { useCareLinks } from 'src/features/care-links/useCareLinks';

import { GrantSheet } from './GrantSheet';
import { Invitations } from './Invitations';
import { MemberRow } from './MemberRow';

export function CareTeamScreen(): ReactNode {
    const { t } = useTranslation('care-links');
    const [adding, setAdding] = useState(false);

    function members(links: CareLink[]): ReactNode {
        const active = links.filter(({ status }) => status === 'active');
        if (!active.length) {
            return <EmptyState icon="people-outline" {...t('empty', { returnObjects: true })} />;
        }
        return (
            <>
                <Text>{t('intro')}</Text>
                {active.map((link) => (
                    <MemberRow key={link.id} link={link} />
                ))}
            </>
        );
    }

    return (
        <Screen
            title={t('title')}
            onBack={() => goBack('/folder')}
            footer={<Button icon="add" label={t('add.open')} onPress={() => setAdding(true)} />}
        >
            <Invitations />
            <Loaded query={useCareLinks()}>{members}</Loaded>
            <Row
                icon="eye-outline"
                title={t('reads.title')}
                onPress={() => router.push('/folder-reads')}
            />
            {adding && <GrantSheet onClose={() => setAdding(false)} />}
        </Screen>
    );
}
