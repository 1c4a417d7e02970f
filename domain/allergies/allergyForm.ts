import type { z } from 'zod';

import { requiredText } from 'domain/input/fields';
import { simplify } from 'domain/labels/words';

import type { Allergy } from './allergies';
import { allergyError } from './errors';
import { allergyFields, LONGEST_SUBSTANCE } from './records';

export type AllergyValues = Pick<Allergy, 'substance' | 'kind' | 'reaction'>;

const MEANS_NONE = /^(no|none|nothing|nil|nk[fd]*a|n\/a|ninguna|sin alergias?|keine)(\.| .*)?$/;

/** `others` are the rest of the patient's list. */
export function allergyForm(others: Allergy[]): z.ZodType<AllergyValues, AllergyValues> {
    const listed = others.map(({ substance }) => simplify(substance));
    return allergyFields.required().extend({
        substance: requiredText(LONGEST_SUBSTANCE, allergyError('substance'))
            .refine((typed) => !MEANS_NONE.test(simplify(typed)), allergyError('notASubstance'))
            .refine((typed) => !listed.includes(simplify(typed)), allergyError('listed')),
    });
}
