import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewReadAhead } from 'src/components/treatment/ReadAhead';
import { Loaded, Screen } from 'src/components/ui';
import { useOverview } from 'src/features/patients/usePatients';

import { AlertList } from './AlertList';
import { LatestFigures } from './LatestFigures';
import { PatientFacts } from './PatientFacts';
import { ReviewedAlerts } from './ReviewedAlerts';

/** All that a call to the patient needs, on one page. */
export function OverviewScreen(): ReactNode {
    const { t } = useTranslation('patients');
    return (
        <Screen title={t('sections.overview')} wide>
            <Loaded query={useOverview()}>
                {(patient) => (
                    <>
                        <AlertList alerts={patient.alerts} />
                        <PatientFacts patient={patient} />
                        <LatestFigures />
                        <ReviewedAlerts alerts={patient.reviewed} />
                    </>
                )}
            </Loaded>
            <ReviewReadAhead />
        </Screen>
    );
}
