import { dequal } from 'dequal';
import { and, eq, sql } from 'drizzle-orm';

import { MINUTE } from 'domain/time/units';
import type { Queries } from 'server/db/database';
import { publish } from 'server/live/events';
import type { Folder } from 'server/records/folder';
import { folders } from 'server/records/tables';

import { type Delivered, deliveredAfter, type DeviceReport } from './phones';

type FolderRow = typeof folders.$inferSelect;

function shownToCareTeam({ pulledUntil, appOutdated }: Delivered, planStamp: number): boolean[] {
    return [pulledUntil < planStamp, appOutdated];
}

/** What is worth a write: whether each phone has the plan, and the day on which it was last seen. */
function phoneStates({ phones }: Delivered, planStamp: number): string[] {
    const states = phones.map(({ id, signInId, plannedUntil, outdated, seenAt }) =>
        [id, signInId, plannedUntil < planStamp, outdated, seenAt.slice(0, 10)].join(),
    );
    return states.sort();
}

const hasOutdatedPhone = ({ phones }: Delivered): boolean => phones.some((one) => one.outdated);

/** The time of a patient's sync is written at most once a minute. */
export function isJustNoted({ lastSyncAt }: FolderRow, now: Date): boolean {
    return lastSyncAt !== null && Math.abs(now.getTime() - lastSyncAt.getTime()) < MINUTE;
}

/** Notes how far a patient's device has got. Most syncs show nothing new, and write nothing. */
export async function noteProgress(
    folder: Folder,
    row: FolderRow,
    report: DeviceReport,
): Promise<void> {
    const { database, patientId, now } = folder;
    const after = deliveredAfter(row, report, now);
    const differs = (view: typeof shownToCareTeam | typeof phoneStates): boolean =>
        !dequal(view(row, row.planStamp), view(after, row.planStamp));

    // An outdated app holds its writes back, so it has not synced.
    const lastSyncAt = isJustNoted(row, now) || report.outdated ? undefined : now;
    if (!lastSyncAt && !differs(shownToCareTeam) && !differs(phoneStates)) return;

    const isFolder = eq(folders.patientId, patientId);
    const pulledUntil = sql`greatest(${folders.pulledUntil}, ${after.pulledUntil})`;
    // A phone of release 1.0.0 cannot tell its patient to update, so a mail has to.
    const unmailedChangeAt =
        hasOutdatedPhone(after) && !hasOutdatedPhone(row)
            ? (row.unmailedChangeAt ?? now)
            : undefined;
    const { rowCount } = await database
        .update(folders)
        .set({ ...after, pulledUntil, lastSyncAt, unmailedChangeAt })
        .where(and(isFolder, eq(folders.phones, row.phones)));
    if (!rowCount) {
        // Another of the patient's devices has reported since `row` was read.
        const [fresh] = await database.select().from(folders).where(isFolder);
        return fresh && noteProgress(folder, fresh, report);
    }
    if (differs(shownToCareTeam)) {
        await publish(database, { type: 'folder.changed', patientId, to: row.careTeam });
    }
}

/** Signing out cancels a phone's reminders, so no change has to reach it any more. */
export async function forgetPhone(
    database: Queries,
    patientId: string,
    signInId: string,
): Promise<void> {
    const others = sql`jsonb_path_query_array(
        ${folders.phones}, '$[*] ? (@.signInId != $signInId)', ${JSON.stringify({ signInId })})`;
    await database.update(folders).set({ phones: others }).where(eq(folders.patientId, patientId));
}
