import type { AllergyConflict } from 'domain/allergies/allergies';
import type { MedicineCheck } from 'domain/labels/checkMedicines';
import type { MedicinePlan } from 'domain/medicines/plan';
import type { CountedSupply } from 'domain/medicines/supply';

/** A medicine with what its row on Treatment warns of. */
export interface ListedMedicine {
    plan: MedicinePlan;
    check: MedicineCheck | undefined;
    allergyConflicts: AllergyConflict[];
    counted: CountedSupply | undefined;
}
