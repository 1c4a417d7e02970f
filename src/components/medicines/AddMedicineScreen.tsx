import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { againValues, blankValues } from 'domain/medicines/editor/medicineForm';
import { unsavedPlan } from 'domain/medicines/plan';
import { useDeletedMedicines } from 'src/features/medicines/useDeletedMedicines';
import { useToday } from 'src/features/records/useToday';

import { MedicineEditor } from './editor/MedicineEditor';

/** With `again` in the address, it opens filled in as that deleted medicine was. */
export function AddMedicineScreen(): ReactNode {
    const today = useToday();
    const { again } = useLocalSearchParams();
    const deletions = useDeletedMedicines();
    const [plan] = useState(() => unsavedPlan(randomUUID(), new Date()));
    if (again && deletions.isPending) return null;

    const deleted = deletions.data?.find(({ id }) => id === again);
    const values = deleted ? againValues(deleted, today) : blankValues(today);
    return <MedicineEditor mode="add" plan={plan} values={values} parent="/treatment" />;
}
