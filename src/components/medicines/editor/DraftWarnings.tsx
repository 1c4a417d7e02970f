import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { medicineToCheck } from 'domain/labels/medicinesToCheck';
import { scheduleOf } from 'domain/medicines/editor/draftSchedule';
import { medicineForm, type MedicineValues } from 'domain/medicines/editor/medicineForm';
import { AllergyWarnings } from 'src/components/allergies/AllergyWarnings';
import { UncheckedAllergies } from 'src/components/allergies/UncheckedAllergies';
import { InteractionWarnings } from 'src/components/labels/InteractionWarnings';
import { useFolder } from 'src/context/folder';
import { useMedicineChecks } from 'src/features/medicines/useMedicineChecks';
import { useNow } from 'src/features/records/useNow';
import { useToday } from 'src/features/records/useToday';

interface Props {
    medicineId: string;
    /** For a medicine that is only being changed, whose lesser notes have been seen. */
    seriousOnly: boolean;
}

/** Checks what is in the editor: by its name at first, then by its doses and dates too. */
export function DraftWarnings({ medicineId, seriousOnly }: Props): ReactNode {
    const { control } = useFormContext<MedicineValues>();
    const { zone } = useFolder();
    const now = useNow();
    const today = useToday();
    const schema = useMemo(() => medicineForm(today, false), [today]);
    const values = useDeferredValue(useWatch({ control }));
    const { name = '', labelSetId, form } = values;
    const named = { id: medicineId, name: name.trim(), labelSetId, form };
    const draft = schema.safeParse(values).data;
    const check = useMedicineChecks(
        draft ? medicineToCheck(named, { ...scheduleOf(draft, undefined), zone }, now) : named,
    )?.get(medicineId);

    const isSerious = [check?.clashes[0], check?.warnings[0]].some((one) => one?.level === 'avoid');
    return (
        <>
            <AllergyWarnings medicine={named} stage={seriousOnly ? 'listed' : 'new'} />
            {named.name !== '' && !seriousOnly && <UncheckedAllergies />}
            {(isSerious || !seriousOnly) && <InteractionWarnings check={check} />}
        </>
    );
}
