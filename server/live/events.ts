import { escapeLiteral } from 'pg';

import type { ServerFrame } from 'domain/messages/frames';
import type { Queries } from 'server/db/database';

export const CHANNEL = 'mendbeat';

/** An event for the users in `to`, whichever process their sockets are on. */
export type LiveEvent = { to: string[] } & (
    | Extract<ServerFrame, { type: 'folder.changed' | 'patient.changed' | 'link.revoked' }>
    /** By its id, because a message can be longer than a notification. */
    | { type: 'message.new' | 'message.read'; patientId: string; messageId: string }
    | { type: 'sign-in.ended' }
);

/** The statement that publishes an event. */
export function notification(event: LiveEvent): string {
    return `NOTIFY ${CHANNEL}, ${escapeLiteral(JSON.stringify(event))}`;
}

/** In a transaction, the event goes out with the commit or not at all. */
export async function publish(database: Queries, event: LiveEvent): Promise<void> {
    await database.$client.query(notification(event));
}
