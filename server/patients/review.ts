import { and, eq, type SQL, sql } from 'drizzle-orm';

import { UNREAD_MESSAGES } from 'domain/patients/alert';
import type { ReviewRequest } from 'domain/patients/patientList';
import { MINUTE } from 'domain/time/units';
import { invalid } from 'server/http/refusal';
import type { Folder, LockedFolder } from 'server/records/folder';

import { tellCareTeam } from './keepAlerts';
import { alerts, MOST_WAITING, tallyReviews } from './tables';

/** Without `which`, it is for every alert of the patient's. */
export async function setReviewed(
    { database, patientId, now }: Folder,
    professionalId: string,
    reviewed: boolean,
    which?: SQL,
): Promise<void> {
    const others = sql`array_remove(${alerts.waitingFor}, ${professionalId})`;
    const theirReviews = sql`jsonb_path_query_array(
        ${alerts.reviews}, '$[*] ? (@.professionalId != $own)', ${JSON.stringify({ own: professionalId })})`;
    const own = JSON.stringify([{ professionalId, at: now }]);
    const change = reviewed
        ? { waitingFor: others, reviews: sql`${theirReviews} || ${own}::jsonb` }
        : {
              waitingFor: sql`(array_append(${others}, ${professionalId}))[:${MOST_WAITING}]`,
              reviews: theirReviews,
          };
    await database
        .update(alerts)
        .set(change)
        .where(and(eq(alerts.patientId, patientId), which));
}

async function reviewMessages(
    { database, patientId, now }: Folder,
    professionalId: string,
    reviewed: boolean,
    until: string,
): Promise<void> {
    // It would hide what has yet to happen. The minute allows for the clocks of two servers.
    if (Date.parse(until) > now.getTime() + MINUTE) throw invalid('at', 'This is in the future');
    const kind = UNREAD_MESSAGES;
    const row = { patientId, professionalId, kind, until: new Date(until), reviewedAt: now };
    const isRow = sql`(patient_id, professional_id, kind, until) = ${[patientId, professionalId, kind, until]}`;
    await (reviewed
        ? database.insert(tallyReviews).values(row).onConflictDoNothing()
        : database.delete(tallyReviews).where(isRow));
}

/** Marks alerts as reviewed, or as not reviewed after all, for this professional alone. */
export async function review(
    folder: LockedFolder,
    professionalId: string,
    { alerts: seen, reviewed }: ReviewRequest,
): Promise<void> {
    const stored = JSON.stringify(seen.filter(({ id }) => id !== UNREAD_MESSAGES));
    const hasNothingNew = sql`coalesce(alerts.revision <= seen.revision, alerts.at <= seen.at)`;
    const asSeen = sql`EXISTS (
        SELECT FROM json_to_recordset(${stored}) AS seen (id uuid, at timestamptz, revision int)
        WHERE seen.id = alerts.id AND (${!reviewed} OR ${hasNothingNew}))`;
    await setReviewed(folder, professionalId, reviewed, asSeen);

    const messages = seen.find(({ id }) => id === UNREAD_MESSAGES);
    if (messages) await reviewMessages(folder, professionalId, reviewed, messages.at);
    tellCareTeam(folder);
}
