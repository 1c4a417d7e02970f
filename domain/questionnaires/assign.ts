import { z } from 'zod';

import { inputError } from 'domain/input/errors';
import { calendarDate } from 'domain/input/fields';
import { derivedId } from 'domain/records/derivedId';
import { put, remove, type Write } from 'domain/records/writes';
import { addDays, daysBetween } from 'domain/time/calendar';

import { questionnaireError } from './errors';
import { type Assignment, questionnaireId } from './records';

const WEEK = 7;
const MOST_REPEATS = 52;

export interface AssignmentRequest {
    questionnaireId: string;
    dueDate: string;
    weekly: boolean;
    /** The last day on which a weekly one may fall due. */
    until: string;
}

function repeatsOf({ dueDate, weekly, until }: AssignmentRequest): number {
    return weekly ? Math.floor(daysBetween(dueDate, until) / WEEK) : 0;
}

export function assignmentForm(today: string): z.ZodType<AssignmentRequest, AssignmentRequest> {
    const dueDate = calendarDate.refine((date) => date >= today, inputError('todayOrLater'));
    return z
        .object({ questionnaireId, dueDate, weekly: z.boolean(), until: z.string() })
        .refine(
            (form) => !form.weekly || (repeatsOf(form) >= 1 && repeatsOf(form) <= MOST_REPEATS),
            {
                path: ['until'],
                error: questionnaireError('lastWeek', { weeks: MOST_REPEATS }),
            },
        );
}

/**
 * Each week is an assignment of its own, which opens the day after the one before was due. A repeat
 * replaces those of its questionnaire that are `waiting` for answers, so no week is asked twice.
 */
export function assign(
    id: string,
    request: AssignmentRequest,
    waiting: Assignment[] = [],
): Write[] {
    const { questionnaireId, dueDate: firstDue, weekly } = request;
    const seriesId = weekly ? id : undefined;
    const repeats = Array.from({ length: repeatsOf(request) }, (_, week) => {
        const [opensOn, dueDate] = [
            addDays(firstDue, week * WEEK + 1),
            addDays(firstDue, (week + 1) * WEEK),
        ];
        return put('assignments', derivedId(id, dueDate), {
            questionnaireId,
            dueDate,
            opensOn,
            seriesId,
        });
    });
    const replaced = waiting.filter((one) => weekly && one.questionnaireId === questionnaireId);
    return [
        put('assignments', id, { questionnaireId, dueDate: firstDue, seriesId }),
        ...repeats,
        ...replaced.map((one) => remove('assignments', one.id)),
    ];
}
