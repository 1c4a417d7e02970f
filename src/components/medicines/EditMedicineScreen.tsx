import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { editValues, restartValues } from 'domain/medicines/editor/medicineForm';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import { isActive, seenOn } from 'domain/medicines/schedule';
import { useToday } from 'src/features/records/useToday';

import { MedicineEditor } from './editor/MedicineEditor';
import { RoutedMedicine } from './RoutedMedicine';

function OpenedEditor({ plan }: { plan: MedicinePlan }): ReactNode {
    const today = useToday();
    const { version } = useLocalSearchParams();
    // Settled on opening. If a stop arrives meanwhile, saving an edit must not become a restart.
    const [{ mode, ...opened }] = useState(() => ({
        mode: isActive(currentState(plan, new Date())) ? ('edit' as const) : ('restart' as const),
        details: plan.medicine,
        regimen: currentRegimen(plan, new Date()),
    }));
    const { details, regimen } = opened;
    const restored = plan.periods.find(({ change }) => change.id === version)?.change.regimen;
    return (
        <MedicineEditor
            {...{ mode, plan, opened }}
            values={
                mode === 'edit'
                    ? editValues(details, restored ? seenOn(restored, today) : regimen)
                    : restartValues(details, regimen, today)
            }
            parent={`/medicines/${details.id}`}
        />
    );
}

/**
 * Changes a current medicine, or restarts a past one. With `version` in the address, it opens with
 * the schedule that that change asked for.
 */
export function EditMedicineScreen(): ReactNode {
    return <RoutedMedicine>{(plan) => <OpenedEditor plan={plan} />}</RoutedMedicine>;
}
