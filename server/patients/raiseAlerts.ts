import type { CareLink } from 'domain/care-links/records';
import type { Finding } from 'domain/patients/alert';
import { findingsIn } from 'domain/patients/findings';
import { derivedId } from 'domain/records/derivedId';
import type { Version } from 'domain/records/recordType';
import { type Entry, indexOf, type TypeName } from 'domain/records/registry';
import type { LockedFolder, StoredChange } from 'server/records/folder';

import { medicineAlerts } from './medicineAlerts';
import { type RecordAlerts, replaceAlerts } from './replaceAlerts';
import { setWaiting } from './review';

function findingsInVersion(type: TypeName, record: Version | undefined): Finding[] {
    return !record || record.deleted ? [] : findingsIn({ type, record } as Entry);
}

/** A corrected reading is a new alert. A note added to a session leaves its alerts as reviewed. */
function recordAlerts(change: StoredChange): RecordAlerts[] {
    const { type, record, existing } = change;
    const findings = findingsInVersion(type, record);
    if (!findings.length && !findingsInVersion(type, existing).length) return [];

    const at = indexOf(change).at ?? record.updatedAt;
    const idOf = (finding: Finding): string => derivedId(record.id, JSON.stringify(finding));
    return [
        {
            recordId: record.id,
            alerts: findings.map((finding) => ({ id: idOf(finding), at, finding })),
        },
    ];
}

/** What happened before a professional was linked is still news to them. */
async function briefNewcomers(folder: LockedFolder, changes: StoredChange[]): Promise<void> {
    for (const { type, record, existing } of changes) {
        if (type !== 'care-links' || existing || record.deleted) continue;
        await setWaiting(folder, (record as CareLink).professionalId, true);
    }
}

/** Keeps the alerts in step with a write. One that bears on no alert costs no query. */
export async function raiseAlerts(folder: LockedFolder, changes: StoredChange[]): Promise<void> {
    await briefNewcomers(folder, changes);
    const affected = [...changes.flatMap(recordAlerts), ...(await medicineAlerts(folder, changes))];
    if (affected.length) await replaceAlerts(folder, affected);
}
