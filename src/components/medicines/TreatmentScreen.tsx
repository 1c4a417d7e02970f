import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicinePlan } from 'domain/medicines/plan';
import { treatmentList } from 'domain/medicines/treatmentList';
import { InteractionNote } from 'src/components/labels/InteractionNote';
import { Button, EmptyState, Loaded, Screen, Section, useIsWide } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useMedicineChecks } from 'src/features/medicines/useMedicineChecks';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useSupplies } from 'src/features/medicines/useSupplies';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';

import { ChangesToCheck } from './ChangesToCheck';
import { MedicineRow } from './MedicineRow';

const PAST_AT_A_TIME = 6;

function Groups({ plans }: { plans: MedicinePlan[] }): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const now = useNow();
    const checks = useMedicineChecks();
    const supplies = useSupplies().data;
    const [pastShown, setPastShown] = useState(PAST_AT_A_TIME);

    const sections = treatmentList(plans, now).map(({ group, members }) => (
        <Section key={group} title={t(`list.${group}`)}>
            {(group === 'past' ? members.slice(0, pastShown) : members).map((plan) => (
                <MedicineRow
                    key={plan.medicine.id}
                    plan={plan}
                    check={checks?.get(plan.medicine.id)}
                    counted={supplies?.get(plan.medicine.id)}
                    now={now}
                />
            ))}
            {group === 'past' && members.length > pastShown && (
                <Button
                    kind="link"
                    label={t('common:showMore')}
                    onPress={() => setPastShown(2 * pastShown)}
                />
            )}
        </Section>
    ));
    return (
        <>
            {sections}
            <InteractionNote checks={checks} />
        </>
    );
}

export function TreatmentScreen(): ReactNode {
    const { t } = useTranslation('medicines');
    const { viewer } = useFolder();
    const router = useFolderRouter();
    const plans = useMedicinePlans();
    const isWide = useIsWide();
    const add = (
        <Button icon="add" label={t('list.add')} onPress={() => router.push('/medicines/new')} />
    );
    return (
        <Screen wide title={t('list.title')} actions={isWide && add} footer={!isWide && add}>
            <ChangesToCheck />
            <Loaded query={plans}>
                {(all) =>
                    all.length ? (
                        <Groups plans={all} />
                    ) : (
                        <EmptyState
                            icon="medkit-outline"
                            title={t('list.empty.title')}
                            message={t(`list.empty.${viewer.role}`)}
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
}
