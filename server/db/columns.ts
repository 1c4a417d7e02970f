import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** An instant. None has a default, because the time comes from the server's clock and never SQL's. */
export function moment(): PgTimestampBuilderInitial<''> {
    return timestamp({ withTimezone: true, mode: 'date' });
}
