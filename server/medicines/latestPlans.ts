import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { type MedicinePlan, plansOf, unsavedPlan } from 'domain/medicines/plan';
import type { Medicine, RegimenChange } from 'domain/medicines/records';
import type { Folder, LockedFolder, StoredChange } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';

import { latestPeriods } from './tables';

/** Plans without their past: enough to tell what applies now, however long the history. */
export async function readLatestPlans(
    { database, patientId }: Folder,
    medicines: Medicine[],
): Promise<MedicinePlan[]> {
    const ids = medicines.map(({ id }) => id);
    const rows = await database.select().from(latestPeriods).where(ofMedicines(patientId, ids));
    const periodsOf = new Map(rows.map(({ medicineId, period }) => [medicineId, [period]]));
    return medicines.map((medicine) => ({ medicine, periods: periodsOf.get(medicine.id) ?? [] }));
}

function ofMedicines(patientId: string, ids: string[]): SQL | undefined {
    return and(eq(latestPeriods.patientId, patientId), inArray(latestPeriods.medicineId, ids));
}

function medicineOfRegimen({ type, record, existing }: StoredChange): string[] {
    const content = record.deleted ? existing : record;
    return type === 'regimens' && content && !content.deleted
        ? [(content as RegimenChange).medicineId]
        : [];
}

export async function keepLatestPlans(
    folder: LockedFolder,
    changes: StoredChange[],
): Promise<void> {
    const { database, patientId, now } = folder;
    const ids = [...new Set(changes.flatMap(medicineOfRegimen))];
    if (!ids.length) return;

    // A regimen can arrive before its medicine.
    const medicines = ids.map((id) => unsavedPlan(id, now).medicine);
    const plans = plansOf(medicines, await readRecords(folder, 'regimens', { groupKeys: ids }));
    const rows = plans.flatMap(({ medicine, periods }) =>
        periods.slice(-1).map((period) => ({ patientId, medicineId: medicine.id, period })),
    );
    await database.delete(latestPeriods).where(ofMedicines(patientId, ids));
    if (rows.length) await database.insert(latestPeriods).values(rows);
}
