import { useEffect, useState } from 'react';

import type { AnswerValues } from 'domain/questionnaires/questionnaire';
import { useSession } from 'src/context/account/AccountProvider';

/** Answers that have been given on this device and not yet sent. */
export interface AnswerDraft {
    assignmentId: string;
    questionnaireId: string;
    answers: AnswerValues;
    step: number;
}

const NAME = 'answer-drafts';

export interface KeptDraft {
    draft: AnswerDraft | undefined;
    /** Each questionnaire keeps only its latest. */
    setDraft: (draft: AnswerDraft) => void;
}

/** An assignment's draft, which outlasts leaving the screen and a restart. `null` while it loads. */
export function useAnswerDraft(assignmentId: string): KeptDraft | null {
    const { values } = useSession().store;
    const [drafts, setDrafts] = useState<AnswerDraft[] | null>(null);

    // A device that cannot keep a draft still lets the patient answer.
    useEffect(() => {
        void values
            .get<AnswerDraft[]>(NAME)
            .catch(() => null)
            .then((kept) => setDrafts(kept ?? []));
    }, [values]);
    if (!drafts) return null;

    return {
        draft: drafts.find((one) => one.assignmentId === assignmentId),
        setDraft: (draft) => {
            const others = drafts.filter((one) => one.questionnaireId !== draft.questionnaireId);
            const next = [...others, draft];
            setDrafts(next);
            values.set(NAME, next).catch(() => undefined);
        },
    };
}
