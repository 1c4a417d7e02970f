import { z } from 'zod';

import { SYMPTOMS } from 'domain/clinical/training';
import { calendarDate, instant, text } from 'domain/input/fields';
import { defineRecordType, type Stored } from 'domain/records/recordType';

import { trainingError } from './errors';
import { ACTIVITIES, bpm, whole } from './fields';
import { intervalFields, planFields } from './planFields';

export type Symptom = (typeof SYMPTOMS)[number];

export const LONGEST_SESSION_SECONDS = 6 * 60 * 60;
export const SECONDS_PER_STORED_SAMPLE = 5;
const MOST_SAMPLES = LONGEST_SESSION_SECONDS / SECONDS_PER_STORED_SAMPLE + 1;
export const MOST_EPISODES = 100;
export const FURTHEST_METRES = 200_000;

/** Gravest first. */
export const EPISODE_KINDS = ['very-fast', 'slow', 'fast'] as const;
export type EpisodeKind = (typeof EPISODE_KINDS)[number];

/** How much the patient could say, midway through a session guided by effort. */
export const TALK_ANSWERS = ['sentences', 'words', 'none'] as const;
export type TalkAnswer = (typeof TALK_ANSWERS)[number];

/** Some clients write 0 for a session without a monitor. */
const bpmIfAny = z.preprocess((rate: number | null) => (rate === 0 ? null : rate), bpm.nullable());
const seconds = whole(0, LONGEST_SESSION_SECONDS, 'seconds');
const percent = whole(0, 100, 'percentage');
export const sessionLength = whole(1, LONGEST_SESSION_SECONDS / 60, 'minutes');

const episodeFields = z.object({
    kind: z.enum(EPISODE_KINDS),
    /** Its first and last second on the samples' clock, which stands still during a pause. */
    from: seconds,
    to: seconds,
    /** How long it lasted, pauses included. */
    seconds: z.int().positive(),
    /** The highest value, or for `slow` the lowest. It may be one that is no sample. */
    bpm: z.int().positive(),
});

export type Episode = z.output<typeof episodeFields>;

const cautionFields = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('resting-rate'), bpm: z.int().positive() }),
    z.object({
        kind: z.enum(['high-pressure', 'low-pressure']),
        systolic: z.int().positive(),
        diastolic: z.int().positive(),
    }),
    z.object({ kind: z.enum(['nitrate', 'chest-pain', 'episode']) }),
]);

/** A reason to rest instead of starting. */
export type StartCaution = z.output<typeof cautionFields>;

/** What the patient adds once a session is saved. */
export const feedbackFields = z.object({
    effort: whole(0, 10, 'effort').nullable().default(null),
    symptoms: z.array(z.enum(SYMPTOMS)).max(SYMPTOMS.length).default([]),
    note: text(2000).default(''),
    distanceMetres: whole(1, FURTHEST_METRES, 'metres').nullish(),
    /** The real length, where the timed one is wrong. */
    correctedMinutes: sessionLength.nullish(),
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
        /** What the session set out to follow, which a later plan does not change. */
        zone: z.object({ low: bpm, high: bpm }).nullable().default(null),
        stopBpm: bpm.nullish(),
        plannedMinutes: sessionLength.nullish(),
        intervals: intervalFields.nullish(),
        /** For the chart alone: the figures below come from every second. `t` leaves pauses out. */
        samples: z
            .array(z.object({ t: seconds, bpm }))
            .max(MOST_SAMPLES, trainingError('tooManySamples', { max: MOST_SAMPLES }))
            .default([]),
        avgBpm: bpmIfAny.default(null),
        maxBpm: bpmIfAny.default(null),
        /** How long the rate stayed near its maximum. */
        peakSeconds: seconds.optional(),
        measuredSeconds: seconds.optional(),
        /** The longest that a strap which seemed stuck repeated one value. */
        stuckSeconds: seconds.optional(),
        timeInZonePct: percent.nullable().default(null),
        mainInZonePct: percent.nullable().default(null),
        secondsBelow: seconds.default(0),
        secondsInZone: seconds.default(0),
        secondsAbove: seconds.default(0),
        /** When left out, they are looked for in the samples. */
        episodes: z.array(episodeFields).max(MOST_EPISODES).optional(),
        /** Those that the patient was told of, and started anyway. */
        cautions: z.array(cautionFields).max(5).optional(),
        restingBpm: bpm.nullish(),
        /** The rate at Stop, and a minute later. */
        recovery: z.object({ atStop: bpm, after: bpm }).nullish(),
        talkTest: z.enum(TALK_ANSWERS).nullish(),
        ...feedbackFields.shape,
    })
    .refine(({ startedAt, endedAt }) => endedAt === null || endedAt >= startedAt, {
        path: ['endedAt'],
        error: trainingError('endBeforeStart'),
    });

export type SessionFields = z.output<typeof sessionFields>;
export type TrainingSession = Stored<SessionFields>;

/** Fills in what a session leaves out. */
export function completeSession(fields: z.input<typeof sessionFields>): SessionFields {
    return sessionFields.parse(fields);
}

/** The distance walked in six minutes, as measured at the clinic. */
export const walkTestFields = z.object({
    date: calendarDate,
    metres: whole(10, 1000, 'metres'),
    note: text(500).default(''),
});

export type WalkTestFields = z.output<typeof walkTestFields>;
export type WalkTest = Stored<WalkTestFields>;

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
    'walk-tests': defineRecordType({
        fields: walkTestFields,
        writers: ['professional'],
        at: ({ date }) => `${date}T12:00:00.000Z`,
    }),
};
