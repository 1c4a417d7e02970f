import { z } from 'zod';

import { BELIEVABLE_BPM, DEFAULT_PHASE_MINUTES, SYMPTOMS } from 'domain/clinical/training';
import { inputError } from 'domain/input/errors';
import { instant, text, timeOfDay } from 'domain/input/fields';
import { defineRecordType, type Stored } from 'domain/records/recordType';

import { trainingError } from './errors';

export const ACTIVITIES = ['walk', 'cycle', 'class', 'other'] as const;
export type Activity = (typeof ACTIVITIES)[number];

export type Symptom = (typeof SYMPTOMS)[number];

export const LONGEST_SESSION_SECONDS = 6 * 60 * 60;
export const SECONDS_PER_STORED_SAMPLE = 5;
const MOST_SAMPLES = LONGEST_SESSION_SECONDS / SECONDS_PER_STORED_SAMPLE + 1;

type Quantity = 'heartRate' | 'seconds' | 'percentage' | 'effort' | 'minutes' | 'weekday';

function whole(min: number, max: number, quantity: Quantity): z.ZodInt {
    const message = trainingError(`${quantity}Range`, { min, max });
    return z.int(message).min(min, message).max(max, message);
}

const bpm = whole(BELIEVABLE_BPM.low, BELIEVABLE_BPM.high, 'heartRate');
/** Some clients write 0 for a session without a monitor. */
const bpmIfAny = z.preprocess((rate: number | null) => (rate === 0 ? null : rate), bpm.nullable());
const seconds = whole(0, LONGEST_SESSION_SECONDS, 'seconds');
const percent = whole(0, 100, 'percentage');

/** What the patient adds once a session is saved. */
export const feedbackFields = z.object({
    effort: whole(0, 10, 'effort').nullable().default(null),
    symptoms: z.array(z.enum(SYMPTOMS)).max(SYMPTOMS.length).default([]),
    note: text(2000).default(''),
});

const sessionFields = z
    .object({
        startedAt: instant,
        endedAt: instant.nullable().default(null),
        state: z.enum(['idle', 'connecting', 'running', 'paused', 'saved']).default('saved'),
        activity: z.enum(ACTIVITIES).default('other'),
        /** Time spent in each phase, without pauses. */
        phaseSeconds: z
            .object({ warmUp: seconds, main: seconds, coolDown: seconds })
            .nullable()
            .default(null),
        /** The zone at the time, which a later plan does not change. */
        zone: z.object({ low: bpm, high: bpm }).nullable().default(null),
        /** For the chart alone: the figures below come from every second. `t` leaves pauses out. */
        samples: z
            .array(z.object({ t: seconds, bpm }))
            .max(MOST_SAMPLES, trainingError('tooManySamples', { max: MOST_SAMPLES }))
            .default([]),
        avgBpm: bpmIfAny.default(null),
        maxBpm: bpmIfAny.default(null),
        timeInZonePct: percent.nullable().default(null),
        mainInZonePct: percent.nullable().default(null),
        secondsBelow: seconds.default(0),
        secondsInZone: seconds.default(0),
        secondsAbove: seconds.default(0),
        ...feedbackFields.shape,
    })
    .refine(({ startedAt, endedAt }) => endedAt === null || endedAt >= startedAt, {
        path: ['endedAt'],
        error: trainingError('endBeforeStart'),
    });

export type SessionFields = z.output<typeof sessionFields>;
export type TrainingSession = Stored<SessionFields>;

export const planFields = z
    .object({
        /** Without these, the profile's zone or the estimate applies. */
        zoneLow: bpm.nullable().default(null),
        zoneHigh: bpm.nullable().default(null),
        phaseMinutes: z
            .object({
                warmUp: whole(1, 30, 'minutes'),
                main: whole(1, 180, 'minutes'),
                coolDown: whole(1, 30, 'minutes'),
            })
            .default(DEFAULT_PHASE_MINUTES),
        activity: z.enum(ACTIVITIES).default('walk'),
        /** Monday is 1 and Sunday is 7. */
        weekdays: z
            .array(whole(1, 7, 'weekday'))
            .max(7)
            .overwrite((days) => [...new Set(days)].sort())
            .default([]),
        time: timeOfDay.default('10:00'),
    })
    .superRefine(({ zoneLow, zoneHigh }, context) => {
        const refuse = (field: string, message: string): void =>
            context.addIssue({ code: 'custom', path: [field], message });

        if (zoneLow !== null && zoneHigh !== null) {
            if (zoneHigh <= zoneLow) refuse('zoneHigh', inputError('highNotAboveLow'));
        } else if (zoneLow !== zoneHigh) {
            refuse(zoneLow === null ? 'zoneLow' : 'zoneHigh', inputError('bothOrNeither'));
        }
    });

export type PlanFields = z.output<typeof planFields>;
export type TrainingPlan = Stored<PlanFields>;

export const trainingRecords = {
    'training-sessions': defineRecordType({
        fields: sessionFields,
        writers: ['patient'],
        at: (session) => session.startedAt,
    }),
    /** The one changed last applies. */
    'training-plans': defineRecordType({
        fields: planFields,
        writers: ['professional'],
        at: (plan) => plan.updatedAt,
    }),
};
