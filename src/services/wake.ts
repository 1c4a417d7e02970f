import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Subscribe } from 'src/utils/signal';

/** Fires when the app comes to the front, and when the network comes back. */
export const onWake: Subscribe = (listener) => {
    const subscriptions = [
        AppState.addEventListener('change', (state) => state === 'active' && listener()),
        addNetworkStateListener(({ isConnected }) => isConnected && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
};
