import { json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import type { Period } from 'domain/medicines/plan';
import { folders } from 'server/records/tables';

/** Where each medicine's regimens have led. It is worked out again whenever one is written. */
export const latestPeriods = pgTable(
    'latest_periods',
    {
        patientId: uuid()
            .notNull()
            .references(() => folders.patientId, { onDelete: 'cascade' }),
        medicineId: uuid().notNull(),
        period: json().$type<Period>().notNull(),
    },
    (table) => [primaryKey({ columns: [table.patientId, table.medicineId] })],
);
