export type Question =
    /** A scale's options are in order, and each is worth its position: 0, 1, 2… */
    | { id: string; text: string; type: 'scale' | 'choice'; options: readonly string[] }
    /** The only kind that may be left unanswered. */
    | { id: string; text: string; type: 'text' };

export interface Questionnaire {
    id: string;
    title: string;
    /** What it is for, in a sentence. */
    purpose: string;
    /** Stands above each question, which may not make sense without it. */
    leadIn: string;
    questions: readonly Question[];
    /** The lowest score of each band, rising. Without bands there is no score. */
    bands?: readonly { from: number; name: string }[];
    credit?: string;
}

/** By question id: the position of the chosen option, or the text typed. */
export type AnswerValues = Record<string, number | string>;
