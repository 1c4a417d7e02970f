import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicinePlan } from 'domain/medicines/plan';
import { Loaded, NotFoundScreen, Screen } from 'src/components/ui';
import { useDeletedMedicines } from 'src/features/medicines/useDeletedMedicines';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { DeletedMedicineScreen } from './DeletedMedicineScreen';

interface Props {
    children: (plan: MedicinePlan) => ReactNode;
}

/** Finds the medicine that the address names, and stands in for its screen until then. */
export function RoutedMedicine({ children }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const router = useFolderRouter();
    const { medicineId } = useLocalSearchParams();
    const plans = useMedicinePlans();
    const plan = plans.data?.find(({ medicine }) => medicine.id === medicineId);
    const deletions = useDeletedMedicines();
    const deleted = deletions.data?.find(({ id }) => id === medicineId);

    if (plan) return children(plan);
    if (deleted) return <DeletedMedicineScreen {...deleted} />;
    if ([plans, deletions].every(({ data, isFetching }) => data && !isFetching))
        return <NotFoundScreen />;
    return (
        <Screen title={t('kind.drug')} onBack={() => router.back('/treatment')}>
            <Loaded<unknown> query={plans.data ? deletions : plans}>{() => null}</Loaded>
        </Screen>
    );
}
