import type { Assessment } from 'domain/patients/reconcile';
import type { TypeName } from 'domain/records/registry';
import { detectInSession, limitOf } from 'domain/safety/training';
import {
    detectIdleness,
    detectOwnZone,
    detectZoneToReview,
    type TrainingSetting,
} from 'domain/safety/trainingPlan';
import { rateLimitAt } from 'domain/training/zone';
import { identifyOnServer } from 'server/labels/labelSource';
import type { LockedFolder, StoredChange } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';

import { assessRecords, type RuleFamily, versionsIn } from './family';

async function readSetting(folder: LockedFolder): Promise<TrainingSetting | undefined> {
    const [[profile], plans] = await Promise.all([
        readRecords(folder, 'profiles'),
        readRecords(folder, 'training-plans'),
    ]);
    return profile && { profile, plan: plans.at(-1) ?? null };
}

async function assessSessions(
    folder: LockedFolder,
    changes: StoredChange[],
): Promise<Assessment[]> {
    const needsPatientsZone = changes
        .flatMap((change) => versionsIn(change, 'training-sessions'))
        .some((session) => !session.episodes && session.samples.length && !limitOf(session));
    const setting = needsPatientsZone ? await readSetting(folder) : undefined;
    return assessRecords(changes, 'training-sessions', (session) =>
        detectInSession(
            session,
            setting && rateLimitAt(session.startedAt, setting.plan, setting.profile),
        ),
    );
}

/** Each medicine is judged by its latest change, against the zone as it stands. */
async function assessZone(folder: LockedFolder, changes: StoredChange[]): Promise<Assessment[]> {
    const regimens = changes
        .flatMap((change) => (change.existing ? [] : versionsIn(change, 'regimens')))
        .sort((a, b) => a.from.localeCompare(b.from));
    const setting = regimens.length ? await readSetting(folder) : undefined;
    if (!setting || !(setting.plan || setting.profile.hrZoneHigh)) return [];

    const latest = new Map(regimens.map((change) => [change.medicineId, change]));
    const medicines = await readRecords(folder, 'medicines', { ids: [...latest.keys()] });
    const identify = await identifyOnServer(folder.database, medicines);
    return [...latest].flatMap(([medicineId, change]) => {
        const medicine = medicines.find(({ id }) => id === medicineId) ?? {
            name: change.deletedName ?? '',
        };
        const detections = detectZoneToReview(setting, change, medicine, identify);
        return detections.length ? { topic: `training-zone/${medicineId}`, detections } : [];
    });
}

const LAST_EXERCISE = `
    SELECT greatest(
        (SELECT max(at) FROM training_sessions WHERE patient_id = $1),
        (SELECT max(at) FROM measurements WHERE patient_id = $1 AND group_key = 'exercise')
    ) AS at`;

async function assessIdleness(folder: LockedFolder): Promise<Assessment[]> {
    const { database, patientId, now } = folder;
    const setting = await readSetting(folder);
    if (!setting?.plan) return [];
    const { rows } = await database.$client.query<{ at: Date | null }>(LAST_EXERCISE, [patientId]);
    const lastExerciseAt = rows[0]?.at?.toISOString() ?? null;
    return [{ topic: 'training-idle', detections: detectIdleness(setting, lastExerciseAt, now) }];
}

const ENDS_IDLENESS: TypeName[] = ['training-sessions', 'training-plans'];

function mayEndIdleness(change: StoredChange): boolean {
    const readings = versionsIn(change, 'measurements');
    return ENDS_IDLENESS.includes(change.type) || readings.some(({ kind }) => kind === 'exercise');
}

export const trainingRules: RuleFamily = {
    afterChanges: async (folder, changes) => [
        ...(await assessSessions(folder, changes)),
        ...assessRecords(changes, 'profiles', detectOwnZone),
        ...(await assessZone(folder, changes)),
        ...(changes.some(mayEndIdleness) ? await assessIdleness(folder) : []),
    ],
    byClock: assessIdleness,
};
