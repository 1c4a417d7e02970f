import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewBar, ReviewNote } from 'src/components/medicine-review/ReviewStatus';
import { PillBoxNotice } from 'src/components/pill-box/PillBoxNotice';
import { MedicineGroups } from 'src/components/treatment/MedicineGroups';
import { TreatmentTools } from 'src/components/treatment/TreatmentTools';
import { Button, EmptyState, Inline, Loaded, Screen, useIsWide } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { ChangesToCheck } from './ChangesToCheck';
import { DeletedMedicines } from './DeletedMedicines';

export function TreatmentScreen(): ReactNode {
    const { t } = useTranslation(['medicines', 'treatment']);
    const { role } = useFolder().viewer;
    const router = useFolderRouter();
    const read = useMedicinePlans();
    const isWide = useIsWide();
    const add = (
        <Button icon="add" label={t('list.add')} onPress={() => router.push('/medicines/new')} />
    );
    const addSeveral = (
        <Button
            kind="secondary"
            icon="list"
            label={t('treatment:addSeveral')}
            onPress={() => router.push('/medicines/several')}
        />
    );
    return (
        <Screen
            wide
            help
            title={t('list.title')}
            actions={
                isWide && (
                    <>
                        {addSeveral}
                        {add}
                    </>
                )
            }
            footer={!isWide && add}
        >
            <Loaded query={read}>
                {(plans) => (
                    <>
                        <Inline wrap justify="space-between" gap="md">
                            <TreatmentTools />
                            {role === 'professional' && plans.length > 0 && <ReviewBar />}
                        </Inline>
                        <ChangesToCheck />
                        <PillBoxNotice />
                        {plans.length ? (
                            <MedicineGroups plans={plans} />
                        ) : (
                            <EmptyState
                                icon="medkit-outline"
                                title={t('list.empty.title')}
                                message={t(`list.empty.${role}`)}
                            />
                        )}
                        {role === 'patient' && <ReviewNote />}
                        {!isWide && addSeveral}
                        <DeletedMedicines />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
