import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CutBackQuestion } from 'domain/medicines/editor/saving';
import type { MedicinePlan } from 'domain/medicines/plan';
import type { Reason } from 'domain/medicines/records';
import type { CutBack } from 'domain/safety/cutBacks';

import { ReasonSheet } from '../ReasonSheet';

interface Question {
    how: CutBack;
    resolve: (why: Reason | undefined) => void;
}

/** Stop's warning and question, for an edit that comes to the same. Render `sheet` in the screen. */
export function useCutBackQuestion(plan: MedicinePlan): {
    ask: CutBackQuestion;
    sheet: ReactNode;
} {
    const { t } = useTranslation('medicines');
    const [question, setQuestion] = useState<Question>();

    function answer(why?: Reason): void {
        setQuestion(undefined);
        question?.resolve(why);
    }
    return {
        ask: (how) => new Promise((resolve) => setQuestion({ how, resolve })),
        sheet: question && (
            <ReasonSheet
                plan={plan}
                action="cutBack"
                title={t(question.how === 'ended' ? 'cutBack.end' : 'cutBack.less', {
                    name: plan.medicine.name,
                })}
                confirm={t('cutBack.confirm')}
                onConfirm={(why) => Promise.resolve(answer(why))}
                onClose={() => answer()}
            />
        ),
    };
}
