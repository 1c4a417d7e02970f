import { useMemo } from 'react';

import {
    asChange,
    changesToCheck,
    checkOf,
    unseenBy,
    type UncheckedChanges,
} from 'domain/medicines/changes';
import type { DeletedMedicine } from 'domain/medicines/deletion';
import type { MedicinePlan } from 'domain/medicines/plan';
import type { Recommendation } from 'domain/medicines/records';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

import { readDeletedMedicines } from './useDeletedMedicines';
import { useMedicinePlans } from './useMedicinePlans';

const TYPES = ['regimen-checks', 'regimens', 'recommendations'] as const;

interface ToCheck {
    changed: UncheckedChanges[];
    deleted: DeletedMedicine[];
    advised: { plan: MedicinePlan; recommendation: Recommendation }[];
    /** Records that all of it has been looked at. */
    markSeen: () => Promise<void>;
}

export function useChangesToCheck(): ToCheck {
    const { records, viewer } = useFolder();
    const plans = useMedicinePlans().data;
    const read = useFolderQuery(['changes-to-check'], TYPES, (folder) =>
        Promise.all([
            folder.list('regimen-checks'),
            readDeletedMedicines(folder),
            folder.list('recommendations'),
        ]),
    ).data;
    return useMemo(() => {
        const [checks, deletions, recommendations] = read ?? [[], [], []];
        const isUnseen = unseenBy(viewer, checks);
        const changed = plans && read ? changesToCheck(plans, checks, viewer) : [];
        const deleted = deletions.filter(({ notice, crossedWith }) =>
            isUnseen(notice, !!crossedWith),
        );
        const advised = recommendations.flatMap((recommendation) => {
            const plan = plans?.find(({ medicine }) => medicine.id === recommendation.medicineId);
            return plan && isUnseen(asChange(recommendation), false)
                ? { plan, recommendation }
                : [];
        });
        const writes = [
            ...changed.flatMap((one) => one.writes),
            ...deleted.map(({ notice, crossedWith }) =>
                checkOf(notice.id, !!crossedWith, viewer.id),
            ),
            ...advised.map((one) => checkOf(asChange(one.recommendation).id, false, viewer.id)),
        ];
        return { changed, deleted, advised, markSeen: () => records.save(...writes) };
    }, [plans, read, records, viewer]);
}
