import { defineErrors } from 'domain/input/fieldError';

export const recordError = defineErrors('records', {
    notAssigned: 'This questionnaire has not been assigned',
    expired: 'This questionnaire has expired',
    inFuture: 'This is dated in the future. Check the date on this device',
});
