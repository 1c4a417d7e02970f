import type { ReactNode } from 'react';

import type { AllergyConflict } from 'domain/allergies/allergies';
import { Chip } from 'src/components/ui';
import { conflictTitle } from 'src/features/allergies/allergyWords';

import { conflictLook } from './conflictLook';

/** Marks a medicine with each allergy that speaks against it. */
export function AllergyChips({ conflicts }: { conflicts: AllergyConflict[] }): ReactNode {
    return conflicts.map((conflict) => (
        <Chip
            key={conflict.allergy.id}
            {...conflictLook(conflict)}
            label={conflictTitle(conflict)}
        />
    ));
}
