import type { Occurrence } from 'domain/agenda/occurrence';
import { CLOT_DOSES_IN_A_ROW, LOOK_BACK } from 'domain/clinical/safety';
import type { MedicineGroup } from 'domain/labels/groups';

import type { Detection, Severity } from './detection';
import { lastOf, recurrences, stretchesOf, timeBetween } from './stretches';

const DEPARTURES = ['less', 'more', 'extra'] as const;

type Departure = (typeof DEPARTURES)[number];

export interface OtherAmountFinding {
    kind: 'other-amount';
    medicineId: string;
    name: string;
    departure: Departure;
    times: number;
    /** The latest of those doses, with the amount that was taken and the one that was planned. */
    latest: Occurrence['dose'];
}

/** How a confirmed dose differs from the plan. A nitrate for chest pain has rules of its own. */
export function departureOf({ status, dose, chestPain }: Occurrence): Departure | undefined {
    if (status !== 'done' || !dose || chestPain) return undefined;
    if (dose.extra) return 'extra';
    const { amount, plannedAmount = amount } = dose;
    if (!amount || !plannedAmount || amount === plannedAmount) return undefined;
    return amount < plannedAmount ? 'less' : 'more';
}

function detectDeparture(
    departure: Departure,
    taken: Occurrence[],
    groups: MedicineGroup[],
): Detection<OtherAmountFinding>[] {
    const mayBeUrgent = departure === 'less' && groups.includes('clot');
    const events = stretchesOf(
        taken,
        (previous, next) =>
            departureOf(previous) === departureOf(next) &&
            timeBetween(previous.dueAt, next.dueAt) < LOOK_BACK,
    )
        .filter(([first]) => departureOf(first) === departure)
        .map((run) => {
            const isUrgent = mayBeUrgent && run.length >= CLOT_DOSES_IN_A_ROW;
            const severity: Severity = isUrgent ? 'urgent' : 'warning';
            return { run, severity, since: run[0].dueAt, at: lastOf(run).dueAt };
        });

    return recurrences(events).map((stretch) => {
        const all = stretch.flatMap(({ run }) => run);
        const { severity, at, run } = lastOf(stretch);
        const { taskId: medicineId, title: name, dose: latest } = lastOf(run);
        return {
            key: `${stretch[0].run[0].id}/${departure}`,
            severity,
            at,
            since: stretch[0].since,
            recordId: medicineId,
            evidence: all.map(({ id }) => `${id}/${departure}`),
            finding: {
                kind: 'other-amount',
                medicineId,
                name,
                departure,
                times: all.length,
                latest,
            },
        };
    });
}

/** For one medicine's doses. A patient can halve or double a heart medicine without editing it. */
export function detectOtherAmounts(
    doses: Occurrence[],
    groups: MedicineGroup[],
): Detection<OtherAmountFinding>[] {
    if (!groups.includes('heart') || !doses.some(departureOf)) return [];
    const taken = doses
        .filter(({ status }) => status === 'done')
        .sort((a, b) => (a.dueAt + a.id < b.dueAt + b.id ? -1 : 1));
    return DEPARTURES.flatMap((departure) => detectDeparture(departure, taken, groups));
}
