import { derivedId } from 'domain/records/derivedId';
import { type Change, recordType } from 'domain/records/registry';
import type { Write } from 'domain/records/writes';

/** Whose history to make up, and how much of it. */
export interface SamplePatient {
    patientId: string;
    professionalId: string;
    zone: string;
    /** Nothing is recorded after this. */
    now: Date;
    today: string;
    /** The history starts this many days before `today`. */
    days: number;
    /** Also takes medicines that are not the same every day. */
    daysDiffer?: boolean;
    /** Seeded, from 0 up to 1. */
    random: () => number;
}

/** An id that is the same each time this patient is made up. */
export function sampleId({ patientId }: SamplePatient, ...parts: (string | number)[]): string {
    return derivedId(patientId, ...parts.map(String));
}

/** A write as if `by` had made it at that time. */
export function sampleChange(
    { patientId }: Pick<SamplePatient, 'patientId'>,
    { type, id, fields }: Write,
    at: Date,
    by = patientId,
): Change {
    const time = at.toISOString();
    const authorship = { createdAt: time, createdBy: by, updatedAt: time, updatedBy: by };
    const record = { ...recordType(type).fields.parse(fields), id, patientId, ...authorship };
    return { type, record };
}
