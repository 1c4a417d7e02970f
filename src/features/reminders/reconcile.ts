import { dequal } from 'dequal';

import type { Notice, Notifier } from 'src/services/notifier/notifier';

/**
 * Makes the device's notices those that are `wanted`. Android may list one whose alarm it has
 * dropped, so only what is in `armed`, which this keeps up to date, is trusted to be set.
 */
export async function reconcile(
    notifier: Notifier,
    wanted: Notice[],
    armed: Map<string, Notice>,
    isStillWanted: () => boolean,
): Promise<void> {
    const wantedIds = new Set(wanted.map(({ id }) => id));
    // Cancelling comes first, to stay under the device's limit throughout.
    for (const id of new Set([...(await notifier.ids()), ...armed.keys()])) {
        if (wantedIds.has(id)) continue;
        armed.delete(id);
        await notifier.cancel(id);
    }

    // Whatever were set after a sign-out would stay on the device with nobody to cancel it.
    if (!isStillWanted()) return;
    const changed = wanted.filter(
        (notice) => Date.parse(notice.at) > Date.now() && !dequal(notice, armed.get(notice.id)),
    );
    // One that the device refuses must not hold up the others.
    const results = await Promise.allSettled(
        changed.map((notice) => notifier.schedule(notice).then(() => armed.set(notice.id, notice))),
    );
    const refused = results.find((result) => result.status === 'rejected');
    if (refused) throw refused.reason;
}
