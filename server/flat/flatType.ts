import type { Actor, Stored, Version } from 'domain/records/recordType';
import type { TypeName } from 'domain/records/registry';
import type { Write } from 'domain/records/writes';
import type { Folder } from 'server/records/folder';
import type { PageQuery, RecordPage } from 'server/records/readRecords';
import type { Submission } from 'server/records/validateChange';

/** A plain client's change to one record, with the version that is stored under its id. */
export interface FlatWrite {
    folder: Folder;
    writer: Actor;
    sent: Submission;
    existing: Version | undefined;
}

/** How one type's records in the documented API differ from the stored ones. */
export interface FlatType {
    /** The fields that every client knows. Any other keeps its value when an edit leaves it out. */
    basicFields?: string[];
    /** In place of `readPage`, for a list that holds more than what is stored. */
    list?(folder: Folder, reader: Actor, query: PageQuery): Promise<RecordPage>;
    /** Turns stored records into what a plain client reads. */
    show?(folder: Folder, records: Stored<object>[]): Promise<object[]> | object[];
    /** Records of another type that `show` includes. When one changes, its owner is synced again. */
    part?: { type: TypeName; ownerId(part: Stored<object>): string };
    /** The stored changes that a write stands for. They are stored all or none. */
    write?(write: FlatWrite): Promise<Submission[]>;
    /** The same for a deletion. */
    remove?(write: FlatWrite): Promise<Submission[]>;
    /** The other types that those two look at. */
    reads?: TypeName[];
}

/** Submits what a command in domain/ asks for. */
export function asSubmission({ type, id, fields }: Write, updatedAt: unknown): Submission {
    return { type, record: { ...(fields ?? { deleted: true }), id, updatedAt } };
}
