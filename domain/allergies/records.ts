import { z } from 'zod';

import { text } from 'domain/input/fields';
import { defineRecordType, type Stored } from 'domain/records/recordType';

export const ALLERGY_KINDS = ['allergy', 'intolerance'] as const;
export const LONGEST_SUBSTANCE = 100;

export const allergyFields = z.object({
    /** A medicine, a class or anything else, as typed. `null` says that no allergy is known. */
    substance: text(LONGEST_SUBSTANCE).min(1).nullable(),
    kind: z.enum(ALLERGY_KINDS).default('allergy'),
    reaction: text(300).default(''),
});

export type AllergyRecord = Stored<z.output<typeof allergyFields>>;

export const allergyRecords = {
    allergies: defineRecordType({ fields: allergyFields, writers: ['patient', 'professional'] }),
};
