import { defineErrors } from 'domain/input/fieldError';

export const folderError = defineErrors('folder', {
    lastBeforeFirst: 'The last day cannot be before the first',
    noSection: 'Choose at least one part',
    tooLong: 'A summary covers two years at most',
});
