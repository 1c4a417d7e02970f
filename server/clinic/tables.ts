import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';

import { moment } from 'server/db/columns';

/** One row, about the database itself. */
export const clinic = pgTable('clinic', {
    onlyRow: boolean().primaryKey().default(true),
    /** Changed after a backup is restored, which tells devices to send what they hold. */
    epoch: uuid().notNull().defaultRandom(),
    restoredAt: moment(),
});
