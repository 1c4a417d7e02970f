import { sql } from 'drizzle-orm';
import {
    index,
    integer,
    jsonb,
    pgEnum,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import type { Finding, Retraction, Review } from 'domain/patients/alert';
import type { KeptAlert } from 'domain/patients/reconcile';
import { SEVERITIES } from 'domain/safety/detection';
import { users } from 'server/account/tables';
import { moment } from 'server/db/columns';
import { folderId } from 'server/records/tables';

export const severity = pgEnum('severity', SEVERITIES);

/** As many as fit in an index entry, which is three times a full care team. */
export const MOST_WAITING = 150;

/** True of an urgent alert that nobody has reviewed. */
export const UNREVIEWED_URGENT = sql`severity = 'urgent' AND reviews = '[]'`;

/** Each row is a `KeptAlert`. With them, the Patient List never reads a patient's history. */
export const alerts = pgTable(
    'alerts',
    {
        patientId: folderId(),
        id: uuid().notNull(),
        topic: text().notNull(),
        recordId: uuid().notNull(),
        kind: text().notNull(),
        severity: severity().notNull(),
        since: moment().notNull(),
        at: moment().notNull(),
        evidence: text().array().notNull(),
        finding: jsonb().$type<Finding>().notNull(),
        revision: integer().notNull().default(1),
        raisedAt: moment(),
        retracted: text().$type<Retraction>(),
        reviews: jsonb().$type<Review[]>().notNull().default([]),
        overtaken: jsonb().$type<KeptAlert['overtaken']>().notNull().default([]),
        /** The professionals who have yet to review it. Only an active link lets one see it. */
        waitingFor: uuid().array().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.patientId, table.id] }),
        index('alerts_by_topic').on(table.patientId, table.topic, table.at),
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
        index('unreviewed_urgent_alerts').on(table.raisedAt).where(UNREVIEWED_URGENT),
    ],
);

/** How far each patient has been checked for what follows from the clock, and not from a write. */
export const alertChecks = pgTable('alert_checks', {
    patientId: folderId().primaryKey(),
    checkedAt: moment().notNull(),
    /** The patient's last sync, as it was known then. */
    syncedAt: moment(),
});

/** Reviews of unread messages. A professional's latest is the one that counts. */
export const tallyReviews = pgTable(
    'tally_reviews',
    {
        patientId: folderId(),
        professionalId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        kind: text().notNull(),
        until: moment().notNull(),
        reviewedAt: moment(),
    },
    (table) => [
        primaryKey({ columns: [table.patientId, table.professionalId, table.kind, table.until] }),
    ],
);
