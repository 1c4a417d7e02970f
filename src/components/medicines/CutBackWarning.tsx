import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicinePlan } from 'domain/medicines/plan';
import { CallClinicButton } from 'src/components/help/CallButton';
import { Banner } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useIdentify } from 'src/features/labels/useIdentify';

/** What a patient is told before they stop, pause, lessen, end or delete something. */
export function CutBackWarning({ plan }: { plan: MedicinePlan }): ReactNode {
    const { t } = useTranslation('medicines');
    const { viewer } = useFolder();
    const groups = useIdentify()?.(plan.medicine).groups ?? [];
    const isTeams = plan.periods.some(({ change }) => change.createdBy !== viewer.id);
    if (viewer.role !== 'patient' || !(isTeams || plan.medicine.kind === 'drug')) return null;

    const group = (['clot', 'heart'] as const).find((one) => groups.includes(one));
    const why = [
        isTeams && t('stopOrPause.warning.team'),
        group && t(`stopOrPause.warning.${group}`),
    ]
        .filter(Boolean)
        .join(' ');
    return (
        <Banner
            tone="warning"
            title={t('stopOrPause.warning.title')}
            message={why ? t('stopOrPause.warning.known', { why }) : t('stopOrPause.warning.own')}
        >
            <CallClinicButton />
        </Banner>
    );
}
