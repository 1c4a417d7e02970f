import { eq } from 'drizzle-orm';

import { historyAfter } from 'domain/care-links/history';
import type { CareLink } from 'domain/care-links/records';
import { derivedId } from 'domain/records/derivedId';
import type { DataContext } from 'server/context';
import { publish } from 'server/live/events';
import { type LockedFolder, withFolder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';
import { storeChanges } from 'server/records/storeRows';
import { recordTables } from 'server/records/tables';

type Revision = Partial<Pick<CareLink, 'status' | 'professionalName'>>;

export async function findLink(
    folder: LockedFolder,
    professionalId: string,
): Promise<CareLink | undefined> {
    return (await readRecords(folder, 'care-links', { groupKey: professionalId }))[0];
}

/** A patient and a professional have one link, whose status changes. */
export async function saveLink(
    folder: LockedFolder,
    professionalId: string,
    revision: Revision,
    by: string,
): Promise<CareLink> {
    const { patientId } = folder;
    const now = folder.now.toISOString();
    const existing = await findLink(folder, professionalId);
    const link: CareLink = {
        professionalId,
        professionalName: '',
        status: 'pending',
        grantedAt: null,
        id: derivedId('care-link', patientId, professionalId),
        patientId,
        createdAt: now,
        createdBy: by,
        ...existing,
        ...revision,
        updatedAt: now,
        updatedBy: by,
    };
    if (link.status === existing?.status && link.professionalName === existing.professionalName)
        return existing;
    if (link.status === 'active' && existing?.status !== 'active') link.grantedAt = now;
    link.history = historyAfter(existing, link.status, now);
    await storeChanges(folder, [{ type: 'care-links', record: link }]);
    if (existing?.status === 'active' && link.status !== 'active') {
        await announceRevoked(folder, professionalId);
    }
    return link;
}

/** Changes a professional's link in every folder that has one. */
export async function reviseLinksOf(
    context: DataContext,
    professionalId: string,
    revision: Revision,
): Promise<void> {
    const table = recordTables['care-links'];
    const links = await context.database
        .select({ patientId: table.patientId })
        .from(table)
        .where(eq(table.groupKey, professionalId));
    for (const { patientId } of links) {
        await withFolder(context, patientId, (folder) =>
            saveLink(folder, professionalId, revision, professionalId),
        );
    }
}

export function announceRevoked(
    { database, patientId }: LockedFolder,
    professionalId: string,
): Promise<void> {
    const to = [patientId, professionalId];
    return publish(database, { type: 'link.revoked', patientId, professionalId, to });
}
