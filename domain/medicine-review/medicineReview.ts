import { type Adherence, adherence } from 'domain/agenda/adherence';
import { type Occurrence, SKIP_REASONS, type SkipReason } from 'domain/agenda/occurrence';
import { currentState, type MedicinePlan } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { addDays } from 'domain/time/calendar';

import type { MedicineReview } from './records';

/** The two spans that a review looks back over, in days. Both end with today. */
export const REVIEW_DAYS = { week: 7, month: 30 } as const;

export interface Use {
    planned: Adherence;
    asNeededUses: number;
}

/** How one medicine was taken. Skips and departures from the plan are those of the month. */
export interface MedicineUse extends Record<keyof typeof REVIEW_DAYS, Use> {
    /** The commonest reason is first. */
    skips: { reason: SkipReason; count: number }[];
    extraDoses: number;
    otherAmounts: number;
}

export function firstDayOf(span: keyof typeof REVIEW_DAYS, today: string): string {
    return addDays(today, 1 - REVIEW_DAYS[span]);
}

/** `month` is the medicine's agenda for the last 30 days. */
export function medicineUse(month: Occurrence[], today: string, now: Date): MedicineUse {
    const takenIn = (doses: Occurrence[]): NonNullable<Occurrence['dose']>[] =>
        doses.flatMap(({ status, dose }) => (status === 'done' && dose) || []);
    const tally = (doses: Occurrence[]): Use => ({
        planned: adherence(doses, now),
        asNeededUses: takenIn(doses).filter(({ asNeeded, extra }) => asNeeded && !extra).length,
    });
    const weekStart = firstDayOf('week', today);
    const reasons = month
        .filter(({ status }) => status === 'skipped')
        .map(({ skipReason }) => skipReason ?? 'other');
    return {
        week: tally(month.filter(({ date }) => date >= weekStart)),
        month: tally(month),
        skips: SKIP_REASONS.map((reason) => ({
            reason,
            count: reasons.filter((one) => one === reason).length,
        }))
            .filter(({ count }) => count > 0)
            .sort((a, b) => b.count - a.count),
        extraDoses: takenIn(month).filter(({ extra }) => extra).length,
        otherAmounts: takenIn(month).filter(({ plannedAmount }) => plannedAmount).length,
    };
}

/** What a review records of the list that it was made on. */
export function reviewedMedicines(plans: MedicinePlan[], now: Date): MedicineReview['medicines'] {
    return plans
        .filter((plan) => isActive(currentState(plan, now)))
        .map(({ medicine, periods }) => ({ id: medicine.id, changes: periods.length }));
}

/** The ids of the medicines that were added, changed, stopped or deleted since a review. */
export function changedSince(
    { medicines }: MedicineReview,
    plans: MedicinePlan[],
    now: Date,
): Set<string> {
    const changesOf = (id: string): number | undefined =>
        plans.find(({ medicine }) => medicine.id === id)?.periods.length;
    const changed = medicines.filter(({ id, changes }) => changesOf(id) !== changes);
    const added = reviewedMedicines(plans, now).filter(
        ({ id }) => !medicines.some((seen) => seen.id === id),
    );
    return new Set([...changed, ...added].map(({ id }) => id));
}
