import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Concern } from 'domain/clinical/questionnaires';
import { CallButton, CallClinicButton } from 'src/components/help/CallButton';
import { Banner } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';

interface Props {
    concern: Concern;
}

export function ConcernBanner({ concern }: Props): ReactNode {
    const { t } = useTranslation('questionnaires');
    const number = useSession().clinic.emergencyNumber;
    return (
        <>
            <Banner
                tone="warning"
                icon="heart-outline"
                title={t(`help.${concern}.title`)}
                message={t(`help.${concern}.message`, { number })}
            />
            <CallButton />
            <CallClinicButton kind="secondary" />
        </>
    );
}
