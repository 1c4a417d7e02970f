import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { MedicinePlan } from 'domain/medicines/plan';
import { moveToZone } from 'domain/medicines/zoneMove';
import { put } from 'domain/records/writes';
import { localTime } from 'domain/time/zone';
import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';
import { useStoreQuery } from 'src/features/records/useStoreQuery';

import { localClock } from './localClock';
import type { Clock } from './words';

/** The device's zone, when its clocks differ from those that the plan follows. */
export function useAwayZone(now: Date): string | null {
    const { zone } = useFolder();
    return useMemo(() => {
        const here = localClock(zone).zone;
        return localTime(now, here) === localTime(now, zone) ? null : here;
    }, [now, zone]);
}

/** A patient reads times by the clock of the place where they are, and a professional by the plan's. */
export function useClock(now: Date): Clock {
    const { viewer, zone } = useFolder();
    const awayZone = useAwayZone(now);
    const isLocal = viewer.role === 'patient';
    return { zone: isLocal ? (awayZone ?? zone) : zone, isLocal, now };
}

export function useMoveToZone(): (
    plans: MedicinePlan[],
    zone: string,
    leavesOut: boolean,
) => Promise<void> {
    const { patientId, profile, records } = useFolder();
    return (plans, zone, leavesOut) => {
        const move = moveToZone(plans, zone, new Date());
        return records.save(
            put('profiles', patientId, { ...profile, timeZone: zone }),
            ...(leavesOut ? move.writesLeavingOut : move.writes),
        );
    };
}

const DECLINED = 'declined-zone';

/** The zone that the patient chose not to move to, so that this device asks once for each trip. */
export function useDeclinedZone(): {
    declined: string | null | undefined;
    setDeclined: (zone: string | null) => Promise<void>;
} {
    const { values } = useSession().store;
    const queries = useQueryClient();
    const { data } = useStoreQuery(
        [DECLINED],
        () => false,
        () => values.get<string>(DECLINED),
    );
    return useMemo(
        () => ({
            declined: data,
            setDeclined: async (zone) => {
                await values.set(DECLINED, zone);
                queries.setQueryData([DECLINED], zone);
            },
        }),
        [data, queries, values],
    );
}
