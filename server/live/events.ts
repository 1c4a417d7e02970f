import { type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { ServerFrame } from 'domain/messages/frames';
import type { Queries } from 'server/db/database';

export const CHANNEL = 'mendbeat';

/** News for the users in `to`, whichever process their sockets are on. */
export type LiveEvent = { to: string[] } & (
    | Extract<ServerFrame, { type: 'folder.changed' | 'link.revoked' }>
    /** By its id, because a message can be longer than a notification. */
    | { type: 'message.new' | 'message.read'; patientId: string; messageId: string }
    | { type: 'sign-in.ended' }
);

/** Publishes a `LiveEvent`, given as JSON, from within another statement. */
export function notification(event: string | Placeholder): SQL {
    return sql`pg_notify(${CHANNEL}, ${event})`;
}

/** In a transaction, the event goes out with the commit or not at all. */
export async function publish(database: Queries, event: LiveEvent): Promise<void> {
    await database.execute(sql`SELECT ${notification(JSON.stringify(event))}`);
}
