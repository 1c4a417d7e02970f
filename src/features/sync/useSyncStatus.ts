import { useEffect, useState, useSyncExternalStore } from 'react';

import { isOutdated } from 'domain/records/format';
import { SECOND } from 'domain/time/units';
import { useSession } from 'src/context/account/AccountProvider';
import { useUnsentCount } from 'src/features/records/useOutbox';
import type { SyncState } from 'src/store/sync/scheduler';

export interface SyncStatus {
    /** The worst that applies. */
    kind: 'refused' | NonNullable<SyncState['problem']> | 'waiting' | 'current';
    waiting: number;
    refused: number;
}

/** Every save waits for a moment. Only a longer wait is worth a word. */
const USUAL_WAIT = 4 * SECOND;

function useHasLasted(condition: boolean): boolean {
    const [lasted, setLasted] = useState(false);
    useEffect(() => {
        if (!condition) return;
        const timer = setTimeout(() => setLasted(true), USUAL_WAIT);
        return () => {
            clearTimeout(timer);
            setLasted(false);
        };
    }, [condition]);
    return condition && lasted;
}

export function useSyncStatus(): SyncStatus {
    const { state } = useSession().sync;
    const problem = useSyncExternalStore(state.subscribe, () => state.current().problem);
    const { waiting = 0, refused = 0 } = useUnsentCount().data ?? {};
    const slow = useHasLasted(waiting > 0);

    if (refused > 0 && !isOutdated(problem)) return { kind: 'refused', waiting, refused };
    return { kind: problem ?? (slow ? 'waiting' : 'current'), waiting, refused };
}
