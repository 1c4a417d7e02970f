import {
    checkMedicines,
    type MedicineCheck,
    type NamedMedicine,
} from 'domain/labels/checkMedicines';

import { useLabelSource } from './useLabelSource';

/** Checks medicines that are taken together. `undefined` until the labels have been read. */
export function useInteractions(
    medicines: NamedMedicine[],
): Map<string, MedicineCheck> | undefined {
    const source = useLabelSource(medicines.map(({ labelSetId }) => labelSetId));
    return source && checkMedicines(medicines, source);
}
