import { useEffect } from 'react';

import { useSession } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';
import { copyToHealthStore } from 'src/features/measurements/copyToHealthStore';
import { changesTo } from 'src/features/records/useStoreQuery';
import { createQueue } from 'src/utils/queue';

/** Follows the store from behind the screens, so that no save ever waits on the health store. */
export function HealthStoreCopier(): null {
    const { store } = useSession();
    const { healthStore, onWake } = useDevice();

    useEffect(() => {
        if (!healthStore) return;
        const inTurn = createQueue();
        // The readings are safe in the app, and the next change or wake tries again.
        const copy = (): void =>
            void inTurn(() => copyToHealthStore(store, healthStore, new Date())).catch(() => null);
        const touchesReadings = changesTo(store.owner.id, ['measurements']);

        copy();
        const stops = [onWake(copy), store.onChange((event) => touchesReadings(event) && copy())];
        return () => stops.forEach((stop) => stop());
    }, [healthStore, onWake, store]);
    return null;
}
