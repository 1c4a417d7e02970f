import { eq, sql } from 'drizzle-orm';

import { careTeamAfter } from 'domain/care-links/careTeam';
import { mayRead } from 'domain/records/access';
import { keyOf } from 'domain/records/keyOf';
import type { Change, TypeName } from 'domain/records/registry';
import { prepared } from 'server/db/database';
import { type LiveEvent, notification } from 'server/live/events';

import type { LockedFolder } from './folder';
import { readExisting, type Row, rowOf, writeRows } from './rows';
import { folders } from './tables';

const NOT_THE_PLAN: TypeName[] = [
    'messages',
    'care-links',
    'regimen-checks',
    'medicine-reviews',
    'walk-tests',
];

function changesPlan({ type, record }: Change): boolean {
    return record.updatedBy !== record.patientId && !NOT_THE_PLAN.includes(type);
}

/** The wait for a mail starts with a change to the plan, unless an earlier one is waiting already. */
const unmailedChangeAt = sql`CASE
    WHEN ${sql.placeholder('planStamp')}::bigint = 0 THEN ${folders.unmailedChangeAt}
    WHEN ${folders.planStamp} > ${folders.pulledUntil}
        THEN coalesce(${folders.unmailedChangeAt}, ${sql.placeholder('now')})
    ELSE ${sql.placeholder('now')} END`;

const advanceQuery = prepared((database) =>
    database
        .update(folders)
        .set({
            careTeam: sql`${sql.placeholder('careTeam')}`,
            stamp: sql`${sql.placeholder('stamp')}`,
            bytes: sql`${sql.placeholder('bytes')}`,
            unmailedChangeAt,
            planStamp: sql`greatest(${folders.planStamp}, ${sql.placeholder('planStamp')})`,
        })
        .where(eq(folders.patientId, sql.placeholder('patientId')))
        .prepare('advance_folder'),
);

/** A professional is not even told that a thread of someone else's has changed. */
function folderChanged({ patientId, careTeam }: LockedFolder, changes: Change[]): LiveEvent {
    const readers = careTeam.filter((id) =>
        changes.some((change) => mayRead({ id, role: 'professional' }, change)),
    );
    return { type: 'folder.changed', patientId, to: [patientId, ...readers] };
}

/** Where every write ends: stamps the rows, stores them, runs the modules' hooks and tells devices. */
export async function storeRows(
    folder: LockedFolder,
    rows: Row[],
    existing: Map<string, Row>,
): Promise<void> {
    if (!rows.length) return;
    const first = Math.max(folder.now.getTime() * 1000, folder.stamp + 1);
    const stored = rows.map((row, place) => ({
        stamp: first + place,
        existing: existing.get(keyOf(row))?.record,
        ...row,
    }));
    folder.stamp = first + rows.length - 1;
    for (const row of rows) folder.bytes += row.bytes - (existing.get(keyOf(row))?.bytes ?? 0);
    folder.careTeam = careTeamAfter(folder.careTeam, stored);
    // Commits that notify wait for the disk one at a time, so this commonest event follows its own.
    folder.afterCommit.push(notification(folderChanged(folder, stored)));

    const planStamp = stored.findLast(changesPlan)?.stamp ?? 0;
    await Promise.all([
        writeRows(folder, stored),
        advanceQuery(folder.database).execute({ ...folder, planStamp }),
    ]);
    for (const module of folder.modules) await module.afterWrite?.(folder, stored);
}

/** Stores the server's own changes just as they are, authors and times included. */
export async function storeChanges(folder: LockedFolder, changes: Change[]): Promise<void> {
    const lastOfEach = new Map(changes.map((change) => [keyOf(change), rowOf(change)]));
    await storeRows(folder, [...lastOfEach.values()], await readExisting(folder, changes));
}
