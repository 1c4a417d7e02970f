import { useMemo } from 'react';

import { KEPT_IN_OWN_PACK } from 'domain/clinical/pillBox';
import { currentState, type MedicinePlan } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { lastDayOfBox, type PillBox, pillBoxOf, rowsOf } from 'domain/pill-box/pillBox';
import { weekdayOf } from 'domain/time/calendar';
import { useOccurrences } from 'src/features/agenda/useOccurrences';
import { useIdentify } from 'src/features/labels/useIdentify';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { combineReads, type Read } from 'src/features/records/combineReads';
import { formatWeekday } from 'src/locales/format';

export interface PillBoxWeek extends PillBox {
    dayNames: Record<'long' | 'short', string[]>;
    /** Medicines on the list with nothing in the box: sprays, injections, paused ones. */
    outside: MedicinePlan[];
    /** The ids of the medicines that spoil outside their own pack. */
    keptInPack: string[];
}

/** The same doses as the Agenda shows for the week from `first`. */
export function usePillBox(first: string, now: Date): Read<PillBoxWeek> {
    const identify = useIdentify();
    const plans = useMedicinePlans().data;
    const agenda = useOccurrences(first, lastDayOfBox(first));
    const week = useMemo(() => {
        if (!agenda.data || !plans || !identify) return undefined;
        const box = pillBoxOf(agenda.data, first, now);
        const boxed = new Set(rowsOf(box).map(({ medicineId }) => medicineId));
        const listed = plans.filter(
            (plan) => plan.medicine.kind === 'drug' && isActive(currentState(plan, now)),
        );
        const staysInPack = ({ medicine }: MedicinePlan): boolean =>
            identify(medicine).ingredients.some((name) => KEPT_IN_OWN_PACK.includes(name));
        return {
            ...box,
            dayNames: {
                long: box.dates.map((date) => formatWeekday(weekdayOf(date))),
                short: box.dates.map((date) => formatWeekday(weekdayOf(date), 'short')),
            },
            outside: listed.filter(({ medicine }) => !boxed.has(medicine.id)),
            keptInPack: listed.filter(staysInPack).map(({ medicine }) => medicine.id),
        };
    }, [agenda.data, first, identify, now, plans]);
    return combineReads([agenda], week);
}
