import { z } from 'zod';

import { accountError } from 'domain/account/errors';
import { type Profile, profileFields } from 'domain/account/records';
import { optionalTypedNumber, typedNumber } from 'domain/input/amount';
import { calendarDate, requiredText } from 'domain/input/fields';
import type { FieldsOf } from 'domain/records/registry';

const ASKED = [
    'displayName',
    'birthYear',
    'phone',
    'eventDate',
    'restingLow',
    'restingHigh',
    'hrZoneLow',
    'hrZoneHigh',
] as const;

export type TypedProfile = Record<(typeof ASKED)[number], string>;
export type CheckedProfile = z.output<typeof profileFields>;

/** The age sets the estimated training zone, so a slip such as this year would make it too hard. */
const YOUNGEST = 16;

const yearOf = (date: string): number => Number(date.slice(0, 4));

export function typedProfile(profile: Partial<Profile>): TypedProfile {
    const entries = ASKED.map((field) => [field, String(profile[field] ?? '')]);
    return Object.fromEntries(entries) as TypedProfile;
}

/** Lays what was typed over `kept`, which holds the settings that the form does not ask for. */
export function profileForm(
    kept: Partial<Profile>,
    today: string,
): z.ZodType<CheckedProfile, TypedProfile> {
    return z
        .object({
            displayName: requiredText(100, accountError('name')),
            birthYear: typedNumber(accountError('birthYear'))
                .pipe(profileFields.shape.birthYear)
                .refine((year) => year <= yearOf(today) - YOUNGEST, accountError('tooYoung')),
            phone: profileFields.shape.phone.unwrap(),
            eventDate: calendarDate.refine((date) => date <= today, accountError('eventInFuture')),
            restingLow: optionalTypedNumber,
            restingHigh: optionalTypedNumber,
            hrZoneLow: optionalTypedNumber,
            hrZoneHigh: optionalTypedNumber,
        })
        .refine(({ birthYear, eventDate }) => yearOf(eventDate) >= birthYear, {
            path: ['eventDate'],
            error: accountError('eventBeforeBirth'),
        })
        .transform((typed): FieldsOf<'profiles'> => ({ ...kept, ...typed }))
        .pipe(profileFields);
}
