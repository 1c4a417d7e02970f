import { index, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { type Finding, SEVERITIES } from 'domain/patients/alert';
import { users } from 'server/account/tables';
import { moment } from 'server/db/columns';
import { folders } from 'server/records/tables';

export const severity = pgEnum('severity', SEVERITIES);

const patientId = () =>
    uuid()
        .notNull()
        .references(() => folders.patientId, { onDelete: 'cascade' });

/** Kept as records are written, so that the Patient List never reads a patient's history. */
export const alerts = pgTable(
    'alerts',
    {
        patientId: patientId(),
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
        index().using('gin', table.waitingFor),
    ],
);

/** Reviews of missed doses and unread messages. The latest of each kind is the one that counts. */
export const tallyReviews = pgTable(
    'tally_reviews',
    {
        patientId: patientId(),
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
