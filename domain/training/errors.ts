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
    daysRange: 'Enter whole days from {{min}} to {{max}}',
    countRange: 'Enter a whole number from {{min}} to {{max}}',
    metresRange: 'Enter whole metres from {{min}} to {{max}}',
    kilometresRange: 'Enter kilometres up to {{max}}, such as 1.5',
    tooFar: 'That is too far for the time. Enter kilometres, such as 0.8 for 800 metres',
    intervalsTooLong: 'Together the intervals can last {{max}} minutes at most',
    stageCount: 'A programme has from 1 to {{max}} stages',
});
