import { useMemo } from 'react';

import { cardMedicines } from 'domain/medicine-card/medicineCard';
import { currentState } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';
import { useAllergies } from 'src/features/allergies/useAllergies';
import { useIdentify } from 'src/features/labels/useIdentify';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { combineReads, type Read } from 'src/features/records/combineReads';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import { useNow } from 'src/features/records/useNow';

import { cardWords, type MedicineCard } from './cardWords';
import { readLastTakenOfEach } from './readLastTaken';

/** Made from the device's own copy, so it needs no connection. */
export function useMedicineCard(): Read<MedicineCard> {
    const { profile } = useFolder();
    const clinicPhone = useSession().clinic.phone;
    const now = useNow();
    const identify = useIdentify();
    const plansRead = useMedicinePlans();
    const ids =
        plansRead.data
            ?.filter((plan) => isActive(currentState(plan, now)))
            .map(({ medicine }) => medicine.id) ?? [];
    const reads = [
        plansRead,
        useAllergies(),
        useFolderQuery(['last-taken', ids], ['occurrences'], (records) =>
            readLastTakenOfEach(records, ids, new Date()),
        ),
    ] as const;
    const [{ data: plans }, { data: allergies }, { data: lastTaken }] = reads;

    const card = useMemo(() => {
        if (!plans || !allergies || !lastTaken || !identify) return undefined;
        const medicines = cardMedicines(plans, identify, now);
        return cardWords({ profile, allergies, clinicPhone, medicines, lastTaken }, now);
    }, [allergies, clinicPhone, identify, lastTaken, now, plans, profile]);
    return combineReads(reads, card);
}
