import { z } from 'zod';

import { calendarDate, id, instant, requiredText, text } from 'domain/input/fields';
import { defineRecordType, type Stored, type Version } from 'domain/records/recordType';

import { medicineError } from './errors';
import { regimen } from './regimen';

export const medicineFields = z.object({
    name: requiredText(200, medicineError('name')),
    kind: z.enum(['drug', 'otherTreatment']).default('drug'),
    labelSetId: text(100).nullable().default(null),
    /** What it is for. */
    reason: text(500).default(''),
});

const storedMedicine = medicineFields.extend({
    /** When each of these was last set, if this version left it as it was. */
    unchangedSince: z.object({ name: instant, reason: instant }).partial().optional(),
});

export const REASON_CODES = [
    'advised',
    'side-effects',
    'procedure',
    'not-needed',
    'ran-out',
    'mistake',
    'other',
] as const;

/** One decision about a medicine: the regimen that its author wanted, and the one they saw. */
const regimenFields = z.object({
    medicineId: id,
    /** When it was decided. It moves no dose that was due by then. */
    from: instant,
    regimen,
    replaces: regimen.nullable(),
    /** How many of the medicine's changes its author knew of. Release 1.0.0 did not say. */
    knownChanges: z.int().min(0).optional(),
    /** The change whose schedule was in force, as far as its author knew. */
    basedOn: id.optional(),
    /** Changes that the author had seen although another clock dated them later, oldest first. */
    follows: z.array(id).max(1000).default([]),
    /** A dose that the replaced regimen did not have is planned only if due at or after this. */
    addsFrom: instant,
    /** Doses that the author chose to go without, because the change crowded them. */
    leftOut: z
        .array(z.object({ id, dueAt: instant }))
        .max(100)
        .default([]),
    /** Why it was stopped, paused, cut back or deleted. */
    reasonCode: z.enum(REASON_CODES).optional(),
    /** What its author added to that, in their own words. */
    reason: text(500).default(''),
    renamed: z
        .object({ before: text(200), after: text(200) })
        .nullable()
        .default(null),
    /** An edit of what the medicine is for. */
    purpose: z.object({ before: text(500), after: text(500) }).optional(),
    /** Set on the one change that outlasts a deleted medicine. */
    deletedName: text(200).nullable().default(null),
});

/** The group key of the changes that no longer have a medicine. */
export const DELETIONS = 'deletions';

/** Says that its author has looked at a change, and whether it was then known to be in conflict. */
const checkFields = z.object({ regimenId: id, conflict: z.boolean() });

export const recommendationFields = z.object({
    medicineId: id,
    authorId: id,
    text: requiredText(2000, medicineError('recommendation')),
});

export const MOST_SUPPLY = 1_000_000;

const supplyFields = z.object({
    /** In the unit of the doses. Those taken after `countedAt` are still to be subtracted. */
    count: z
        .number()
        .min(0)
        .max(100 * MOST_SUPPLY),
    countedAt: instant,
    /** The last day on which the pack may be used. */
    expiresOn: calendarDate.nullable().optional(),
});

/** About 450 kB of JPEG, which leaves room for other records in the same sync request. */
export const MOST_PHOTO_CHARACTERS = 600_000;

const photoFields = z.object({
    jpegBase64: z
        .string()
        .max(MOST_PHOTO_CHARACTERS, { error: medicineError('photoTooLarge'), abort: true })
        .regex(/^\/9j\/[A-Za-z\d+/]+={0,2}$/, medicineError('notJpeg')),
});

export type Medicine = Stored<z.output<typeof storedMedicine>>;
export type RegimenChange = Stored<z.output<typeof regimenFields>>;
export type Reason = Partial<Pick<RegimenChange, 'reasonCode' | 'reason'>>;
export type RegimenCheck = Stored<z.output<typeof checkFields>>;
export type Recommendation = Stored<z.output<typeof recommendationFields>>;
export type Supply = Stored<z.output<typeof supplyFields>>;

/** A deletion is final: an edit from a device that had not heard of it must not bring doses back. */
function deletionAmong<Fields>(...versions: Version<Fields>[]): Version<Fields> | undefined {
    return versions.find(({ deleted }) => deleted);
}

export function detailSetAt(medicine: Medicine, detail: 'name' | 'reason'): string {
    return medicine.unchangedSince?.[detail] ?? medicine.updatedAt;
}

/** A new name and an edit of what the medicine is for, made apart, do not undo each other. */
function withNewestDetails(latest: Medicine, other: Medicine): Medicine {
    const newest = (detail: 'name' | 'reason'): Medicine =>
        other[detail] !== latest[detail] && detailSetAt(other, detail) > detailSetAt(latest, detail)
            ? other
            : latest;
    const [named, explained] = [newest('name'), newest('reason')];
    if (named === latest && explained === latest) return latest;
    return {
        ...latest,
        name: named.name,
        labelSetId: named.labelSetId,
        reason: explained.reason,
        unchangedSince: {
            name: detailSetAt(named, 'name'),
            reason: detailSetAt(explained, 'reason'),
        },
    };
}

const EVERYONE = ['patient', 'professional'] as const;

export const medicineRecords = {
    medicines: defineRecordType({
        fields: storedMedicine,
        writers: EVERYONE,
        merge: (existing, incoming, latest) => {
            const other = latest === existing ? incoming : existing;
            if (latest.deleted || other.deleted) return existing.deleted ? existing : incoming;
            return withNewestDetails(latest, other);
        },
    }),
    /** Append-only, so that a medicine's past cannot be rewritten. */
    regimens: defineRecordType({
        fields: regimenFields,
        writers: EVERYONE,
        at: (change) => change.from,
        groupKey: (change) => (change.deletedName ? DELETIONS : change.medicineId),
        merge: (existing, incoming) => deletionAmong(existing, incoming) ?? existing,
    }),
    'regimen-checks': defineRecordType({ fields: checkFields, writers: EVERYONE }),
    recommendations: defineRecordType({
        fields: recommendationFields,
        writers: EVERYONE,
        // The patient owns the folder and may delete one, but only its author may word it.
        mayWrite: (writer, incoming, existing) => {
            if (writer.role === 'patient') return incoming.deleted === true;
            const isOwn = (existing?.createdBy ?? writer.id) === writer.id;
            return isOwn && (incoming.deleted ?? incoming.authorId === writer.id);
        },
        groupKey: (recommendation) => recommendation.medicineId,
    }),
    /** Has its medicine's id. */
    supplies: defineRecordType({ fields: supplyFields, writers: EVERYONE }),
    /** Has its medicine's id. */
    'medicine-photos': defineRecordType({ fields: photoFields, writers: EVERYONE }),
};
