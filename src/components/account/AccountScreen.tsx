import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncWords } from 'src/components/sync/useSyncWords';
import { goBack, Row, Screen, Section } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';

import { PatientSettings } from './PatientSettings';
import { ProfessionalSettings } from './ProfessionalSettings';
import { SignOutButton } from './SignOutButton';

/** Account as a page. A professional also has it as a tab. */
export function AccountScreen(): ReactNode {
    return <AccountTab onBack={() => goBack('/')} />;
}

export function AccountTab({ onBack }: { onBack?: () => void }): ReactNode {
    const { t } = useTranslation(['account', 'sync']);
    const { role, email } = useSession().user;
    const sync = useSyncWords();
    return (
        <Screen title={t('title')} subtitle={email} onBack={onBack}>
            {role === 'patient' ? <PatientSettings /> : <ProfessionalSettings />}
            <Section title={t('sections.data')}>
                <Row
                    icon={sync.icon}
                    tone={sync.tone}
                    title={t('sync:title')}
                    detail={sync.summary}
                    onPress={() => router.push('/sync')}
                />
                <Row
                    icon="shield-checkmark-outline"
                    title={t('privacy.title')}
                    detail={t('privacy.detail')}
                    onPress={() => router.push('/account/privacy')}
                />
                <Row
                    icon="key-outline"
                    title={t('password.title')}
                    onPress={() => router.push('/account/password')}
                />
                <Row
                    icon="trash-outline"
                    title={t('deletion.title')}
                    onPress={() => router.push('/account/delete')}
                />
            </Section>
            <SignOutButton kind="secondary" />
        </Screen>
    );
}
