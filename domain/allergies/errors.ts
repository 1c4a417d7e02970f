import { defineErrors } from 'domain/input/fieldError';

export const allergyError = defineErrors('allergies', {
    substance: 'Enter the medicine or substance',
    notASubstance: 'If there are none, close this and choose “No known allergies”',
    listed: 'This is already on the list',
});
