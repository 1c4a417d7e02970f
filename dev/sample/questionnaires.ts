import { CHECK_IN } from 'domain/questionnaires/bundled/checkIn';
import { GAD_7, PHQ_9 } from 'domain/questionnaires/bundled/screeners';
import { concernIn } from 'domain/questionnaires/outcome';
import type { AnswerValues, Questionnaire } from 'domain/questionnaires/questionnaire';
import type { Change } from 'domain/records/registry';
import { put } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { instantAt } from 'domain/time/zone';

import { sampleChange, sampleId, type SamplePatient } from './samplePatient';

const ROUNDS = [
    { questionnaire: CHECK_IN, everyDays: 7, lastDaysAgo: 1 },
    { questionnaire: PHQ_9, everyDays: 42, lastDaysAgo: 10 },
    { questionnaire: GAD_7, everyDays: 42, lastDaysAgo: 12 },
];

const DAYS_TO_ANSWER = 4;

function calmAnswers({ random }: SamplePatient, questionnaire: Questionnaire): AnswerValues {
    const answers = questionnaire.questions.map((question): [string, number | string] => {
        if (question.type === 'text') {
            return [question.id, random() < 0.3 ? 'The stairs at home are getting easier.' : ''];
        }
        // The check-in's scales end at their best; everything else starts there.
        const best = questionnaire === CHECK_IN && question.type === 'scale' ? 3 : 0;
        const answer = Math.abs(best - Number(random() < 0.45));
        return [question.id, concernIn(question.id, answer) ? 0 : answer];
    });
    return Object.fromEntries(answers);
}

function round(patient: SamplePatient, questionnaire: Questionnaire, date: string): Change[] {
    const questionnaireId = questionnaire.id;
    const id = sampleId(patient, 'assignment', questionnaireId, date);
    const dueDate = addDays(date, DAYS_TO_ANSWER);
    const assigned = sampleChange(
        patient,
        put('assignments', id, { questionnaireId, dueDate }),
        instantAt(date, '09:15', patient.zone),
        patient.professionalId,
    );
    if (dueDate >= patient.today || patient.random() < 0.1) return [assigned];

    const at = instantAt(addDays(date, 1), '18:40', patient.zone);
    const answers = calmAnswers(patient, questionnaire);
    const sheet = put('answers', id, { questionnaireId, answers, completedAt: at.toISOString() });
    return [assigned, sampleChange(patient, sheet, at)];
}

/** A check-in each week and both screeners every six. The latest is pending; a few expired. */
export function sampleQuestionnaires(patient: SamplePatient): Change[] {
    const changes = [];
    for (const { questionnaire, everyDays, lastDaysAgo } of ROUNDS) {
        for (let ago = lastDaysAgo; ago <= patient.days; ago += everyDays) {
            changes.push(...round(patient, questionnaire, addDays(patient.today, -ago)));
        }
    }
    return changes;
}
