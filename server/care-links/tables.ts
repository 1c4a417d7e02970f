import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from 'server/account/tables';
import { moment } from 'server/db/columns';

/** Whom a professional has invited. It is the same whether or not the address has an account. */
export const sentInvitations = pgTable(
    'sent_invitations',
    {
        professionalId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        email: text().notNull(),
        sentAt: moment().notNull(),
    },
    (table) => [primaryKey({ columns: [table.professionalId, table.email] })],
);
