import { randomUUID } from 'expo-crypto';

import { changedSince, reviewedMedicines } from 'domain/medicine-review/medicineReview';
import type { MedicineReview } from 'domain/medicine-review/records';
import { put, remove } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import { useNow } from 'src/features/records/useNow';

interface LatestReview {
    review: MedicineReview;
    /** The ids of the medicines that it no longer covers. */
    changed: Set<string>;
}

/** `null` when the medicines have never been reviewed, and `undefined` until that is known. */
export function useLatestReview(): LatestReview | null | undefined {
    const now = useNow();
    const plans = useMedicinePlans().data;
    const latest = useFolderQuery(['medicine-review'], ['medicine-reviews'], (records) =>
        records.list('medicine-reviews', { newestFirst: true, limit: 1 }),
    ).data;
    const review = latest?.[0];
    return (
        plans && latest && (review ? { review, changed: changedSince(review, plans, now) } : null)
    );
}

/** Records a review of the medicines on screen. It resolves to the way to take that back. */
export function useMarkReviewed(): () => Promise<() => Promise<void>> {
    const { records } = useFolder();
    const plans = useMedicinePlans().data ?? [];
    return async () => {
        const id = randomUUID();
        await records.save(
            put('medicine-reviews', id, { medicines: reviewedMedicines(plans, new Date()) }),
        );
        return () => records.save(remove('medicine-reviews', id));
    };
}
