import type { InboxThread } from 'domain/patients/patientList';
import type { Database } from 'server/db/database';

const PREVIEW_CHARACTERS = 200;

/** What each patient has written that professional `$1` has yet to read. */
export const UNREAD_BY_PATIENT = `
    SELECT patient_id, count(*)::int, max(at) AS at FROM messages
    WHERE group_key = $1 AND body->>'readAt' IS NULL AND created_by = patient_id GROUP BY patient_id`;

const INBOX = `
    SELECT patient_id AS "patientId", display_name AS "displayName", coalesce(count, 0) AS unread,
        (SELECT body->'birthYear' FROM profiles WHERE patient_id = folders.patient_id) AS "birthYear",
        json_build_object(
            'senderId', latest.created_by,
            'sentAt', latest.body->'sentAt',
            'body', left(latest.body->>'body', ${PREVIEW_CHARACTERS})
        ) AS "lastMessage"
    FROM folders JOIN users ON users.id = patient_id
    CROSS JOIN LATERAL (
        SELECT created_by, at, body FROM messages
        WHERE patient_id = folders.patient_id AND group_key = $1 ORDER BY at DESC LIMIT 1
    ) AS latest
    LEFT JOIN (${UNREAD_BY_PATIENT}) AS unread USING (patient_id)
    WHERE care_team @> ARRAY[$1::uuid]
    ORDER BY count IS NULL, latest.at DESC`;

/** A professional's threads that have a message: those with unread ones first, then the latest. */
export async function readInbox(
    database: Database,
    professionalId: string,
): Promise<InboxThread[]> {
    return (await database.$client.query<InboxThread>(INBOX, [professionalId])).rows;
}
