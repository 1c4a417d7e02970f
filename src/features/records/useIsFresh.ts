import { isFresh } from 'domain/safety/readings';
import { useSession } from 'src/context/account/AccountProvider';

import { useNow } from './useNow';

/** Whether advice about something still applies. A clock that is ahead must not make it look old. */
export function useIsFresh(): (at: string) => boolean {
    const { store } = useSession();
    const now = useNow();
    return (at) => isFresh(at, new Date(now.getTime() - Math.max(store.clockError(), 0)));
}
