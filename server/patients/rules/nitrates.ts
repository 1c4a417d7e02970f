import type { Occurrence } from 'domain/agenda/occurrence';
import { KEEP_FROM_NITRATE, LOOK_BACK } from 'domain/clinical/safety';
import type { Identify } from 'domain/labels/identify';
import type { Medicine } from 'domain/medicines/records';
import {
    bearsOnNitrates,
    detectNitrateClashes,
    detectNitrateUse,
    type Taken,
    takenAmong,
} from 'domain/safety/nitrates';
import { identifyOnServer } from 'server/labels/labelSource';
import type { LockedFolder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';

import { assessHistory, type RuleFamily, versionsIn } from './family';

const RULES = [
    { topic: 'nitrate-use', reach: LOOK_BACK, detect: detectNitrateUse },
    { topic: 'nitrate-clashes', reach: KEEP_FROM_NITRATE.tadalafil, detect: detectNitrateClashes },
];

/** Only a name that is wholly understood can rule a medicine out without a look at its label. */
function mayBearOnNitrates({ dose, identity }: Taken): boolean {
    return dose?.kind === 'drug' && (identity.understood !== 'whole' || bearsOnNitrates(identity));
}

async function readMedicines(folder: LockedFolder): Promise<[Medicine[], Identify]> {
    const medicines = await readRecords(folder, 'medicines');
    return [medicines, await identifyOnServer(folder.database, medicines)];
}

const LOGGED = `
    SELECT body FROM occurrences WHERE patient_id = $1 AND at >= $2 AND group_key <> ALL ($3)`;

/** It names what to leave out, since the uses of a medicine that has been deleted still count. */
async function readLogged(
    { database, patientId }: LockedFolder,
    from: string,
    without: Medicine[],
): Promise<Occurrence[]> {
    const { rows } = await database.$client.query<{ body: Occurrence }>({
        name: 'logged_near_nitrates',
        text: LOGGED,
        values: [patientId, from, without.map(({ id }) => id)],
    });
    return rows.map(({ body }) => body);
}

export const nitrateRules: RuleFamily = {
    async afterChanges(folder, changes) {
        const doses = changes.flatMap((change) => versionsIn(change, 'occurrences'));
        const entered = changes.flatMap((change) => versionsIn(change, 'medicines'));
        const byTitle = takenAmong(doses, [], await identifyOnServer(folder.database, []));
        if (!entered.length && !byTitle.some(mayBearOnNitrates)) return [];

        const [medicines, identify] = await readMedicines(folder);
        const changedAt = [
            ...takenAmong(doses, medicines, identify)
                .filter(({ identity }) => bearsOnNitrates(identity))
                .map(({ doneAt }) => doneAt),
            // Its uses may have arrived before it, or before it was given its right name.
            ...entered.filter((one) => bearsOnNitrates(identify(one))).map((one) => one.updatedAt),
        ];
        const unrelated = medicines.filter((one) => !bearsOnNitrates(identify(one)));
        const assessments = RULES.map(({ detect, ...rule }) =>
            assessHistory(folder, {
                ...rule,
                changedAt,
                async assess(from) {
                    const logged = await readLogged(folder, from, unrelated);
                    return { detections: detect(takenAmong(logged, medicines, identify)) };
                },
            }),
        );
        return (await Promise.all(assessments)).flat();
    },
};
