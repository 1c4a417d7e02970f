import { setImmediate as letOthersRun } from 'node:timers/promises';

import { UNSEEN_FOR } from 'domain/clinical/safety';
import { checkMedicines } from 'domain/labels/checkMedicines';
import { identifierFor } from 'domain/labels/identify';
import { medicinesToCheck } from 'domain/labels/medicinesToCheck';
import { currentState, plansOf } from 'domain/medicines/plan';
import { DELETIONS, type Medicine } from 'domain/medicines/records';
import { isActive } from 'domain/medicines/schedule';
import type { Assessment } from 'domain/patients/reconcile';
import { detectAdditions, type MedicineList } from 'domain/safety/addedMedicines';
import { detectDeletion, detectMedicineChanges } from 'domain/safety/medicineChanges';
import { identifyOnServer, labelSourceFor } from 'server/labels/labelSource';
import type { LockedFolder, StoredChange } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';

import { type RuleFamily, versionsIn } from './family';

/** Of one medicine's changes, so that a client stuck in a loop cannot hold up the server. */
const MOST_JUDGED = 500;

/** A deleted medicine is judged by what it held, which is known only in the write that deletes it. */
async function assessDeletions(
    folder: LockedFolder,
    changes: StoredChange[],
): Promise<Assessment[]> {
    const deletions = changes.filter(
        (one) => one.record.deleted && versionsIn(one, 'medicines').length,
    );
    if (!deletions.length) return [];
    const medicines = deletions.map(({ existing }) => existing as Medicine);
    const groupKeys = [DELETIONS, ...medicines.map(({ id }) => id)];
    const regimens = [
        ...(await readRecords(folder, 'regimens', { groupKeys })),
        ...changes.flatMap((change) => versionsIn(change, 'regimens')),
    ];
    const identify = await identifyOnServer(folder.database, medicines);
    const plans = plansOf(
        medicines,
        regimens.filter(({ deletedName }) => !deletedName),
    );

    return deletions.map(({ record: { id, updatedAt, updatedBy } }, place) => {
        const plan = plans[place];
        const notice = regimens.find(
            ({ medicineId, deletedName }) => deletedName && medicineId === id,
        );
        const deletion = { at: updatedAt, reasonCode: notice?.reasonCode, reason: notice?.reason };
        const isByPatient = plan && updatedBy === folder.patientId;
        return {
            topic: id,
            deleted: true,
            detections: isByPatient ? detectDeletion(plan, deletion, identify) : [],
        };
    });
}

async function readList(folder: LockedFolder): Promise<MedicineList> {
    const [medicines, regimens, allergies] = await Promise.all([
        readRecords(folder, 'medicines'),
        readRecords(folder, 'regimens'),
        readRecords(folder, 'allergies'),
    ]);
    const source = await labelSourceFor(folder.database, medicines);
    return {
        plans: plansOf(medicines, regimens),
        allergies,
        identify: identifierFor(source),
        check: (plans, at) => checkMedicines(medicinesToCheck(plans, at), source),
    };
}

/** True for a medicine that has just arrived, or has turned out to be another. */
function isNewlyKnown(change: StoredChange): boolean {
    const [is, was] = versionsIn(change, 'medicines');
    return is !== undefined && (is.name !== was?.name || is.labelSetId !== was.labelSetId);
}

async function assessList(folder: LockedFolder, changes: StoredChange[]): Promise<Assessment[]> {
    const kept = changes.filter(({ record }) => !record.deleted);
    const newlyKnown = kept.filter(isNewlyKnown).map(({ record }) => record);
    const allergiesChanged = changes.some(({ type }) => type === 'allergies');
    const times = [
        ...kept.flatMap((change) => versionsIn(change, 'regimens')).map(({ from }) => from),
        ...newlyKnown.map(({ updatedAt }) => updatedAt),
    ];
    if (!times.length && !allergiesChanged) return [];

    const list = await readList(folder);
    const [earliest = folder.now.toISOString()] = times.sort();
    const recently = new Date(Date.parse(earliest) - UNSEEN_FOR).toISOString();
    const assessments: Assessment[] = [];
    for (const plan of list.plans) {
        const isJudgedWhole =
            newlyKnown.some(({ id }) => id === plan.medicine.id) ||
            (allergiesChanged && isActive(currentState(plan, folder.now)));
        const oldestJudged = plan.periods.at(-MOST_JUDGED)?.change.from;
        const since = isJudgedWhole || (oldestJudged ?? '') > recently ? oldestJudged : recently;
        const detections = [
            ...detectAdditions(plan, list, since),
            ...detectMedicineChanges(plan, list, since),
        ];
        assessments.push({ topic: plan.medicine.id, since, detections });
        await letOthersRun();
    }
    return assessments;
}

export const medicineRules: RuleFamily = {
    afterChanges: async (folder, changes) => [
        ...(await assessDeletions(folder, changes)),
        ...(await assessList(folder, changes)),
    ],
};
