import type { CareLink } from 'domain/care-links/records';
import type { Assessment } from 'domain/patients/reconcile';
import type { LockedFolder, StoredChange } from 'server/records/folder';

import { keepAlerts, tellCareTeam } from './keepAlerts';
import { setReviewed } from './review';
import { RULE_FAMILIES } from './rules/families';

/** What happened before a professional was linked is still news to them. */
async function showAlertsToNewLinks(folder: LockedFolder, changes: StoredChange[]): Promise<void> {
    for (const { type, record, existing } of changes) {
        if (type !== 'care-links' || existing || record.deleted) continue;
        await setReviewed(folder, (record as CareLink).professionalId, false);
    }
}

/** Keeps the alerts in step with a write. A known medicine taken in time costs no query. */
export async function raiseAlerts(folder: LockedFolder, changes: StoredChange[]): Promise<void> {
    await showAlertsToNewLinks(folder, changes);
    const assessments: Assessment[][] = [];
    for (const family of RULE_FAMILIES)
        assessments.push(await family.afterChanges(folder, changes));
    await keepAlerts(folder, assessments.flat());
    if (changes.some(({ type }) => type === 'care-links' || type === 'profiles'))
        tellCareTeam(folder);
}
