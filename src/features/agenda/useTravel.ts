import { useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';

import { isKnownZone, localTime } from 'domain/time/zone';
import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';
import { useStoreQuery } from 'src/features/records/useStoreQuery';

/** The device's zone, when its clocks differ from those that the plan follows. */
export function useAwayZone(now: Date): string | null {
    const { zone } = useFolder();
    return useMemo(() => {
        const here = getCalendars()[0].timeZone;
        const differs = here && isKnownZone(here) && localTime(now, here) !== localTime(now, zone);
        return differs ? here : null;
    }, [now, zone]);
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
