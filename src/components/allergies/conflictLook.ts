import type { AllergyConflict } from 'domain/allergies/allergies';
import type { IconName, Tone } from 'src/components/ui';

/** Solid red is kept for a true allergy to the medicine or its own family. */
export function conflictLook({ allergy, match }: AllergyConflict): { tone: Tone; icon: IconName } {
    return allergy.kind === 'allergy' && match !== 'related'
        ? { tone: 'urgent', icon: 'alert-circle' }
        : { tone: 'warning', icon: 'warning-outline' };
}
