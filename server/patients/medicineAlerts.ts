import { currentState, type MedicinePlan, plansOf } from 'domain/medicines/plan';
import type { Medicine, RegimenChange } from 'domain/medicines/records';
import { isActive } from 'domain/medicines/schedule';
import { findingsInPeriod, isPrescribed } from 'domain/patients/findings';
import { derivedId } from 'domain/records/derivedId';
import { checkOnServer } from 'server/labels/checkOnServer';
import { readLatestPlans } from 'server/medicines/latestPlans';
import type { LockedFolder, StoredChange } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';

import type { RecordAlerts } from './replaceAlerts';

function medicineIdIn({ type, record }: StoredChange): string[] {
    if (record.deleted) return [];
    if (type === 'regimens') return [(record as RegimenChange).medicineId];
    return type === 'medicines' ? [record.id] : [];
}

/** An entry made by mistake takes its alerts with it. A prescribed medicine does not go unnoticed. */
function deletionAlerts({ type, record, existing }: StoredChange): RecordAlerts[] {
    if (type !== 'medicines' || !record.deleted || !existing || existing.deleted) return [];
    const medicine = existing as Medicine;
    const finding = {
        kind: 'medicine-deleted',
        medicineId: record.id,
        name: medicine.name,
    } as const;
    const flags = isPrescribed(medicine) && record.updatedBy === record.patientId;
    return [
        {
            recordId: record.id,
            alerts: flags ? [{ id: record.id, at: record.updatedAt, finding }] : [],
        },
    ];
}

function planAlerts({ medicine, periods }: MedicinePlan, clashesWith: string[]): RecordAlerts {
    const alerts = periods.flatMap((period) =>
        findingsInPeriod(medicine, period, clashesWith).map((finding) => ({
            id: derivedId(period.change.id, finding.kind),
            at: period.change.from,
            finding,
        })),
    );
    return { recordId: medicine.id, alerts };
}

/** The alerts of each medicine that these changes touch. */
export async function medicineAlerts(
    folder: LockedFolder,
    changes: StoredChange[],
): Promise<RecordAlerts[]> {
    const deleted = changes.flatMap(deletionAlerts);
    const touched = new Set(changes.flatMap(medicineIdIn));
    if (!touched.size) return deleted;

    const [medicines, regimens] = await Promise.all([
        readRecords(folder, 'medicines'),
        readRecords(folder, 'regimens', { groupKeys: [...touched] }),
    ]);
    const inUse = (await readLatestPlans(folder, medicines))
        .filter((plan) => plan.medicine.kind === 'drug' && isActive(currentState(plan, folder.now)))
        .map(({ medicine }) => medicine);
    const checks = await checkOnServer(folder.database, inUse);
    const clashesOf = ({ id }: Medicine): string[] => {
        const clashes = checks.get(id)?.clashes.filter(({ level }) => level !== 'expected');
        return [...new Set(clashes?.map(({ other }) => other.name))];
    };

    const changed = plansOf(
        medicines.filter(({ id }) => touched.has(id)),
        regimens,
    );
    return [...deleted, ...changed.map((plan) => planAlerts(plan, clashesOf(plan.medicine)))];
}
