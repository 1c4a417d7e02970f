import { date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { folderId } from 'server/records/tables';

/** A professional opened a folder on a day. It outlasts their account, and goes with the patient's. */
export const folderReads = pgTable(
    'folder_reads',
    {
        patientId: folderId(),
        /** By the patient's clocks. */
        day: date().notNull(),
        professionalId: uuid().notNull(),
        professionalName: text().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.patientId, table.day, table.professionalId] }),
        index().on(table.professionalId),
    ],
);
