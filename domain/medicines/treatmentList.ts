import { currentRegimen, currentState, type MedicinePlan } from './plan';
import { isActive } from './schedule';

/** What is taken when needed comes first: with chest pain, nobody should have to scroll. */
const GROUPS = ['whenNeeded', 'regular', 'treatments', 'past'] as const;

type Group = (typeof GROUPS)[number];

function groupOf(plan: MedicinePlan, now: Date): Group {
    const state = currentState(plan, now);
    if (!isActive(state)) return 'past';
    if (plan.medicine.kind === 'otherTreatment') return 'treatments';
    return state === 'asNeeded' ? 'whenNeeded' : 'regular';
}

/** Current medicines by name, and past ones with the latest first. Empty groups are left out. */
export function treatmentList(
    plans: MedicinePlan[],
    now: Date,
): { group: Group; members: MedicinePlan[] }[] {
    const endOf = (plan: MedicinePlan): string => {
        const { stops, endDate } = currentRegimen(plan, now);
        return stops[0] ?? endDate ?? '';
    };
    return GROUPS.map((group) => ({
        group,
        members: plans
            .filter((plan) => groupOf(plan, now) === group)
            .sort((a, b) =>
                group === 'past'
                    ? endOf(b).localeCompare(endOf(a))
                    : a.medicine.name.localeCompare(b.medicine.name),
            ),
    })).filter(({ members }) => members.length > 0);
}
