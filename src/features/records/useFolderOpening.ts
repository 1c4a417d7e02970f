import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { isOutdated, type Outdated } from 'domain/records/format';
import { useSession } from 'src/context/account/AccountProvider';
import type { OpenFolder } from 'src/context/folder';

import { changesTo, useStoreQuery } from './useStoreQuery';

export type FolderOpening =
    | { status: 'loading' }
    /** The device has no copy yet, and could not get one. */
    | { status: 'unreachable'; retry: () => void }
    | { status: Outdated }
    | { status: 'denied' }
    /** The patient has not finished onboarding. */
    | { status: 'no-profile' }
    | { status: 'open'; folder: OpenFolder };

/** Opens a patient's folder and keeps it current. Hand the result to `FolderContext`. */
export function useFolderOpening(patientId: string): FolderOpening {
    const { user, store, sync } = useSession();
    const [deniedId, setDeniedId] = useState<string>();
    useEffect(() => sync.watch(patientId, () => setDeniedId(patientId)), [sync, patientId]);

    const records = useMemo(() => store.folder(patientId), [store, patientId]);
    const { data, isError, refetch } = useStoreQuery(
        ['opening', patientId],
        changesTo(patientId, ['profiles']),
        async () => ({
            loaded: await store.replica.isLoaded(patientId),
            profile: await records.get('profiles', patientId),
        }),
    );
    const problem = useSyncExternalStore(sync.state.subscribe, () =>
        data?.loaded ? null : sync.state.current().problem,
    );

    return useMemo((): FolderOpening => {
        if (deniedId === patientId) return { status: 'denied' };
        if (!data?.loaded) {
            if (data && isOutdated(problem)) return { status: problem };
            const retry = (): void => void sync.now().then(() => refetch());
            return isError || (data && problem)
                ? { status: 'unreachable', retry }
                : { status: 'loading' };
        }
        const { profile } = data;
        if (!profile) return { status: 'no-profile' };
        const folder = { patientId, viewer: user, profile, zone: profile.timeZone, records };
        return { status: 'open', folder };
    }, [data, deniedId, isError, patientId, problem, records, refetch, sync, user]);
}
