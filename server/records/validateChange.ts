import { z } from 'zod';

import { id, instant } from 'domain/input/fields';
import { mayWrite } from 'domain/records/access';
import type { Actor, Envelope, Version } from 'domain/records/recordType';
import { type Entry, recordType, TYPE_NAMES } from 'domain/records/registry';
import { resolveConflict } from 'domain/records/resolveConflict';
import { type Address, checkWrite } from 'domain/records/writeRules';
import { invalid, notAllowed, parse } from 'server/http/refusal';
import { LIFETIMES } from 'server/limits';

import type { LockedFolder } from './folder';
import type { Charge } from './quota';

export interface Writer extends Actor {
    /** When the database was last restored from a backup. */
    restoredAt: Date | null;
}

/** A change in the stored format, as it arrived. Nothing in it has been checked. */
export interface Submission {
    type: string;
    record: { id: string; [field: string]: unknown };
    restored?: boolean;
    /** What the client sent, if `record` was made from that. A repeat is known by it. */
    original?: object;
}

/** Who is writing where. `find` also sees what the same request has written so far. */
export interface Writing {
    folder: LockedFolder;
    writer: Writer;
    find: (address: Address) => Version | undefined;
    charge: Charge;
}

/** What a writer may say beside a record's own fields. The server has the last word on each. */
const claimedEnvelope = z.compile(
    z.object({
        id,
        patientId: id.optional(),
        createdAt: instant.optional(),
        updatedAt: instant,
        deleted: z.boolean().optional(),
    }),
);

const claimedAuthors = z.object({ createdBy: id, updatedBy: id });

const fieldsOf = new Map(TYPE_NAMES.map((type) => [type, z.compile(recordType(type).fields)]));

const earlier = (one: string, other: string): string => (one < other ? one : other);

/** A wrong clock must not win every later conflict, yet an edit has to outrank what it edits. */
function capped(claimed: string, now: Date, existing: Version | undefined): string {
    const latest = Math.max(now.getTime(), existing ? Date.parse(existing.updatedAt) + 1 : 0);
    return Date.parse(claimed) > latest ? new Date(latest).toISOString() : claimed;
}

/**
 * After a restore, the patient's device is the only witness to what the care team wrote since the
 * backup. Its word on authors is taken for that, and for nothing written afterwards.
 */
export function isRestored(
    { writer, folder: { now } }: Writing,
    { type, restored = false }: Submission & Address,
    updatedAt: string,
): boolean {
    const restoredAt = writer.restoredAt?.getTime() ?? -Infinity;
    return (
        restored &&
        writer.role === 'patient' &&
        recordType(type).writers.length > 0 &&
        Date.parse(updatedAt) <= restoredAt &&
        now.getTime() < restoredAt + LIFETIMES.resendAfterRestore
    );
}

/** The version to keep once a submitted change has met the `existing` one. Throws a `Refusal`. */
export function validateChange(
    writing: Writing,
    submission: Submission & Address,
    existing: Version | undefined,
): Version {
    const { folder, writer, find } = writing;
    const { patientId, now, modules } = folder;
    const { type, record: sent } = submission;
    const claimed = parse(claimedEnvelope, sent);
    if ((claimed.patientId ?? patientId) !== patientId) {
        throw invalid('patientId', 'This record belongs to another patient’s folder');
    }

    const restored = isRestored(writing, submission, claimed.updatedAt);
    if (!restored && !recordType(type).writers.includes(writer.role)) throw notAllowed();

    const authors = restored ? parse(claimedAuthors, sent) : undefined;
    const updatedAt = capped(claimed.updatedAt, now, existing);
    const envelope: Envelope = {
        id: claimed.id,
        patientId,
        createdAt: existing?.createdAt ?? earlier(claimed.createdAt ?? updatedAt, updatedAt),
        createdBy: existing?.createdBy ?? authors?.createdBy ?? writer.id,
        updatedAt,
        updatedBy: authors?.updatedBy ?? writer.id,
    };
    let record: Version = claimed.deleted
        ? { ...envelope, deleted: true }
        : { ...parse(fieldsOf.get(type)!, sent), ...envelope };
    if (restored) return resolveConflict({ type, record }, existing);

    if (!mayWrite(writer, { type, record }, existing)) throw notAllowed();
    if (!record.deleted) {
        const violation = checkWrite({ type, record } as Entry, { now, find });
        if (violation) throw invalid(violation.field, violation.error);
        for (const module of modules) {
            record = module.beforeWrite?.(folder, { type, record, existing }) ?? record;
        }
    }
    return resolveConflict({ type, record }, existing);
}
