import { defineErrors } from 'domain/input/fieldError';

export const questionnaireError = defineErrors('questionnaires', {
    questionnaire: 'Choose a questionnaire',
    lastWeek: 'Choose a day from one to {{weeks}} weeks after the due date',
    answer: 'Choose an answer',
    answersById: 'Give each answer under its question’s id',
    strayAnswer: 'One of the answers belongs to no question',
    unanswered: 'Answer question {{number}}',
    notText: 'Answer question {{number}} with text',
    notAnOption: 'Answer question {{number}} with an option from 0 to {{max}}',
});
