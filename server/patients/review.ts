import { and, eq, inArray, sql } from 'drizzle-orm';
import { validate as isUuid } from 'uuid';

import type { ReviewRequest } from 'domain/patients/patientList';
import { MINUTE } from 'domain/time/units';
import { invalid } from 'server/http/refusal';
import type { Folder } from 'server/records/folder';

import { alerts, MOST_WAITING, tallyReviews } from './tables';

/** Without `ids`, it is for every alert of the patient's. */
export async function setWaiting(
    { database, patientId }: Folder,
    professionalId: string,
    waiting: boolean,
    ids?: string[],
): Promise<void> {
    const others = sql`array_remove(${alerts.waitingFor}, ${professionalId})`;
    const added = sql`(array_append(${others}, ${professionalId}))[:${MOST_WAITING}]`;
    await database
        .update(alerts)
        .set({ waitingFor: waiting ? added : others })
        .where(and(eq(alerts.patientId, patientId), ids && inArray(alerts.id, ids)));
}

/** Marks alerts as reviewed, or as not reviewed after all, for this professional alone. */
export async function review(
    folder: Folder,
    professionalId: string,
    { alerts: seen, reviewed }: ReviewRequest,
): Promise<void> {
    const { database, patientId, now } = folder;
    const ids = seen.map(({ id }) => id).filter((id) => isUuid(id));
    await setWaiting(folder, professionalId, !reviewed, ids);

    for (const { id: kind, at } of seen.filter(({ id }) => !isUuid(id))) {
        // It would hide what has yet to happen. The minute allows for the clocks of two servers.
        if (Date.parse(at) > now.getTime() + MINUTE) throw invalid('at', 'This is in the future');
        const row = { patientId, professionalId, kind, until: new Date(at) };
        const isRow = sql`(patient_id, professional_id, kind, until) = ${[patientId, professionalId, kind, at]}`;
        await (reviewed
            ? database.insert(tallyReviews).values(row).onConflictDoNothing()
            : database.delete(tallyReviews).where(isRow));
    }
}
