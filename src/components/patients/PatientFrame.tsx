import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { id } from 'domain/input/fields';
import { InsetTaken } from 'src/components/navigation/InsetTaken';
import { OpenedFolder } from 'src/components/navigation/OpenedFolder';
import { StopPage } from 'src/components/navigation/StopPage';
import { Column, NotFoundScreen } from 'src/components/ui';

import { DeliveryNotice } from './DeliveryNotice';
import { PatientBar } from './PatientBar';
import { toPatientList } from './toPatientList';

interface Props {
    children: ReactNode;
}

/** Opens the folder that the address names, and keeps its owner in sight above each of its pages. */
export function PatientFrame({ children }: Props): ReactNode {
    const { t } = useTranslation('patients');
    const patientId = id.safeParse(useLocalSearchParams().patientId).data;
    if (!patientId) return <NotFoundScreen />;

    const noProfile = (
        <StopPage
            icon="hourglass-outline"
            {...t('noProfile', { returnObjects: true })}
            action={{ label: t('allPatients'), onPress: toPatientList }}
        />
    );
    return (
        <OpenedFolder key={patientId} patientId={patientId} noProfile={noProfile}>
            <Column grow gap="none">
                <PatientBar onClose={toPatientList} />
                <InsetTaken edge="top">
                    <DeliveryNotice>{children}</DeliveryNotice>
                </InsetTaken>
            </Column>
        </OpenedFolder>
    );
}
