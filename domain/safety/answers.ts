import { WARNING_ANSWERS, WARNING_SCORE_FROM } from 'domain/clinical/questionnaires';
import { questionnaireOf } from 'domain/questionnaires/catalogue';
import { concernIn, outcomeOf } from 'domain/questionnaires/outcome';
import type { Answers } from 'domain/questionnaires/records';

import type { Detection } from './detection';

const URGENT_REASONS = {
    phq9: 'selfHarm',
    chest: 'chestPainAtRest',
    breath: 'breathlessAtRest',
} as const;

type ValueOf<Table> = Table extends object ? Table[keyof Table] : never;

export type WarningReason = ValueOf<ValueOf<typeof WARNING_ANSWERS>> | 'highScore';

export type AnswerReason = ValueOf<typeof URGENT_REASONS> | WarningReason;

export interface AnswersFinding {
    kind: 'questionnaire-answered';
    questionnaireId: string;
    /** Gravest first. */
    reasons: AnswerReason[];
    score: { points: number; outOf: number } | null;
    /** What the patient typed. */
    freeText: string;
}

type Sheet = Pick<Answers, 'questionnaireId' | 'answers'>;

/** What in these answers is worth a call today, though it is no emergency. */
export function warningReasons(sheet: Sheet): WarningReason[] {
    const chosen = Object.entries<Partial<Record<number, WarningReason>>>(WARNING_ANSWERS).flatMap(
        ([question, reasons]) => reasons[Number(sheet.answers[question])] ?? [],
    );
    const points = outcomeOf(sheet).score?.points ?? 0;
    return points >= WARNING_SCORE_FROM ? [...chosen, 'highScore'] : chosen;
}

/** Every completed questionnaire is at least a notice. */
export function answersDetection(sheet: Answers): Detection<AnswersFinding> {
    const { id, questionnaireId, answers, completedAt } = sheet;
    const urgent = Object.entries(URGENT_REASONS).flatMap(([question, reason]) =>
        concernIn(question, answers[question]) ? reason : [],
    );
    const warnings = warningReasons(sheet);
    const { score } = outcomeOf(sheet);
    const typed = questionnaireOf(sheet).questions.filter(({ type }) => type === 'text');
    return {
        key: `${id}/questionnaire-answered`,
        severity: urgent.length ? 'urgent' : warnings.length ? 'warning' : 'notice',
        at: completedAt,
        recordId: id,
        finding: {
            kind: 'questionnaire-answered',
            questionnaireId,
            reasons: [...urgent, ...warnings],
            score: score && { points: score.points, outOf: score.outOf },
            freeText: typed.flatMap((question) => answers[question.id] || []).join('\n'),
        },
    };
}
