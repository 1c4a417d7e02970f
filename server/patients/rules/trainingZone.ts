import { plansOf } from 'domain/medicines/plan';
import type { RegimenChange } from 'domain/medicines/records';
import type { Assessment } from 'domain/patients/reconcile';
import type { TrainingSetting } from 'domain/safety/trainingPlan';
import {
    detectZoneToReview,
    type IntakeChange,
    latestIntakeChange,
} from 'domain/safety/zoneReview';
import { DAY } from 'domain/time/units';
import { identifyOnServer } from 'server/labels/labelSource';
import type { LockedFolder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';

interface Named {
    id: string;
    name: string;
}

function mayHaveSetZone({ plan, profile }: TrainingSetting): boolean {
    return Boolean(plan ?? profile.hrZoneHigh);
}

async function rateSlowingAmong<Medicine extends Named>(
    folder: LockedFolder,
    medicines: Medicine[],
): Promise<Medicine[]> {
    const identify = await identifyOnServer(folder.database, medicines);
    return medicines.filter((medicine) => identify(medicine).groups.includes('rateSlowing'));
}

function assess(setting: TrainingSetting, medicine: Named, change: IntakeChange): Assessment[] {
    const detections = detectZoneToReview(setting, medicine, change);
    return detections.length ? [{ topic: `training-zone/${medicine.id}`, detections }] : [];
}

/** For regimens that have just arrived. Their medicine may have been deleted with them. */
export async function assessZoneAfter(
    folder: LockedFolder,
    setting: TrainingSetting,
    regimens: RegimenChange[],
): Promise<Assessment[]> {
    if (!mayHaveSetZone(setting)) return [];
    const ids = [...new Set(regimens.map(({ medicineId }) => medicineId))];
    const deleted = regimens.flatMap(({ medicineId: id, deletedName: name }) =>
        name ? { id, name } : [],
    );
    const kept = await readRecords(folder, 'medicines', { ids });
    const medicines = ids.flatMap((id) => [...kept, ...deleted].find((one) => one.id === id) ?? []);

    return (await rateSlowingAmong(folder, medicines)).flatMap((medicine) => {
        const saved = regimens
            .filter(({ medicineId }) => medicineId === medicine.id)
            .sort((a, b) => a.from.localeCompare(b.from))
            .map((change) => ({ change, before: change.replaces, regimen: change.regimen }));
        const latest = latestIntakeChange(saved, folder.now);
        return latest ? assess(setting, medicine, latest) : [];
    });
}

const LAST_CHECK = `SELECT checked_at AS at FROM alert_checks WHERE patient_id = $1`;

/** For what was planned earlier, and has come about since the last check. */
export async function assessZoneByClock(
    folder: LockedFolder,
    setting: TrainingSetting,
): Promise<Assessment[]> {
    if (!mayHaveSetZone(setting)) return [];
    const { database, patientId, now } = folder;
    const medicines = await rateSlowingAmong(folder, await readRecords(folder, 'medicines'));
    if (!medicines.length) return [];

    const [regimens, { rows }] = await Promise.all([
        readRecords(folder, 'regimens', { groupKeys: medicines.map(({ id }) => id) }),
        database.$client.query<{ at: Date }>(LAST_CHECK, [patientId]),
    ]);
    const since = (rows[0]?.at ?? new Date(+now - DAY)).toISOString();
    return plansOf(medicines, regimens).flatMap(({ medicine, periods }) => {
        const latest = latestIntakeChange(periods, now);
        return latest?.wasPlanned && latest.at > since ? assess(setting, medicine, latest) : [];
    });
}
