import { type NotNull, sql } from 'drizzle-orm';
import {
    bigint,
    boolean,
    index,
    integer,
    json,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import type { Tombstone } from 'domain/records/recordType';
import { type RecordOf, TYPE_NAMES, type TypeName } from 'domain/records/registry';
import { users } from 'server/account/tables';
import { moment } from 'server/db/columns';
import type { Phone } from 'server/delivery/phones';

/** The server's time in microseconds, made to rise strictly within one folder. */
const stamp = () => bigint({ mode: 'number' }).notNull();

/** One row for each patient. Every write to their records holds its lock. */
export const folders = pgTable(
    'folders',
    {
        patientId: uuid()
            .primaryKey()
            .references(() => users.id, { onDelete: 'cascade' }),
        /** The professionals with an active link. Kept here, it is read with the lock. */
        careTeam: uuid().array().notNull().default([]),
        /** Of the latest write. */
        stamp: stamp().default(0),
        /** Of the care team's latest change to the plan. */
        planStamp: stamp().default(0),
        /** Every change up to this has reached the patient: see `server/delivery/phones.ts`. */
        pulledUntil: stamp().default(0),
        phones: jsonb().$type<Phone[]>().notNull().default([]),
        /** An app of the patient's cannot sync until it is updated. */
        appOutdated: boolean().notNull().default(false),
        lastSyncAt: moment(),
        /** Since when a change to the plan, or an outdated phone, has had no mail about it. */
        unmailedChangeAt: moment(),
        /** The size of all its records. */
        bytes: bigint({ mode: 'number' }).notNull().default(0),
    },
    (table) => [index().using('gin', table.careTeam)],
);

/** The column by which a row belongs to a patient's folder, and is deleted with it. */
export function folderId(): NotNull<ReturnType<typeof uuid<''>>> {
    return uuid()
        .notNull()
        .references(() => folders.patientId, { onDelete: 'cascade' });
}

function defineTable<Name extends TypeName>(type: Name) {
    return pgTable(
        type.replaceAll('-', '_'),
        {
            patientId: folderId(),
            id: uuid().notNull(),
            stamp: stamp(),
            createdAt: moment().notNull(),
            createdBy: uuid().notNull(),
            updatedAt: moment().notNull(),
            updatedBy: uuid().notNull(),
            deleted: boolean().notNull(),
            at: moment(),
            groupKey: text(),
            privateTo: uuid(),
            /** A digest of the last write that was stored otherwise than sent, to know its repeat. */
            alteredFrom: text(),
            /** Of the body, so that a page can be measured without reading it. */
            bytes: integer().notNull(),
            /** The whole record. `json` keeps it as text, which a pull passes straight on. */
            body: json().$type<RecordOf<Name> | Tombstone>().notNull(),
        },
        (table) => [
            primaryKey({ columns: [table.patientId, table.id] }),
            index().on(table.patientId, table.stamp),
            index().on(table.patientId, table.at),
            ...(type === 'messages'
                ? [
                      index('unread_messages')
                          .on(table.groupKey, table.patientId)
                          .where(sql`${table.body}->>'readAt' IS NULL`),
                  ]
                : []),
        ],
    );
}

export type RecordTable<Name extends TypeName = TypeName> = ReturnType<typeof defineTable<Name>>;

export const recordTables = Object.fromEntries(
    TYPE_NAMES.map((type) => [type, defineTable(type)]),
) as { [Name in TypeName]: RecordTable<Name> };

/** For code that works on any type. */
export function tableOf(type: TypeName): RecordTable {
    return recordTables[type];
}
