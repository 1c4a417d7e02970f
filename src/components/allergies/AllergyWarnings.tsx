import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DescribedMedicine } from 'domain/labels/identify';
import { Banner } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { conflictTitle } from 'src/features/allergies/allergyWords';
import { useAllergyCheck } from 'src/features/allergies/useAllergyCheck';
import { formatFacts } from 'src/locales/format';

import { conflictLook } from './conflictLook';

interface Props {
    medicine: DescribedMedicine;
    /** Someone who already takes it should not just stop, so the advice differs. */
    stage: 'new' | 'listed';
}

/** Says why each allergy speaks against a medicine, and what to do. */
export function AllergyWarnings({ medicine, stage }: Props): ReactNode {
    const { t } = useTranslation('allergies');
    const { viewer } = useFolder();
    const conflictsOf = useAllergyCheck();
    const advice = t(`conflict.advice.${viewer.role === 'patient' ? stage : viewer.role}`);
    return conflictsOf(medicine).map((conflict) => {
        const { id, substance, reaction } = conflict.allergy;
        const why = t(`conflict.${conflict.match}`, { medicine: medicine.name, substance });
        return (
            <Banner
                key={id}
                {...conflictLook(conflict)}
                title={formatFacts(conflictTitle(conflict), reaction)}
                message={`${why} ${advice}`}
            />
        );
    });
}
