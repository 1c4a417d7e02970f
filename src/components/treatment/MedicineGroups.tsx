import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicinePlan } from 'domain/medicines/plan';
import { treatmentList } from 'domain/medicines/treatmentList';
import { UncheckedAllergies } from 'src/components/allergies/UncheckedAllergies';
import { InteractionNote } from 'src/components/labels/InteractionNote';
import { ReviewTable } from 'src/components/medicine-review/ReviewTable';
import { MedicineRow } from 'src/components/medicines/MedicineRow';
import { Button, Section, useIsWide } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAllergyCheck } from 'src/features/allergies/useAllergyCheck';
import { useMedicineChecks } from 'src/features/medicines/useMedicineChecks';
import { useSupplies } from 'src/features/medicines/useSupplies';
import { useNow } from 'src/features/records/useNow';

import type { ListedMedicine } from './listedMedicine';

const PAST_AT_A_TIME = 6;

/** The medicines under their headings. A professional with room gets the current ones as a table. */
export function MedicineGroups({ plans }: { plans: MedicinePlan[] }): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const { viewer } = useFolder();
    const asTable = useIsWide() && viewer.role === 'professional';
    const now = useNow();
    const checks = useMedicineChecks();
    const conflictsOf = useAllergyCheck();
    const supplies = useSupplies().data;
    // The notes are below the window's edge, so they follow the first frame.
    const showsNotes = useDeferredValue(true, false);
    const [pastShown, setPastShown] = useState(PAST_AT_A_TIME);

    const listed = (plan: MedicinePlan): ListedMedicine => ({
        plan,
        check: checks?.get(plan.medicine.id),
        allergyConflicts: conflictsOf(plan.medicine),
        counted: supplies?.get(plan.medicine.id),
    });
    const groups = treatmentList(plans, now);
    const tabled = asTable ? groups.filter(({ group }) => group !== 'past') : [];
    const sections = groups.slice(tabled.length).map(({ group, members }) => (
        <Section key={group} title={t(`list.${group}`)}>
            {(group === 'past' ? members.slice(0, pastShown) : members).map((plan) => (
                <MedicineRow key={plan.medicine.id} {...listed(plan)} now={now} />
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
            {tabled.length > 0 && (
                <ReviewTable
                    medicines={tabled.flatMap(({ members }) => members.map(listed))}
                    now={now}
                />
            )}
            {sections}
            <UncheckedAllergies />
            {showsNotes && <InteractionNote checks={checks} />}
        </>
    );
}
