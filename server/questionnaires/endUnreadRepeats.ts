import type { CareLink } from 'domain/care-links/records';
import { hasOpened } from 'domain/questionnaires/status';
import type { Change } from 'domain/records/registry';
import { localDate } from 'domain/time/zone';
import type { LockedFolder } from 'server/records/folder';
import { readPatientZone, readRecords } from 'server/records/readRecords';
import { storeChanges } from 'server/records/storeRows';

/** A restore also empties the care team, but only until the patient confirms each link. */
function isRevocation({ type, record }: Change): boolean {
    return type === 'care-links' && (record as CareLink).status === 'revoked';
}

/**
 * Withdraws the later weeks of every repeat when the last professional leaves. The patient would
 * otherwise go on reporting symptoms that nobody reads, with nobody able to stop the questions.
 */
export async function endUnreadRepeats(folder: LockedFolder, changes: Change[]): Promise<void> {
    if (folder.careTeam.length || !changes.some(isRevocation)) return;
    const today = localDate(folder.now, await readPatientZone(folder));
    const assignments = await readRecords(folder, 'assignments', { from: today });
    const withdrawal = {
        deleted: true,
        updatedAt: folder.now.toISOString(),
        updatedBy: folder.patientId,
    } as const;
    await storeChanges(
        folder,
        assignments
            .filter((assignment) => !hasOpened(assignment, today))
            .map(({ id, patientId, createdAt, createdBy }) => ({
                type: 'assignments',
                record: { id, patientId, createdAt, createdBy, ...withdrawal },
            })),
    );
}
