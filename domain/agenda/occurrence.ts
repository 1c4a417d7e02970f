import { z } from 'zod';

import { calendarDate, id, instant, text, timeZone } from 'domain/input/fields';

import { removalsAt } from './removals';
import { TASK_TYPES } from './task';

export const SKIP_REASONS = ['side-effects', 'ran-out', 'told-to', 'forgot', 'other'] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export const occurrenceNote = text(2000);

export const MAX_TAPS = 50;

const taps = z.array(instant).max(MAX_TAPS).default([]);

const doseFields = z.object({
    /** Once it is confirmed, the amount that was taken. */
    amount: z.number().positive().nullable(),
    /** What the plan asked for, when the patient took another amount. */
    plannedAmount: z.number().positive().optional(),
    unit: text(200),
    strength: text(200),
    form: text(200),
    kind: z.enum(['drug', 'otherTreatment']),
    /** It had no time in the plan: a use of an as-needed medicine, or an extra dose. */
    asNeeded: z.boolean().default(false),
    /** Taken on top of a medicine's set times. */
    extra: z.boolean().optional(),
});

/** What the patient said after using a short-acting nitrate. An answer is absent until given. */
const chestPainFields = z.object({
    atRest: z.boolean().optional(),
    /** Whether it had gone five minutes on. */
    gone: z.boolean().optional(),
});

export type ChestPainAnswers = z.output<typeof chestPainFields>;

/** It describes itself in full, so that it outlives any change to its task or medicine. */
export const occurrenceFields = z
    .object({
        /** For a dose, its medicine's id. */
        taskId: id,
        type: z.enum(['dose', ...TASK_TYPES]).default('other'),
        title: text(200).default(''),
        /** The day of the plan that it belongs to, and the zone whose clocks the plan followed. */
        date: calendarDate.optional(),
        timeZone: timeZone.default('UTC'),
        dueAt: instant,
        dose: doseFields.nullable().default(null),
        status: z.enum(['scheduled', 'done', 'skipped', 'missed', 'removed']),
        doneAt: instant.nullable().default(null),
        skipReason: z.enum(SKIP_REASONS).nullable().default(null),
        note: occurrenceNote.nullable().default(null),
        /** The reading or training session that completed it. */
        recordId: id.nullable().default(null),
        /** The taps that confirm it, and those since taken back, each named by its time. */
        confirmations: taps,
        undone: taps,
        /** How often it was taken out of the plan or put back. */
        removals: z.int().min(0).max(1_000_000).optional(),
        chestPain: chestPainFields.optional(),
    })
    .transform(({ date, status, doneAt, confirmations, removals: counted, chestPain, ...rest }) => {
        const removals = removalsAt(status, counted);
        const done = status === 'done' ? (doneAt ?? rest.dueAt) : null;
        return {
            ...rest,
            date: date ?? rest.dueAt.slice(0, 10),
            // Missed is read from the clock and never stored.
            status: status === 'missed' ? 'scheduled' : status,
            doneAt: done,
            confirmations: done === null ? [] : confirmations.length ? confirmations : [done],
            ...(removals > 0 && { removals }),
            ...(done !== null && chestPain && { chestPain }),
        };
    });

export type OccurrenceFields = z.output<typeof occurrenceFields>;

/** One dose or task on one day, whether a person has acted on it or it is only planned. */
export interface Occurrence extends OccurrenceFields {
    id: string;
    /** When its medicine was stopped or paused, if that was soon after it fell due. */
    withdrawnAt?: string | null;
    /** How to take it, for as long as it is only planned. */
    instructions?: string;
    /** Until when it can be taken late, if it is an open dose of a weekly or rarer medicine. */
    lateUntil?: string;
}

export const UNANSWERED = {
    status: 'scheduled',
    doneAt: null,
    skipReason: null,
    note: null,
    recordId: null,
    confirmations: [],
    undone: [],
} satisfies Partial<Occurrence>;
