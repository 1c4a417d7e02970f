import { z } from 'zod';

import { inputError } from 'domain/input/errors';
import { calendarDate, text, timeZone } from 'domain/input/fields';
import { defineRecordType, type Stored } from 'domain/records/recordType';

import { accountError } from './errors';

const RATE_RANGE = accountError('heartRateRange', { min: 30, max: 220 });
const rate = z.int(RATE_RANGE).min(30, RATE_RANGE).max(220, RATE_RANGE).nullable().default(null);

const BIRTH_YEAR = accountError('notAYear');

const PHONE_OR_NONE = /^(\(?\+?([ ()./-]*\d){5,17})?$/;

const RATE_RANGES = [
    ['restingLow', 'restingHigh'],
    ['hrZoneLow', 'hrZoneHigh'],
] as const;

export const profileFields = z
    .object({
        displayName: text(100).default(''),
        birthYear: z.int(BIRTH_YEAR).min(1900, BIRTH_YEAR).max(2100, BIRTH_YEAR),
        eventDate: calendarDate,
        /** For the care team to call. */
        phone: text(30).regex(PHONE_OR_NONE, accountError('phone')).optional(),
        /** The target at rest. It is drawn on the heart-rate chart and never guides training. */
        restingLow: rate,
        restingHigh: rate,
        /** The training zone, when the care team gave the patient one to type in. */
        hrZoneLow: rate,
        hrZoneHigh: rate,
        units: z.literal('metric').default('metric'),
        /** The zone whose clocks the plan follows, wherever the phone is. */
        timeZone: timeZone.default('UTC'),
        remindersNameMedicines: z.boolean().default(false),
    })
    .superRefine((profile, context) => {
        const refuse = (field: string, message: string): void =>
            context.addIssue({ code: 'custom', path: [field], message });

        if (profile.birthYear > Number(profile.eventDate.slice(0, 4))) {
            refuse('birthYear', BIRTH_YEAR);
        }
        for (const [lowField, highField] of RATE_RANGES) {
            const [low, high] = [profile[lowField], profile[highField]];
            if ((low === null) !== (high === null)) {
                refuse(low === null ? lowField : highField, inputError('bothOrNeither'));
            } else if (low !== null && high !== null && high <= low) {
                refuse(highField, inputError('highNotAboveLow'));
            }
        }
    });

export type Profile = Stored<z.output<typeof profileFields>>;

export const accountRecords = {
    /** One for each patient, with the patient's own id. */
    profiles: defineRecordType({
        fields: profileFields,
        writers: ['patient'],
        mayWrite: (writer, incoming) => incoming.id === writer.id && !incoming.deleted,
    }),
};
