import { defineErrors } from 'domain/input/fieldError';

export const trainingError = defineErrors('training', {
    endBeforeStart: 'A session cannot end before it starts',
    tooManySamples: 'Send at most {{max}} samples, one for every five seconds',
    heartRateRange: 'Enter a heart rate from {{min}} to {{max}}',
    secondsRange: 'Enter whole seconds from {{min}} to {{max}}',
    percentageRange: 'Enter a percentage from {{min}} to {{max}}',
    effortRange: 'Enter an effort from {{min}} to {{max}}',
    minutesRange: 'Enter whole minutes from {{min}} to {{max}}',
    weekdayRange: 'Enter a weekday from {{min}} to {{max}}',
});
