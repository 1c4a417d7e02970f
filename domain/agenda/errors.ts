import { defineErrors } from 'domain/input/fieldError';

export const agendaError = defineErrors('agenda', {
    title: 'Enter a title',
    taskType: 'Choose a type of task',
    doseAsTask: 'Choose a type of task. Doses are planned in their medicine',
    endBeforeStart: 'The end date cannot be before the start',
    onNoDay: 'None of the chosen days comes before this date',
    repeatRule: 'Use daily, weekdays, every 3 days, or days such as mon,wed,fri',
    takenInFuture: 'That time has not come yet. Check the day and the time',
    takenTooLongAgo: 'Enter a time within the last {{hours}} hours',
});
