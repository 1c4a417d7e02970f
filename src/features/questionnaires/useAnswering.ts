import { useState } from 'react';

import { questionnaireOf } from 'domain/questionnaires/catalogue';
import type { AnswerValues, Question } from 'domain/questionnaires/questionnaire';
import { answerTo, type Assignment } from 'domain/questionnaires/records';
import { put } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';
import { sentence } from 'src/locales/i18n';

interface Answering {
    step: number;
    question: Question | undefined;
    answer: number | string | undefined;
    error: string | undefined;
    started: boolean;
    give: (answer: number | string) => void;
    previous: () => void;
    /** Checks this answer, then moves on or, after the last question, saves them all. */
    next: () => Promise<'refused' | 'moved' | 'saved'>;
}

/** Takes the patient through an assignment's questions, one at a time. */
export function useAnswering(assignment: Assignment): Answering {
    const { records } = useFolder();
    const [answers, setAnswers] = useState<AnswerValues>({});
    const [{ step, error }, setPlace] = useState<{ step: number; error?: string }>({ step: 0 });
    const { id: questionnaireId, questions } = questionnaireOf(assignment);
    const question = questions[step];
    const answer = question && answers[question.id];

    return {
        step,
        question,
        answer,
        error,
        started: Object.keys(answers).length > 0,
        give: (given) => {
            if (question) setAnswers({ ...answers, [question.id]: given });
            setPlace({ step });
        },
        previous: () => setPlace({ step: step - 1 }),
        next: async () => {
            const problem = question && answerTo(question).safeParse(answer).error?.issues[0];
            if (problem) {
                setPlace({ step, error: sentence(problem.message) });
                return 'refused';
            }
            if (step < questions.length - 1) {
                setPlace({ step: step + 1 });
                return 'moved';
            }
            const sheet = { questionnaireId, answers, completedAt: new Date().toISOString() };
            await records.save(put('answers', assignment.id, sheet));
            return 'saved';
        },
    };
}
