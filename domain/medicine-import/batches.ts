import type { UncheckedChanges } from 'domain/medicines/changes';
import type { MedicinePlan } from 'domain/medicines/plan';

/** Medicines that one person added in one save. They share its instant, so no record marks them. */
export interface Batch {
    authorId: string;
    at: string;
    plans: MedicinePlan[];
}

/** Gathers batches out of the changes to check. A medicine that has changed since stays by itself. */
export function withBatchesApart(changes: UncheckedChanges[]): {
    batches: Batch[];
    single: UncheckedChanges[];
} {
    const bySave = new Map<string, Batch>();
    for (const { plan, periods } of changes.filter((one) => one.plan.periods.length === 1)) {
        const { createdBy: authorId, from: at } = periods[0].change;
        const batch = bySave.get(authorId + at) ?? { authorId, at, plans: [] };
        batch.plans.push(plan);
        bySave.set(authorId + at, batch);
    }
    const batches = [...bySave.values()].filter(({ plans }) => plans.length > 1);
    for (const { plans } of batches)
        plans.sort((a, b) => a.medicine.name.localeCompare(b.medicine.name));
    return {
        batches,
        single: changes.filter(({ plan }) => !batches.some(({ plans }) => plans.includes(plan))),
    };
}
