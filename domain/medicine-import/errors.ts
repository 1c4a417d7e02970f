import { defineErrors } from 'domain/input/fieldError';

export const importError = defineErrors('medicineImport', {
    empty: 'Type or paste at least one medicine',
    tooManyLines: 'This has more than {{max}} lines. Paste only the list of medicines',
    tooLong: 'This is too long for a list of medicines. Paste only the list',
});
