import { z } from 'zod';

import { calendarDate, id, instant, text } from 'domain/input/fields';
import { defineRecordType, type Stored } from 'domain/records/recordType';

import { findQuestionnaire, questionnaireOf } from './catalogue';
import { questionnaireError } from './errors';
import type { AnswerValues, Question, Questionnaire } from './questionnaire';

const CHOOSE_ONE = questionnaireError('answer');
const UNKNOWN = questionnaireError('questionnaire');

export const questionnaireId = z.string(UNKNOWN).toLowerCase().refine(findQuestionnaire, UNKNOWN);

const typedAnswer = text(2000);

/** What counts as an answer to one question. */
export function answerTo(question: Question): z.ZodType<number | string | undefined> {
    if (question.type === 'text') return typedAnswer.optional();
    return z.int(CHOOSE_ONE).min(0, CHOOSE_ONE).lt(question.options.length, CHOOSE_ONE);
}

/** Whoever made the record is who assigned it. */
const assignmentFields = z.object({
    questionnaireId,
    dueDate: calendarDate,
    /** For a weekly repeat: the first day on which the patient is asked, and the id of the first week. */
    opensOn: calendarDate.optional(),
    seriesId: id.optional(),
});

/** An option that was given in its words is stored as its position, like any other. */
function byPosition({ questions }: Questionnaire, answers: AnswerValues): AnswerValues {
    const chosen = questions.flatMap((question): [string, number][] => {
        const options = question.type === 'text' ? [] : question.options;
        const position = options.findIndex((option) => option === answers[question.id]);
        return position < 0 ? [] : [[question.id, position]];
    });
    return { ...answers, ...Object.fromEntries(chosen) };
}

const answersFields = z
    .object({
        questionnaireId,
        answers: z.record(
            z.string().max(40),
            z.union([z.number(), typedAnswer], CHOOSE_ONE),
            questionnaireError('answersById'),
        ),
        completedAt: instant,
    })
    .overwrite((sheet) => ({
        ...sheet,
        answers: byPosition(questionnaireOf(sheet), sheet.answers),
    }))
    .superRefine((sheet, context) => {
        const { questions } = questionnaireOf(sheet);
        const refuse = (message: string): void =>
            context.addIssue({ code: 'custom', path: ['answers'], message });

        const open = questions.find(
            (question) => !answerTo(question).safeParse(sheet.answers[question.id]).success,
        );
        if (open) {
            const number = questions.indexOf(open) + 1;
            if (!(open.id in sheet.answers)) refuse(questionnaireError('unanswered', { number }));
            else if (open.type === 'text') refuse(questionnaireError('notText', { number }));
            else
                refuse(questionnaireError('notAnOption', { number, max: open.options.length - 1 }));
        }
        if (Object.keys(sheet.answers).some((key) => !questions.some(({ id }) => id === key))) {
            refuse(questionnaireError('strayAnswer'));
        }
    });

export type Assignment = Stored<z.output<typeof assignmentFields>>;
export type Answers = Stored<z.output<typeof answersFields>>;

/** Two records, so that a professional's change to an assignment can never undo its answers. */
export const questionnaireRecords = {
    assignments: defineRecordType({
        fields: assignmentFields,
        writers: ['professional'],
        at: ({ dueDate }) => `${dueDate}T12:00:00.000Z`,
    }),
    /** Has the id of the assignment that it answers. */
    answers: defineRecordType({
        fields: answersFields,
        writers: ['patient'],
        at: ({ completedAt }) => completedAt,
    }),
};
