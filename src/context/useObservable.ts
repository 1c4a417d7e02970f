import { useSyncExternalStore } from 'react';

import type { Observable } from 'src/utils/signal';

export function useObservable<Value>({ subscribe, current }: Observable<Value>): Value {
    return useSyncExternalStore(subscribe, current);
}
