import type { z } from 'zod';

export type Role = 'patient' | 'professional';

/** Whoever is reading or writing a folder: its patient, or a professional with an active link. */
export interface Actor {
    id: string;
    role: Role;
}

/** What every record carries beside its own fields. */
export interface Envelope {
    id: string;
    patientId: string;
    createdAt: string;
    createdBy: string;
    updatedAt: string;
    updatedBy: string;
}

export type Stored<Fields> = Fields & Envelope & { deleted?: undefined };

/** The marker that a deleted record leaves, so that absence never has to mean "deleted". */
export interface Tombstone extends Envelope {
    deleted: true;
}

export type Version<Fields = object> = Stored<Fields> | Tombstone;

/** One declaration from which the store, sync, tables and routes all work. */
export interface RecordType<Fields = object> {
    fields: z.ZodType<Fields>;
    /** Who may create, change and delete it. With nobody listed, only the server does. */
    writers: readonly Role[];
    /** A further test of one write, such as "only its author". */
    mayWrite?(
        writer: Actor,
        incoming: Version<Fields>,
        existing: Version<Fields> | undefined,
    ): boolean;
    /** The one professional who may see it. Otherwise every linked professional may. */
    privateTo?(record: Stored<Fields>): string;
    /** The instant that lists and the timeline order it by. Otherwise `createdAt`. */
    at?(record: Stored<Fields>): string;
    /** What lists can narrow it to, such as its kind or its medicine. */
    groupKey?(record: Stored<Fields>): string;
    /**
     * Departs from "the last write wins". `latest` is whichever of the two that rule would keep.
     * Return `existing` itself to change nothing.
     */
    merge?(
        existing: Version<Fields>,
        incoming: Version<Fields>,
        latest: Version<Fields>,
    ): Version<Fields>;
}

export function defineRecordType<Schema extends z.ZodType<object>>(
    type: { fields: Schema } & Omit<RecordType<z.output<Schema>>, 'fields'>,
): typeof type {
    return type;
}
