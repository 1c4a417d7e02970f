import { defineErrors } from 'domain/input/fieldError';

export const recordError = defineErrors('records', {
    notAssigned: 'This questionnaire has not been assigned',
    expired: 'This questionnaire has expired',
    inFuture: 'This is dated in the future. Check the date on this device',
    tooManyActive: 'There can be up to {{max}} medicines in use. Stop or delete one first',
    tooManyMedicines: 'A folder holds up to {{max}} medicines. Delete an old one first',
    tooManyTasks: 'A folder holds up to {{max}} tasks. Delete an old one first',
    planFull: 'The plan’s history is full. Delete an old medicine or task first',
    folderFull: 'This folder is full. Delete photos or other records first',
});
