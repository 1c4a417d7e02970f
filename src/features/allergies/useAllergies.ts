import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { Allergy, AllergyList } from 'domain/allergies/allergies';
import type { FieldsOf } from 'domain/records/registry';
import { put, remove, type Write } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

import { readAllergies } from './readAllergies';

export function useAllergies(): UseQueryResult<AllergyList> {
    return useFolderQuery(['allergies'], ['allergies'], readAllergies);
}

interface AllergyChanges {
    /** Without an id, it adds one. */
    save: (fields: FieldsOf<'allergies'>, id?: string) => Promise<void>;
    remove: (allergy: Allergy) => Promise<void>;
    declareNoneKnown: () => Promise<void>;
}

export function useAllergyChanges(): AllergyChanges {
    const { records } = useFolder();

    /** An old "none known" goes too, so that it cannot come back when the last allergy is removed. */
    async function change(write: Write): Promise<void> {
        const outdated = (await records.list('allergies')).filter(({ substance }) => !substance);
        await records.save(...outdated.map(({ id }) => remove('allergies', id)), write);
    }

    return {
        save: (fields, id = randomUUID()) => change(put('allergies', id, fields)),
        remove: ({ id }) => change(remove('allergies', id)),
        declareNoneKnown: () => change(put('allergies', randomUUID(), { substance: null })),
    };
}
