import { useState } from 'react';

import { questionnaireOf } from 'domain/questionnaires/catalogue';
import type { Question } from 'domain/questionnaires/questionnaire';
import { answerTo, type Assignment } from 'domain/questionnaires/records';
import { put } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';
import { sentence } from 'src/locales/i18n';

import type { AnswerDraft, KeptDraft } from './useAnswerDraft';

interface Answering {
    step: number;
    question: Question | undefined;
    answer: number | string | undefined;
    error: string | undefined;
    give: (answer: number | string) => void;
    previous: () => void;
    /** Checks this answer, then moves on or, after the last question, saves them all. */
    next: () => Promise<'refused' | 'moved' | 'saved'>;
}

/** Takes the patient through an assignment's questions, one at a time. */
export function useAnswering(assignment: Assignment, { draft, setDraft }: KeptDraft): Answering {
    const { records } = useFolder();
    const [error, setError] = useState<string>();
    const { id: questionnaireId, questions } = questionnaireOf(assignment);
    const current: AnswerDraft = draft ?? {
        assignmentId: assignment.id,
        questionnaireId,
        answers: {},
        step: 0,
    };
    const { answers, step } = current;
    const question = questions[step];
    const answer = question && answers[question.id];

    function update(change: Partial<AnswerDraft>): void {
        setDraft({ ...current, ...change });
        setError(undefined);
    }

    return {
        step,
        question,
        answer,
        error,
        give: (given) => question && update({ answers: { ...answers, [question.id]: given } }),
        previous: () => update({ step: step - 1 }),
        next: async () => {
            const problem = question && answerTo(question).safeParse(answer).error?.issues[0];
            if (problem) {
                setError(sentence(problem.message));
                return 'refused';
            }
            if (step < questions.length - 1) {
                update({ step: step + 1 });
                return 'moved';
            }
            const sheet = { questionnaireId, answers, completedAt: new Date().toISOString() };
            await records.save(put('answers', assignment.id, sheet));
            return 'saved';
        },
    };
}
