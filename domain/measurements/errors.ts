import { defineErrors } from 'domain/input/fieldError';

export const measurementError = defineErrors('measurements', {
    kind: 'Choose what was measured',
    weight: 'Enter your weight',
    systolic: 'Enter the top number',
    diastolic: 'Enter the bottom number',
    heartRate: 'Enter your heart rate',
    diet: 'Choose the closest answer',
    cigarettes: 'Enter how many, or 0 for none',
    exerciseType: 'Say what you did',
    labTest: 'Say which test it was',
    labValue: 'Enter the result',
    labUnit: 'Choose the unit that your report shows',
    beforeBirth: 'This date is before you were born',
    systolicNotHigher: 'Systolic must be higher than diastolic',
    weightRange: 'Weight must be from {{min}} to {{max}} kg',
    systolicRange:
        'Systolic must be from {{min}} to {{max}}. If this reading is real, get help now',
    diastolicRange:
        'Diastolic must be from {{min}} to {{max}}. If this reading is real, get help now',
    pulseRange: 'Pulse must be from {{min}} to {{max}}. If this reading is real, get help now',
    heartRateRange:
        'Heart rate must be from {{min}} to {{max}}. If this reading is real, get help now',
    dietRange: 'The score must be from {{min}} to {{max}}',
    minutesRange: 'Minutes must be from {{min}} to {{max}}',
    cigarettesRange: 'Cigarettes must be from {{min}} to {{max}}',
    labValueRange: 'The result must be from {{min}} to {{max}}',
});
