import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { blankValues } from 'domain/medicines/editor/medicineForm';
import { unsavedPlan } from 'domain/medicines/plan';
import { useToday } from 'src/features/records/useToday';

import { MedicineEditor } from './editor/MedicineEditor';

export function AddMedicineScreen(): ReactNode {
    const today = useToday();
    const [plan] = useState(() => unsavedPlan(randomUUID(), new Date()));
    return (
        <MedicineEditor mode="add" plan={plan} values={blankValues(today)} parent="/treatment" />
    );
}
