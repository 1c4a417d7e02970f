import { useMemo } from 'react';

import { localTime } from 'domain/time/zone';
import { useFolder } from 'src/context/folder';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useNow } from 'src/features/records/useNow';

import { useTasks } from './useOccurrences';
import { useAwayZone } from './useTravel';

/**
 * The clocks that a task's time could be meant on: its own, the plan's, the device's, and that of
 * home, which is where the plan began. Unless someone is travelling, they are all one.
 */
export function useTaskZones(own: string): string[] {
    const { zone } = useFolder();
    const now = useNow();
    const awayZone = useAwayZone(now);
    const plans = useMedicinePlans().data;
    const tasks = useTasks().data;

    const home = useMemo(() => {
        const regimens = (plans ?? []).flatMap(({ periods }) => periods.slice(0, 1));
        const entered = [
            ...regimens.map(({ change, regimen }) => ({ at: change.from, zone: regimen.zone })),
            ...(tasks ?? []).map(({ createdAt, timeZone }) => ({ at: createdAt, zone: timeZone })),
        ];
        return entered.sort((a, b) => a.at.localeCompare(b.at))[0]?.zone;
    }, [plans, tasks]);

    const zones = [own, zone, awayZone ?? zone, home ?? zone];
    const clocks = zones.map((one) => localTime(now, one));
    return zones.filter((one, index) => clocks.indexOf(localTime(now, one)) === index);
}
