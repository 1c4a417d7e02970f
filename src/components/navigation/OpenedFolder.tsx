import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from 'src/components/ui';
import { FolderContext } from 'src/context/folder';
import { useFolderOpening } from 'src/features/records/useFolderOpening';

import { OutdatedPage } from './OutdatedPage';
import { StopPage, WaitPage } from './StopPage';

interface Props {
    patientId: string;
    /** Shown while the patient has not finished onboarding. */
    noProfile: ReactNode;
    /** What else can be done while the folder is out of reach. */
    meanwhile?: ReactNode;
    children: ReactNode;
}

/** Shows its children once a patient's folder is open, so that they can count on `useFolder`. */
export function OpenedFolder({ patientId, noProfile, meanwhile, children }: Props): ReactNode {
    const { t } = useTranslation();
    const opening = useFolderOpening(patientId);
    const { cancelAll } = useDialog();
    const isOpen = opening.status === 'open';
    // A question that was asked about the folder closes with it.
    useEffect(() => (isOpen ? cancelAll : undefined), [cancelAll, isOpen]);

    switch (opening.status) {
        case 'loading':
            return <WaitPage />;
        case 'no-profile':
            return noProfile;
        case 'open':
            return <FolderContext value={opening.folder}>{children}</FolderContext>;
        case 'app-outdated':
        case 'server-outdated':
            return <OutdatedPage outdated={opening.status}>{meanwhile}</OutdatedPage>;
        case 'unreachable':
            return (
                <StopPage
                    icon="cloud-offline-outline"
                    title={t('unreachable.title')}
                    message={t('unreachable.message')}
                    action={{ label: t('retry'), onPress: opening.retry }}
                >
                    {meanwhile}
                </StopPage>
            );
        case 'denied':
            return (
                <StopPage
                    icon="lock-closed-outline"
                    title={t('denied.title')}
                    message={t('denied.message')}
                    action={{
                        label: t('denied.action'),
                        onPress: () => router.dismissTo('/patients'),
                    }}
                />
            );
    }
}
