import { json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import type { Period } from 'domain/medicines/plan';
import { folderId } from 'server/records/tables';

/** Where each medicine's regimens have led. It is worked out again whenever one is written. */
export const latestPeriods = pgTable(
    'latest_periods',
    {
        patientId: folderId(),
        medicineId: uuid().notNull(),
        period: json().$type<Period>().notNull(),
    },
    (table) => [primaryKey({ columns: [table.patientId, table.medicineId] })],
);
