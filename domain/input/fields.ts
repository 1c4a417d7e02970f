import { z } from 'zod';

import { isKnownZone } from 'domain/time/zone';

import { inputError } from './errors';

const YEAR_RANGE = inputError('yearRange', { min: 1900, max: 2100 });
const inYearRange = (value: string): boolean => value >= '1900' && value < '2101';

export const id = z.uuid().toLowerCase();

/** Always stored in UTC to the millisecond, so that instants sort as text. */
export const instant = z.iso
    .datetime({ offset: true, error: inputError('dateTime'), abort: true })
    .refine(inYearRange, YEAR_RANGE)
    .overwrite((value) => (value.length === 24 ? value : (new Date(value).toJSON() ?? value)));

export const calendarDate = z.iso.date(inputError('date')).refine(inYearRange, YEAR_RANGE);

export const timeOfDay = z.iso.time({ precision: -1, error: inputError('time') });

export const timeZone = z.string().max(64).refine(isKnownZone, inputError('timeZone'));

/** NUL and halves of surrogate pairs: invisible, and PostgreSQL can store neither. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

/** Text as a person types it, without stray spaces around it. */
export function text(max: number): z.ZodString {
    return z
        .string(inputError('text'))
        .overwrite((value) => value.replace(UNSTORABLE, '').trim())
        .max(max, inputError('tooLong', { max }));
}

export function requiredText(max: number, whenEmpty: string): z.ZodString {
    return text(max).min(1, whenEmpty);
}
