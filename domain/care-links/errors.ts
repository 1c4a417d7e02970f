import { defineErrors } from 'domain/input/fieldError';

export const careLinkError = defineErrors('care-links', {
    careCode: 'Enter the {{length}} letters and digits of the code',
    unknownCode: 'Nobody has this code. Check it with your care team',
    teamFull: 'Your care team is full. Remove someone from it first',
});
