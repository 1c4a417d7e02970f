import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { Assessment } from 'domain/patients/reconcile';
import type { TypeName } from 'domain/records/registry';
import { detectInSession } from 'domain/safety/training';
import { detectIdleness, detectOwnZone, type TrainingSetting } from 'domain/safety/trainingPlan';
import { rateLimitAt } from 'domain/training/zone';
import type { LockedFolder, StoredChange } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';

import { assessRecords, type RuleFamily, versionsIn } from './family';
import { assessZoneAfter, assessZoneByClock } from './trainingZone';

async function readSetting(folder: LockedFolder): Promise<TrainingSetting | undefined> {
    const [[profile], plans] = await Promise.all([
        readRecords(folder, 'profiles'),
        readRecords(folder, 'training-plans'),
    ]);
    return profile && { profile, plan: plans.at(-1) ?? null };
}

/** Searching this many samples for episodes costs about as much as writing one record. */
const SAMPLES_PER_UNIT_OF_WORK = 20;

/** What a change replaced is not searched again, so a deletion costs nothing however long the session. */
async function assessSessions(
    folder: LockedFolder,
    setting: TrainingSetting | undefined,
    changes: StoredChange[],
): Promise<Assessment[]> {
    const assessments: Assessment[] = [];
    for (const { existing, ...change } of changes) {
        if (change.type !== 'training-sessions') continue;
        const [found] = assessRecords(
            [{ ...change, existing: undefined }],
            change.type,
            (session) => {
                if (!session.episodes)
                    folder.countWork?.(session.samples.length / SAMPLES_PER_UNIT_OF_WORK);
                const limit =
                    setting && rateLimitAt(session.startedAt, setting.plan, setting.profile);
                return detectInSession(session, limit);
            },
        );
        const { id: topic, deleted } = change.record;
        if (found ?? existing) assessments.push(found ?? { topic, deleted, detections: [] });
        await letOthersRun();
    }
    return assessments;
}

const LAST_EXERCISE = `
    SELECT greatest(
        (SELECT max(at) FROM training_sessions WHERE patient_id = $1),
        (SELECT max(at) FROM measurements WHERE patient_id = $1 AND group_key = 'exercise')
    ) AS at`;

async function assessIdleness(
    folder: LockedFolder,
    setting: TrainingSetting,
): Promise<Assessment[]> {
    const { database, patientId, now } = folder;
    if (!setting.plan) return [];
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
    async afterChanges(folder, changes) {
        const regimens = changes.flatMap((change) =>
            change.existing ? [] : versionsIn(change, 'regimens'),
        );
        const isAboutExercise = changes.some(mayEndIdleness);
        const setting = regimens.length || isAboutExercise ? await readSetting(folder) : undefined;
        return [
            ...(await assessSessions(folder, setting, changes)),
            ...assessRecords(changes, 'profiles', detectOwnZone),
            ...(setting && regimens.length ? await assessZoneAfter(folder, setting, regimens) : []),
            ...(setting && isAboutExercise ? await assessIdleness(folder, setting) : []),
        ];
    },
    async byClock(folder) {
        const setting = await readSetting(folder);
        if (!setting) return [];
        return [
            ...(await assessIdleness(folder, setting)),
            ...(await assessZoneByClock(folder, setting)),
        ];
    },
};
