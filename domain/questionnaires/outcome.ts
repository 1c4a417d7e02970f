import { type Concern, URGENT_ANSWERS } from 'domain/clinical/questionnaires';

import { questionnaireOf } from './catalogue';
import type { AnswerValues, Question, Questionnaire } from './questionnaire';
import type { Answers } from './records';

interface Score {
    points: number;
    outOf: number;
    /** Such as "mild". */
    band: string;
}

/** A completed questionnaire, in words fit to show. */
interface Outcome {
    title: string;
    leadIn: string;
    /** `answer` is `null` where an optional question was left empty. */
    lines: { question: string; answer: string | null; urgent: boolean }[];
    score: Score | null;
    concern: Concern | null;
    credit?: string;
}

export function concernIn(questionId: string, answer: unknown): Concern | null {
    const urgent = URGENT_ANSWERS[questionId];
    return urgent && typeof answer === 'number' && answer >= urgent.from ? urgent.concern : null;
}

function scoreOf({ questions, bands }: Questionnaire, answers: AnswerValues): Score | null {
    let [points, outOf] = [0, 0];
    for (const question of questions) {
        if (question.type !== 'scale') continue;
        points += Number(answers[question.id]);
        outOf += question.options.length - 1;
    }
    const band = bands?.filter(({ from }) => points >= from).at(-1);
    return band ? { points, outOf, band: band.name } : null;
}

function inWords(question: Question, answer: number | string | undefined): string | null {
    const words = question.type === 'text' ? answer : question.options[Number(answer)];
    return words ? String(words) : null;
}

export function outcomeOf(sheet: Pick<Answers, 'questionnaireId' | 'answers'>): Outcome {
    const questionnaire = questionnaireOf(sheet);
    const { title, leadIn, credit, questions } = questionnaire;
    const concerns = questions.map(({ id }) => concernIn(id, sheet.answers[id]));
    return {
        title,
        leadIn,
        lines: questions.map((question, index) => ({
            question: question.text,
            answer: inWords(question, sheet.answers[question.id]),
            urgent: concerns[index] !== null,
        })),
        score: scoreOf(questionnaire, sheet.answers),
        concern: concerns.find(Boolean) ?? null,
        credit,
    };
}
