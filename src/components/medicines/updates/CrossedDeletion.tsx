import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RegimenChange } from 'domain/medicines/records';
import { Banner } from 'src/components/ui';
import { useFolder } from 'src/context/folder';

import { ChangeVersion } from './ChangeVersion';

/** A change that someone made to a medicine while someone else was deleting it. */
export function CrossedDeletion({ change }: { change: RegimenChange }): ReactNode {
    const { t } = useTranslation('medicines');
    const { role } = useFolder().viewer;
    return (
        <>
            <Banner
                tone="warning"
                title={t('check.crossed')}
                message={t(`check.crossedDeletion.${role}`)}
            />
            <ChangeVersion change={change} />
        </>
    );
}
