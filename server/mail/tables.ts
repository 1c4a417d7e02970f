import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { users } from 'server/account/tables';
import { moment } from 'server/db/columns';
import { folderId } from 'server/records/tables';

/** A professional has been mailed about the urgent alerts that a patient had raised by `until`. */
export const alertMails = pgTable(
    'alert_mails',
    {
        professionalId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        patientId: folderId(),
        until: moment().notNull(),
    },
    (table) => [primaryKey({ columns: [table.patientId, table.professionalId] })],
);
