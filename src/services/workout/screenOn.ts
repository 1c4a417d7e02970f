import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { createQueue } from 'src/utils/queue';
import type { Unsubscribe } from 'src/utils/signal';

const TAG = 'training';
const inTurn = createQueue();

/** A browser may refuse, as on a low battery. Recording does not depend on it. */
function attempt(change: (tag: string) => Promise<void>): void {
    inTurn(() => change(TAG)).catch(() => undefined);
}

export function keepScreenOn(): Unsubscribe {
    attempt(activateKeepAwakeAsync);
    // A browser lets go of the lock each time the page is hidden.
    const returns = AppState.addEventListener('change', (state) => {
        if (state === 'active') attempt(activateKeepAwakeAsync);
    });
    return () => {
        returns.remove();
        attempt(deactivateKeepAwake);
    };
}
