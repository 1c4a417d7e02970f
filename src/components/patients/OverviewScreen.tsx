import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded, Screen } from 'src/components/ui';
import { useOverview } from 'src/features/patients/usePatients';

import { AlertList } from './AlertList';
import { PatientFacts } from './PatientFacts';

export function OverviewScreen(): ReactNode {
    const { t } = useTranslation('patients');
    return (
        <Screen title={t('sections.overview')} wide>
            <Loaded query={useOverview()}>
                {(patient) => (
                    <>
                        <AlertList alerts={patient.alerts} />
                        <PatientFacts patient={patient} />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
