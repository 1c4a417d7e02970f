import type { Command } from 'commander';

import type { Actor, Stored, Version } from 'domain/records/recordType';
import type { Change, TypeName } from 'domain/records/registry';

import type { DataContext, ServerContext } from './context';
import type { Api } from './http/api';
import type { Folder, LockedFolder } from './records/folder';
import type { PageQuery, RecordFilter, RecordPage } from './records/readRecords';

/** A change as it was stored, with the version that it replaced. */
export interface StoredChange extends Change {
    existing: Version | undefined;
}

/** A change as it arrived. Nothing in it has been checked. */
export interface Submission {
    type: string;
    record: { id: string; [field: string]: unknown };
    restored?: boolean;
}

type Translation = (
    folder: LockedFolder,
    sent: Submission['record'],
    writer: Actor,
) => Promise<Submission[]>;

/** Where the server treats one record type differently from the rest. */
export interface TypeRules {
    /** In place of `readPage`, for a list that holds more than what is stored. */
    page?(folder: Folder, reader: Actor, query: PageQuery): Promise<RecordPage>;
    /** Turns stored records into what `GET` and the reply to a `PUT` show. */
    get?(
        folder: Folder,
        records: Stored<object>[],
        filter: RecordFilter,
    ): Promise<object[]> | object[];
    /** Records of another type that `get` shows as part of this one. */
    part?: { type: TypeName; wholeId(part: Stored<object>): string };
    /** Turns the body of a `PUT` into changes, which are checked and stored all or none. */
    put?: Translation;
    /** The same for a `DELETE`, given the tombstone that it would leave. */
    remove?: Translation;
    /** Further changes that a valid and permitted one asks for, whether it was put or synced. */
    implies?(folder: LockedFolder, sent: Submission['record']): Promise<Submission[]>;
    /** Sets what only the server knows on a valid and permitted write, or throws a `Refusal`. */
    accept?(folder: LockedFolder, record: Stored<object>, existing: Version | undefined): Version;
}

/** What one area of the product adds to the server. */
export interface ServerModule {
    /**
     * Paths are under `/api`. A route needs a sign-in, and one with `:patientId` needs access to
     * that folder; see `http/guard.ts`.
     */
    routes?(api: Api, context: ServerContext): Promise<void> | void;
    /** Subcommands of `npm run admin`. */
    commands?(program: Command, context: DataContext): void;
    /** Runs in the transaction of every folder write, once its rows are stored. */
    afterWrite?(folder: LockedFolder, changes: StoredChange[]): Promise<void>;
    /** Runs at the start and every quarter of an hour, in each server process. */
    job?(context: DataContext): Promise<void>;
    types?: Partial<Record<TypeName, TypeRules>>;
}

export function rulesFor(modules: ServerModule[], type: TypeName): TypeRules {
    return modules.find(({ types }) => types?.[type])?.types?.[type] ?? {};
}
