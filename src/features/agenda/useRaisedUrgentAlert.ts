import { raisedUrgentAlert } from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';
import { readIdentify } from 'src/features/labels/useIdentify';

import { readCarePlan, readOccurrencesAround } from './readOccurrences';

/** Whether any of one day's doses, as it is now stored, is behind an urgent alert. */
export function useRaisedUrgentAlert(): (doses: Occurrence[]) => Promise<boolean> {
    const { store } = useSession();
    const { records, zone } = useFolder();
    return async (doses) => {
        if (!doses[0]) return false;
        const plan = await readCarePlan(records, zone);
        const nearby = await readOccurrencesAround(records, plan, doses[0].date);
        const identify = await readIdentify(store);
        const context = { nearby, plans: plan.medicines, identify, now: new Date() };
        return nearby.some(
            (stored) =>
                doses.some(({ id }) => id === stored.id) && raisedUrgentAlert(stored, context),
        );
    };
}
