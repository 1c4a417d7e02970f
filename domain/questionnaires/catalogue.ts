import { CHECK_IN } from './bundled/checkIn';
import { GAD_7, PHQ_9 } from './bundled/screeners';
import type { Questionnaire } from './questionnaire';

/** Stored answers point into these. To change a question, add a questionnaire with a new id. */
export const QUESTIONNAIRES: readonly Questionnaire[] = [CHECK_IN, PHQ_9, GAD_7];

export function findQuestionnaire(id: string): Questionnaire | undefined {
    return QUESTIONNAIRES.find((questionnaire) => questionnaire.id === id);
}

/** A phone that has not been updated may hold a record of a questionnaire that it lacks. */
export function questionnaireOf({ questionnaireId }: { questionnaireId: string }): Questionnaire {
    return (
        findQuestionnaire(questionnaireId) ?? {
            id: questionnaireId,
            title: 'Questionnaire',
            purpose: 'Update Mendbeat to see its questions.',
            leadIn: '',
            questions: [],
        }
    );
}
