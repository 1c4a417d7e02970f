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
function mayBearOnNitrates({ identity }: Taken): boolean {
    return identity.understood !== 'whole' || bearsOnNitrates(identity);
}

async function readMedicines(folder: LockedFolder): Promise<[Medicine[], Identify]> {
    const medicines = await readRecords(folder, 'medicines');
    return [medicines, await identifyOnServer(folder.database, medicines)];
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
        const assessments = RULES.map(({ detect, ...rule }) =>
            assessHistory(folder, {
                ...rule,
                changedAt,
                async assess(from) {
                    const logged = await readRecords(folder, 'occurrences', { from });
                    return { detections: detect(takenAmong(logged, medicines, identify)) };
                },
            }),
        );
        return (await Promise.all(assessments)).flat();
    },
};
