import { eq, sql } from 'drizzle-orm';

import { MINUTE } from 'domain/time/units';
import { publish } from 'server/live/events';
import type { Folder } from 'server/records/folder';
import { folders } from 'server/records/tables';

/**
 * Notes that a patient's device has synced, and that it holds everything up to `since`. Most syncs
 * would tell the care team nothing new, and write nothing.
 */
export async function noteProgress(
    { database, now }: Folder,
    folder: typeof folders.$inferSelect,
    since: number,
): Promise<void> {
    const { patientId, careTeam, stamp, planStamp, pulledUntil, lastSyncAt } = folder;
    const planArrived = pulledUntil < planStamp && planStamp <= since;
    const justNoted = lastSyncAt && Math.abs(now.getTime() - lastSyncAt.getTime()) < MINUTE;
    if (justNoted && !planArrived) return;

    const reached = sql`greatest(${folders.pulledUntil}, ${Math.min(since, stamp)})`;
    await database
        .update(folders)
        .set({ lastSyncAt: now, pulledUntil: reached })
        .where(eq(folders.patientId, patientId));
    if (planArrived) await publish(database, { type: 'folder.changed', patientId, to: careTeam });
}
