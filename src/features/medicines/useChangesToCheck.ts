import { useMemo } from 'react';

import {
    asChange,
    changesToCheck,
    checkOf,
    unseenBy,
    type UncheckedChanges,
} from 'domain/medicines/changes';
import type { MedicinePlan } from 'domain/medicines/plan';
import { DELETIONS, type Recommendation, type RegimenChange } from 'domain/medicines/records';
import type { Write } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

import { useMedicinePlans } from './useMedicinePlans';

const TYPES = ['regimen-checks', 'regimens', 'recommendations'] as const;

interface ToCheck {
    changed: UncheckedChanges[];
    deleted: RegimenChange[];
    advised: { plan: MedicinePlan; recommendation: Recommendation }[];
    /** Record that all of it has been looked at. */
    writes: Write[];
}

export function useChangesToCheck(): ToCheck {
    const { viewer } = useFolder();
    const plans = useMedicinePlans().data;
    const read = useFolderQuery(['changes-to-check'], TYPES, (records) =>
        Promise.all([
            records.list('regimen-checks'),
            records.list('regimens', { groupKey: DELETIONS }),
            records.list('recommendations'),
        ]),
    ).data;
    return useMemo(() => {
        if (!plans || !read) return { changed: [], deleted: [], advised: [], writes: [] };
        const [checks, deletions, recommendations] = read;
        const isUnseen = unseenBy(viewer, checks);
        const changed = changesToCheck(plans, checks, viewer);
        const deleted = deletions.filter((change) => isUnseen(change, false));
        const advised = recommendations.flatMap((recommendation) => {
            const plan = plans.find(({ medicine }) => medicine.id === recommendation.medicineId);
            return plan && isUnseen(asChange(recommendation), false)
                ? { plan, recommendation }
                : [];
        });
        const single = [...deleted, ...advised.map((one) => asChange(one.recommendation))];
        const writes = [
            ...changed.flatMap((one) => one.writes),
            ...single.map(({ id }) => checkOf(id, false, viewer.id)),
        ];
        return { changed, deleted, advised, writes };
    }, [plans, read, viewer]);
}
