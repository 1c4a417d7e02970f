import { z } from 'zod';

import { optionalTypedNumber, typedNumber } from 'domain/input/amount';
import { inputError } from 'domain/input/errors';
import { calendarDate, timeOfDay } from 'domain/input/fields';
import { MINUTE } from 'domain/time/units';
import { instantAt } from 'domain/time/zone';
import { sessionMinutes } from 'domain/training/duration';
import { trainingError } from 'domain/training/errors';
import { ACTIVITIES, type Activity } from 'domain/training/fields';
import {
    completeSession,
    feedbackFields,
    FURTHEST_METRES,
    type SessionFields,
    sessionLength,
    type WalkTestFields,
    walkTestFields,
} from 'domain/training/records';
import { formatNumber } from 'src/locales/format';

const typedMinutes = typedNumber(inputError('minutes')).pipe(sessionLength);

/** For a session that was left running, which cannot have been longer than it ran. */
export function realLengthForm(max: number): z.ZodType<{ minutes: number }, { minutes: string }> {
    const inRange = trainingError('minutesRange', { min: 1, max });
    return z.object({ minutes: typedMinutes.refine((minutes) => minutes <= max, inRange) });
}

/** Anything faster is metres typed as kilometres. */
const topSpeed = (activity: Activity): number => (activity === 'walk' ? 12 : 60);

const kilometresRange = trainingError('kilometresRange', { max: FURTHEST_METRES / 1000 });

type TypedDetails = Record<'minutes' | 'kilometres' | 'note', string>;

export function detailsValues(session: SessionFields): TypedDetails {
    const { distanceMetres, note } = session;
    const kilometres = distanceMetres ? formatNumber(distanceMetres / 1000, 2) : '';
    return { minutes: String(sessionMinutes(session)), kilometres, note };
}

/** Gives the changes to a saved session. A length that was left alone is no correction. */
export function detailsForm(
    session: SessionFields,
): z.ZodType<Partial<SessionFields>, TypedDetails> {
    return z
        .object({
            minutes: typedMinutes,
            kilometres: optionalTypedNumber.refine(
                (km) => km === null || km <= FURTHEST_METRES / 1000,
                { error: kilometresRange, abort: true },
            ),
            note: feedbackFields.shape.note.unwrap(),
        })
        .superRefine(({ minutes, kilometres }, context) => {
            if ((kilometres ?? 0) * 60 <= topSpeed(session.activity) * minutes) return;
            const message = trainingError('tooFar');
            context.addIssue({ code: 'custom', path: ['kilometres'], message });
        })
        .transform(({ minutes, kilometres, note }) => ({
            note,
            distanceMetres: Math.round((kilometres ?? 0) * 1000) || null,
            ...(minutes !== sessionMinutes(session) && { correctedMinutes: minutes }),
        }));
}

const typedSession = z.object({
    activity: z.enum(ACTIVITIES),
    minutes: typedMinutes,
    date: calendarDate,
    time: timeOfDay,
});

/** The date and time are those at which it ended. */
export function addedSessionForm(
    zone: string,
): z.ZodType<SessionFields, z.input<typeof typedSession>> {
    return typedSession.transform(({ activity, minutes, date, time }, context) => {
        const end = instantAt(date, time, zone);
        if (+end > Date.now()) {
            context.addIssue({ code: 'custom', path: ['time'], message: inputError('inFuture') });
            return z.NEVER;
        }
        const startedAt = new Date(+end - minutes * MINUTE).toISOString();
        return completeSession({ activity, startedAt, endedAt: end.toISOString() });
    });
}

export function walkTestForm(
    today: string,
): z.ZodType<WalkTestFields, Record<keyof WalkTestFields, string>> {
    const { date, metres, note } = walkTestFields.shape;
    return z.object({
        date: date.refine((day) => day <= today, inputError('inFuture')),
        metres: typedNumber().pipe(metres),
        note: note.unwrap(),
    });
}
