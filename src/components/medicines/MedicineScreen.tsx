import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { DoseHistory } from 'src/components/agenda/DoseHistory';
import { AllergyWarnings } from 'src/components/allergies/AllergyWarnings';
import { InteractionWarnings } from 'src/components/labels/InteractionWarnings';
import { Leaflet } from 'src/components/labels/Leaflet';
import { Column, Grid, Screen } from 'src/components/ui';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { useMedicineChecks } from 'src/features/medicines/useMedicineChecks';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';

import { ChangeLog } from './detail/ChangeLog';
import { DeleteButton } from './detail/DeleteButton';
import { PhotoCard } from './detail/PhotoCard';
import { Recommendations } from './detail/Recommendations';
import { ScheduleCard } from './detail/ScheduleCard';
import { SupplyCard } from './detail/SupplyCard';
import { RoutedMedicine } from './RoutedMedicine';

function MedicineDetail({ plan }: { plan: MedicinePlan }): ReactNode {
    const { t } = useTranslation('medicines');
    const router = useFolderRouter();
    const now = useNow();
    const checks = useMedicineChecks();
    const { medicine } = plan;
    const { strength } = currentRegimen(plan, now).dosing;
    const isDrug = medicine.kind === 'drug';
    const isListed = isActive(currentState(plan, now));
    return (
        <Screen
            wide
            help
            title={medicineTitle(medicine.name, strength)}
            pageTitle={t(`kind.${medicine.kind}`)}
            onBack={() => router.back('/treatment')}
        >
            {isListed && <AllergyWarnings medicine={medicine} stage="listed" />}
            <Grid gap="lg" minWidth={380}>
                <Column>
                    <ScheduleCard plan={plan} now={now} />
                    <InteractionWarnings check={checks?.get(medicine.id)} />
                    <Recommendations medicineId={medicine.id} />
                    {isDrug && isListed && <SupplyCard plan={plan} now={now} />}
                    <PhotoCard medicine={medicine} />
                </Column>
                <Column>
                    <DoseHistory medicine={medicine} />
                    <ChangeLog plan={plan} now={now} />
                </Column>
            </Grid>
            {isDrug && <Leaflet medicine={medicine} strength={strength} />}
            <DeleteButton plan={plan} />
        </Screen>
    );
}

export function MedicineScreen(): ReactNode {
    return <RoutedMedicine>{(plan) => <MedicineDetail plan={plan} />}</RoutedMedicine>;
}
