import { isNotNull } from 'drizzle-orm';
import { date, index, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import type { Occurrence } from 'domain/agenda/occurrence';
import { moment } from 'server/db/columns';
import { folderId } from 'server/records/tables';

/** What is planned and has no log entry. It is generated, and never sent to a device as a change. */
export const openOccurrences = pgTable(
    'open_occurrences',
    {
        patientId: folderId(),
        id: uuid().notNull(),
        taskId: uuid().notNull(),
        date: date().notNull(),
        dueAt: moment().notNull(),
        /** From when a dose counts as missed: never before the server could have known of it. */
        missedAt: moment(),
        body: jsonb().$type<Occurrence>().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.patientId, table.id] }),
        index('missed_doses')
            .on(table.patientId, table.missedAt, table.date)
            .where(isNotNull(table.missedAt)),
    ],
);

/** When each patient's occurrences were last generated ahead. */
export const agendaRolls = pgTable(
    'agenda_rolls',
    { patientId: folderId().primaryKey(), rolledAt: moment().notNull() },
    (table) => [index().on(table.rolledAt)],
);
