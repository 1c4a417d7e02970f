import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { type Finding, SEVERITIES } from 'domain/patients/alert';
import { users } from 'server/account/tables';
import { moment } from 'server/db/columns';
import { folderId } from 'server/records/tables';

export const severity = pgEnum('severity', SEVERITIES);

/** As many as fit in an index entry, which is three times a full care team. */
export const MOST_WAITING = 150;

/** Kept as records are written, so that the Patient List never reads a patient's history. */
export const alerts = pgTable(
    'alerts',
    {
        patientId: folderId(),
        id: uuid().notNull(),
        recordId: uuid().notNull(),
        kind: text().notNull(),
        severity: severity().notNull(),
        at: moment().notNull(),
        finding: jsonb().$type<Finding>().notNull(),
        /** The professionals who have yet to review it. Only an active link lets one see it. */
        waitingFor: uuid().array().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.patientId, table.id] }),
        // It holds all that counting a patient's alerts needs.
        index('open_alerts')
            .on(
                table.patientId,
                table.kind,
                table.severity,
                table.at.desc().nullsFirst(),
                table.waitingFor,
            )
            .where(sql`${table.waitingFor} <> '{}'`),
    ],
);

/** Reviews of missed doses and unread messages. The latest of each kind is the one that counts. */
export const tallyReviews = pgTable(
    'tally_reviews',
    {
        patientId: folderId(),
        professionalId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        kind: text().notNull(),
        until: moment().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.patientId, table.professionalId, table.kind, table.until] }),
    ],
);
