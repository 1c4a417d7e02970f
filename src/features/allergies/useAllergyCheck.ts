import { type AllergyConflict, findAllergyConflicts } from 'domain/allergies/allergies';
import type { DescribedMedicine } from 'domain/labels/identify';
import { useIdentify } from 'src/features/labels/useIdentify';

import { useAllergies } from './useAllergies';

export type AllergyCheck = (medicine: DescribedMedicine) => AllergyConflict[];

/** Checks a medicine, saved or not, against the open folder's allergies. */
export function useAllergyCheck(): AllergyCheck {
    const allergies = useAllergies().data?.allergies;
    const identify = useIdentify();
    return (medicine) =>
        allergies && identify ? findAllergyConflicts(medicine, allergies, identify) : [];
}
