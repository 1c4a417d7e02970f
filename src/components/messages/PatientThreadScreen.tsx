import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';

import { Composer } from './Composer';
import { Conversation } from './Conversation';

/** A professional's own thread with the patient whose folder is open. */
export function PatientThreadScreen(): ReactNode {
    const { t } = useTranslation('messages');
    const { viewer, profile } = useFolder();
    return (
        <Screen title={t('title')} scroll={false} footer={<Composer professionalId={viewer.id} />}>
            <Conversation professionalId={viewer.id} name={profile.displayName} />
        </Screen>
    );
}
